import exampleBrand from "@/dev/example-brand/brand.json";
import { PALETTES } from "@/hooks/use-theme";

import { brand } from "../brand";

jest.mock("react-native", () => ({}));

const MINIMUM_CONTRAST_RATIO = 4.5;

/** The relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["branding/", "light", brand],
  ["branding/", "dark", brand],
  ["the example brand", "light", exampleBrand],
  ["the example brand", "dark", exampleBrand],
])("%s in the %s theme", (_name, theme, { colors }) => {
  const palette = { ...PALETTES[theme], ...colors[theme] };

  test.each([
    ["onAccent", "accent"],
    ["accent", "accentTint"],
    ["accent", "page"],
    ["accent", "card"],
    ["accent", "fill"],
    ["text", "accentTint"],
  ])("%s on %s has a contrast of at least 4.5:1", (foreground, background) => {
    expect(
      getContrastRatio(palette[foreground], palette[background]),
    ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
  });
});
