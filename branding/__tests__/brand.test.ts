import exampleBrand from "@/dev/example-brand/brand.json";
import { getContrastRatio } from "@/dev/testing/contrast";
import { PALETTES } from "@/hooks/use-theme";

import { brand } from "../brand";

jest.mock("react-native", () => ({}));

const MINIMUM_CONTRAST_RATIO = 4.5;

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
