/** The relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = color
    .match(/\w\w/g)!
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
