const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both Unicode ranges start at a multiple of 16.
  return text.replace(EASTERN_DIGIT_PATTERN, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}
