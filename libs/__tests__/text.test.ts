import { isolateLeftToRight, isolateText } from "@/libs/bidi";
import { normalizeDigits } from "@/libs/digits";
import {
  normalizeSearchText,
  stripControlCharacters,
  toSingleLine,
} from "@/libs/text";

test("Arabic-Indic and Persian digits become ASCII digits", () => {
  expect(normalizeDigits("رقم ٠١٢٣٤٥٦٧٨٩-۰۱۲۳۴۵۶۷۸۹")).toBe(
    "رقم 0123456789-0123456789",
  );
});

test.each([
  ["  Najd \t FUEL ", "najd fuel"],
  ["Café", "cafe"],
  ["مؤسسة الإعمار", "موسسه الاعمار"],
  ["مَقْهَى", "مقهي"],
  ["الـــواحة", "الواحه"],
  ["\uFEE3\uFEC4\uFECC\uFEE2", "مطعم"],
  ["\u200F١٬٢٣٤٫٥٠", "1,234.50"],
])("search text %j is normalized to %j", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test("a phone number is isolated left to right", () => {
  expect(isolateLeftToRight("+966 50 000 0001")).toBe(
    "\u2066+966 50 000 0001\u2069",
  );
});

test("direction controls in a name cannot end its isolation", () => {
  expect(isolateText("a\u2069\u202Eb.pdf")).toBe("\u2068ab.pdf\u2069");
});

test("control characters are removed, except tabs and line breaks", () => {
  expect(stripControlCharacters("a\u0000\u0085\tب\n🏗")).toBe("a\tب\n🏗");
});

test("half of a surrogate pair is removed", () => {
  expect(stripControlCharacters("Najd\uD83C")).toBe("Najd");
});

test.each(["\r\n", "\t", "\u2028", "\u2029"])(
  "a pasted %j becomes a space",
  (separator) => {
    expect(toSingleLine(`Najd${separator}Fuel`)).toBe("Najd Fuel");
  },
);
