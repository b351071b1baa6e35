"""Runs PP-OCR's recognizer, which reads Latin letters and Western digits but no Arabic."""

import re

from cv2.typing import MatLike

from raseed.extraction.images import resize_image
from raseed.extraction.ocr.ctc import Transcript, decode_frames, load_classes
from raseed.extraction.ocr.models import LATIN_RECOGNIZER_PATH, run_model
from raseed.extraction.ocr.spans import find_spans

LATIN_SPAN_PATTERN = re.compile("[0-9A-Za-z][^ء-ي٠-٩]*[0-9A-Za-z]")
INPUT_HEIGHT = 48
MIN_INPUT_WIDTH = 16
LETTER_WIDTH = 13.5
NON_LETTER_WIDTH = 15
MIN_WIDTH_FACTOR = 0.52
MIN_REPLACEMENT_CONFIDENCE = 0.9
MIN_REPLACEMENT_LENGTH_FACTOR = 0.75


def recognize_latin_text(crop: MatLike, draft: Transcript) -> Transcript:
    """Narrow `crop` to fit the length of `draft` first, since the run time grows with the width."""
    full_width = INPUT_HEIGHT * crop.shape[1] / crop.shape[0]
    required_width = sum(
        LETTER_WIDTH if character.isalpha() else NON_LETTER_WIDTH for character in f"{draft.text} "
    )
    width = max(min(required_width, full_width), MIN_WIDTH_FACTOR * full_width, MIN_INPUT_WIDTH)
    frames = run_model(LATIN_RECOGNIZER_PATH, resize_image(crop, width, INPUT_HEIGHT))
    return decode_frames(frames, load_classes(LATIN_RECOGNIZER_PATH))


def reread_latin_spans(crop: MatLike, draft: Transcript) -> Transcript:
    characters = list(draft.characters)
    for span in find_spans(crop, draft, LATIN_SPAN_PATTERN):
        transcript = recognize_latin_text(span.crop, span.transcript)
        # The span's crop may include punctuation that `draft` has outside the span.
        match = LATIN_SPAN_PATTERN.search(transcript.text)
        if match and can_replace_draft(transcript, span.transcript):
            characters[span.indexes] = transcript.characters[match.start() : match.end()]
    return Transcript(characters)


def can_replace_draft(transcript: Transcript, draft: Transcript) -> bool:
    """PP-OCR skips Arabic characters silently, so a much shorter `transcript` is incomplete."""
    is_complete = len(transcript.text) >= MIN_REPLACEMENT_LENGTH_FACTOR * len(draft.text)
    return is_complete and transcript.confidence >= MIN_REPLACEMENT_CONFIDENCE
