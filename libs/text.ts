import { stripBidiControls } from "@/libs/bidi";
import { normalizeDigits } from "@/libs/digits";

// Latin accents, the tatweel, and Arabic vowel and hamza marks.
const DIACRITIC_PATTERN = /[\u0300-\u036F]|\u0640|[\u064B-\u065F]|\u0670/g;

/** Folds letter case, digits, diacritics, spacing and interchangeable Arabic letters. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(stripBidiControls(text))
    .normalize("NFKD")
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, "")
    .replace(/ٱ/g, "ا")
    .replace(/[ىی]/g, "ي")
    .replace(/ک/g, "ك")
    .replace(/ة/g, "ه")
    .replace(/٫/g, ".")
    .replace(/[٬،]/g, ",")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns the key under which spellings of one vendor are equal, or null for a blank name. */
export function getVendorKey(vendorName: string | null): string | null {
  return normalizeSearchText(vendorName ?? "") || null;
}

export function trimToNull(text: string | null | undefined): string | null {
  return text?.trim() || null;
}

/** Counts as the server does; `text.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes the control characters and lone surrogates that the server refuses. Keeps tabs and line breaks. */
export function stripControlCharacters(text: string): string {
  return text.replace(
    /[^\t\n\r\u0020-\u007E\u00A0-\uD7FF\uE000-\u{10FFFF}]/gu,
    "",
  );
}

/** Joins pasted lines and spreadsheet cells with spaces. */
export function toSingleLine(text: string): string {
  return stripControlCharacters(text).replace(/[\t\n\r\u2028\u2029]+/g, " ");
}
