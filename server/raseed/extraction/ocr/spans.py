"""Cuts the part of a crop that shows one script, for the recognizer that knows that script."""

import re
from dataclasses import dataclass

from cv2.typing import MatLike

from raseed.extraction.ocr.ctc import Transcript


@dataclass(frozen=True, slots=True)
class Span:
    indexes: slice
    transcript: Transcript
    crop: MatLike


def find_spans(crop: MatLike, transcript: Transcript, pattern: re.Pattern[str]) -> list[Span]:
    """Return the matches last to first, so that replacing one keeps the others' indexes valid."""
    spans = []
    for match in pattern.finditer(transcript.text):
        left, right = (int(_get_gap_x(transcript, index) * crop.shape[1]) for index in match.span())
        indexes = slice(*match.span())
        span_transcript = Transcript(transcript.characters[indexes])
        spans.append(Span(indexes, span_transcript, crop[:, left : right + 1]))
    return spans[::-1]


def _get_gap_x(transcript: Transcript, index: int) -> float:
    """Return the relative x halfway between the visible characters on each side of `index`."""
    before, after = (
        [character.relative_x for character in characters if character.text != " "]
        for characters in (transcript.characters[:index], transcript.characters[index:])
    )
    if not before:
        return 0.0
    return (before[-1] + after[0]) / 2 if after else 1.0
