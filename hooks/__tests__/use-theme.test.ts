import { getContrastRatio } from "@/dev/testing/contrast";
import { type ColorRole, PALETTES, TONE_ROLES } from "@/hooks/use-theme";

const SURFACES: ColorRole[] = ["page", "sheet", "card", "fill"];
const TONES = Object.values(TONE_ROLES);
const TEXT_PAIRS: ColorRole[][] = [
  ["onAccent", "accent"],
  ["mutedText", "warningTint"],
  ...SURFACES.map((surface) => ["text", surface]),
  ...TONES.flatMap(({ foreground, background }) => [
    ["text", background],
    ...[background, ...SURFACES].map((surface) => [foreground, surface]),
  ]),
];
const GRAPHIC_PAIRS: ColorRole[][] = [
  ["accent", "track"],
  ["outline", "card"],
  ["outline", "sheet"],
  ...["fuel", "materials", "meals", "transport", "other"].map((category) => [
    category,
    "card",
  ]),
];

describe.each(Object.entries(PALETTES))("the %s palette", (_, palette) => {
  function findPairsBelow(pairs: ColorRole[][], minimumRatio: number) {
    return pairs.filter(
      ([foreground, background]) =>
        getContrastRatio(palette[foreground], palette[background]) <
        minimumRatio,
    );
  }

  test("text has a contrast of 4.5:1 on each of its backgrounds", () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test("bars and outlines have a contrast of 3:1", () => {
    expect(findPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});
