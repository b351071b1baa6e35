"""Chooses the recognizers for each crop of a page.

Our Arabic recognizer drafts every crop, at a tenth of the cost of PP-OCR's. The draft tells which
scripts the crop holds, where they are, and how many characters there are.
"""

import re
from collections.abc import Sequence

from cv2.typing import MatLike

from raseed.extraction.lines import MIN_RELIABLE_CONFIDENCE
from raseed.extraction.ocr.arabic import draft_transcript, refine_transcript
from raseed.extraction.ocr.arabic_correction import correct_arabic_words
from raseed.extraction.ocr.ctc import Transcript
from raseed.extraction.ocr.latin import can_replace_draft, recognize_latin_text, reread_latin_spans

ARABIC_CHARACTER_PATTERN = re.compile("[ء-ي٠-٩]")
ARABIC_WORD_PATTERN = re.compile("[ء-ي]{4,}")
ARABIC_NUMBER_PATTERN = re.compile(r"(?<!\S)[٠-٩][٠-٩.,%]+(?!\S)")
LATIN_WORDS_PATTERN = re.compile("[A-Z]{3}[A-Z :]*")
HEADER_LINE_COUNT = 8
MIN_FINAL_PROBABILITY = 0.95
MIN_ARABIC_LINE_COUNT = 2


def recognize_crops(crops: Sequence[MatLike]) -> list[Transcript]:
    """Read `crops`, which run from the top of the page to the bottom."""
    drafts = [draft_transcript(crop) for crop in crops]
    reread_crop = recognize_latin_text
    if _has_arabic_text(drafts):
        drafts = _improve_arabic_drafts(crops, drafts)
        reread_crop = _reread_latin_text
    return [
        draft if _is_final_draft(draft, line_index) else reread_crop(crop, draft)
        for line_index, (crop, draft) in enumerate(zip(crops, drafts, strict=True))
    ]


def _improve_arabic_drafts(
    crops: Sequence[MatLike], drafts: Sequence[Transcript]
) -> list[Transcript]:
    refined_drafts = [
        refine_transcript(crop, draft) if ARABIC_CHARACTER_PATTERN.search(draft.text) else draft
        for crop, draft in zip(crops, drafts, strict=True)
    ]
    return correct_arabic_words(crops, refined_drafts)


def _has_arabic_text(drafts: Sequence[Transcript]) -> bool:
    """Handwriting and logos also yield Arabic letters, but with low confidence."""
    arabic_line_count = sum(
        draft.confidence >= MIN_RELIABLE_CONFIDENCE
        for draft in drafts
        if ARABIC_WORD_PATTERN.search(draft.text)
    )
    return arabic_line_count >= MIN_ARABIC_LINE_COUNT


def _is_final_draft(draft: Transcript, line_index: int) -> bool:
    """Accept certain words without digits, except in the header: a draft has no letter case."""
    return (
        line_index >= HEADER_LINE_COUNT
        and LATIN_WORDS_PATTERN.fullmatch(draft.text) is not None
        and all(character.probability >= MIN_FINAL_PROBABILITY for character in draft.characters)
    )


def _may_be_latin(draft: Transcript) -> bool:
    """PP-OCR reads Arabic-Indic digits as their Latin lookalikes, and with high confidence."""
    return not (
        draft.confidence >= MIN_RELIABLE_CONFIDENCE
        or ARABIC_WORD_PATTERN.search(draft.text)
        or ARABIC_NUMBER_PATTERN.search(draft.text)
    )


def _reread_latin_text(crop: MatLike, draft: Transcript) -> Transcript:
    if not ARABIC_CHARACTER_PATTERN.search(draft.text):
        return recognize_latin_text(crop, draft)
    if _may_be_latin(draft):
        transcript = recognize_latin_text(crop, draft)
        if can_replace_draft(transcript, draft):
            return transcript
    return reread_latin_spans(crop, draft)
