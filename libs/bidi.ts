const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";
const BIDI_CONTROL_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Removes the invisible direction controls that text copied from a right-to-left app carries. */
export function stripBidiControls(text: string): string {
  return text.replace(BIDI_CONTROL_PATTERN, "");
}

/** Keeps an amount, reference, email address or phone number in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return (
    LEFT_TO_RIGHT_ISOLATE + stripBidiControls(text) + POP_DIRECTIONAL_ISOLATE
  );
}

/** Keeps a name in either script from reordering the sentence around it. */
export function isolateText(text: string): string {
  return (
    FIRST_STRONG_ISOLATE + stripBidiControls(text) + POP_DIRECTIONAL_ISOLATE
  );
}
