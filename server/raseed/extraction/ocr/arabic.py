"""Runs our own recognizer of Arabic letters, both digit systems and Latin capitals."""

import re
from functools import cache

import numpy as np
from cv2.typing import MatLike

from raseed.extraction.ocr.arabic_input import get_input_width, prepare_input
from raseed.extraction.ocr.ctc import Transcript, decode_frames, load_classes
from raseed.extraction.ocr.models import ARABIC_RECOGNIZER_PATH, FloatArray, run_model

CHARACTER_WIDTH = 11
# The Arabic-Indic zero is a dot, and repeated characters need a blank frame between them.
ZERO_RUN_CHARACTER_WIDTH = 14
WIDTH_FACTOR_RANGE = (0.7, 1.4)
# Shares of the height to cut from the top and the bottom of a crop.
VERTICAL_TRIMS = ((0, 0), (0.1, 0), (0.07, 0.07))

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
    variants = [
        crop[int(top * height) : height - int(bottom * height)] for top, bottom in VERTICAL_TRIMS
    ]
    return _transcribe_variants(variants, round(width))


def _transcribe_variants(crops: list[MatLike], width: int) -> Transcript:
    outputs = [run_model(ARABIC_RECOGNIZER_PATH, prepare_input(crop, width)) for crop in crops]
    frames = _apply_script_context(np.mean(outputs, axis=0))
    return decode_frames(frames, load_classes(ARABIC_RECOGNIZER_PATH))


def _apply_script_context(frames: FloatArray) -> FloatArray:
    """Resolve lookalikes (ا ١ 1 I, ٥ 0 O, و ٩ 9) in favour of the script of nearby characters."""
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
