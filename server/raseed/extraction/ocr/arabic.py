"""Runs our own recognizer of Arabic letters, both digit systems and Latin capitals."""

import re
from dataclasses import replace
from functools import cache

import numpy as np
from cv2.typing import MatLike

from raseed.extraction.ocr.arabic_input import get_input_width, prepare_input
from raseed.extraction.ocr.ctc import Character, Transcript, decode_frames, load_classes
from raseed.extraction.ocr.models import ARABIC_RECOGNIZER_PATH, FloatArray, run_model

CHARACTER_WIDTH = 11
# The Arabic-Indic zero is a dot, and repeated characters need a blank frame between them.
ZERO_RUN_CHARACTER_WIDTH = 14
WIDTH_FACTOR_RANGE = (0.7, 1.4)
# Shares of the height to cut from the top and the bottom of a crop.
VERTICAL_TRIMS = ((0, 0), (0.1, 0), (0.07, 0.07))
MIN_BORDER_HEIGHT_SHARE = 0.78
DIGIT_PATTERN = re.compile(r"\d")
DISPUTED_DIGIT_PROBABILITY = 0.7

SCRIPT_PATTERNS = ("[ء-ي]", "[٠-٩]", "[0-9]", "[A-Z]")
# How readily one script stands next to another, in the order of SCRIPT_PATTERNS.
SCRIPT_AFFINITIES = np.array(
    [[1, 0.03, 0.03, 0.03], [0.03, 1, 0.01, 0.01], [0.03, 0.01, 1, 0.15], [0.03, 0.01, 0.15, 1]]
)
CONTEXT_FRAME_COUNT = 6


def draft_transcript(crop: MatLike) -> Transcript:
    return _transcribe_variants([crop], get_input_width(crop))


def refine_transcript(crop: MatLike, draft: Transcript) -> Transcript:
    """Read `crop` again with several margins, at the width that suits the length of `draft`."""
    min_width, max_width = (factor * get_input_width(crop) for factor in WIDTH_FACTOR_RANGE)
    character_width = ZERO_RUN_CHARACTER_WIDTH if "٠٠" in draft.text else CHARACTER_WIDTH
    width = min(max(character_width * (len(draft.characters) + 2), min_width), max_width)
    height = len(crop)
    if DIGIT_PATTERN.search(draft.text):
        crop = _erase_vertical_borders(crop)
    variants = [
        crop[int(top * height) : height - int(bottom * height)] for top, bottom in VERTICAL_TRIMS
    ]
    transcript = _transcribe_variants(variants, round(width))
    if DIGIT_PATTERN.findall(transcript.text) == DIGIT_PATTERN.findall(draft.text):
        return transcript
    # A dropped digit leaves no low probability behind; only the two readings show it.
    return Transcript([_lower_digit_probability(character) for character in transcript.characters])


def _lower_digit_probability(character: Character) -> Character:
    if not character.text.isdigit():
        return character
    return replace(character, probability=min(character.probability, DISPUTED_DIGIT_PROBABILITY))


def _erase_vertical_borders(crop: MatLike) -> MatLike:
    """A table border reads as a one, or changes the digit that it touches."""
    background = np.median(crop)
    contrast = np.abs(crop - background)
    is_border = np.mean(contrast > 0.35 * contrast.max(), axis=0) >= MIN_BORDER_HEIGHT_SHARE
    # The middle of the line may hold tall letters.
    is_border[len(crop) // 3 : -len(crop) // 3] = False
    return np.where(is_border, np.uint8(background), crop)


def _transcribe_variants(crops: list[MatLike], width: int) -> Transcript:
    outputs = [run_model(ARABIC_RECOGNIZER_PATH, prepare_input(crop, width)) for crop in crops]
    frames = _apply_script_context(np.mean(outputs, axis=0))
    return decode_frames(frames, load_classes(ARABIC_RECOGNIZER_PATH))


def _apply_script_context(frames: FloatArray) -> FloatArray:
    """Resolve lookalikes (ا ١ 1 I, ٥ 0 O, و ٩ 9) in favor of the script of nearby characters."""
    membership = _get_script_membership()
    distances = np.abs(np.subtract.outer(np.arange(len(frames)), np.arange(len(frames))))
    context = np.exp(-distances / CONTEXT_FRAME_COUNT) @ frames @ membership
    weighted_frames = frames * (np.square(context) @ SCRIPT_AFFINITIES @ membership.T)
    # The blank, the space and punctuation keep their probabilities.
    has_script = membership.any(axis=1)
    factors = frames[:, has_script].sum(axis=1) / (weighted_frames.sum(axis=1) + 1e-30)
    return np.where(has_script, weighted_frames * factors[:, np.newaxis], frames).astype(np.float32)


@cache
def _get_script_membership() -> FloatArray:
    """Return a matrix of classes by scripts, with 1 where a class belongs to a script."""
    return np.array(
        [
            [bool(re.match(pattern, character)) for pattern in SCRIPT_PATTERNS]
            for character in load_classes(ARABIC_RECOGNIZER_PATH)
        ],
        np.float32,
    )
