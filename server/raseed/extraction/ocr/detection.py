"""Finds text boxes with PP-OCR's detector, at the lowest resolution that the text size allows."""

import math
from collections.abc import Iterator

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from raseed.extraction.images import resize_image
from raseed.extraction.ocr.boxes import TextBox, fit_boxes
from raseed.extraction.ocr.models import DETECTOR_PATH, FloatArray, run_model

SIZE_MULTIPLE = 32
MAX_INPUT_WIDTH = 2560
MAX_INPUT_HEIGHT = 10_000
MAX_TILE_PIXEL_COUNT = 420_000
TILE_OVERLAP = 16
MIN_PIXEL_PROBABILITY = 0.3
MIN_BOX_PROBABILITY = 0.5
MIN_CONTOUR_AREA = 12
# Contours are traced on an enlarged map, since a text core is only a few pixels high.
CONTOUR_SCALE = 2

MIN_INK_CONTRAST = 14
BLANK_MARGIN = 12


def detect_boxes(image: MatLike, scale: float) -> list[TextBox]:
    """Detect on `image` resized by `scale`; the boxes are in the pixels of `image`."""
    height, width = image.shape
    scale = min(scale, MAX_INPUT_WIDTH / width, MAX_INPUT_HEIGHT / height)
    resized_image = resize_image(image, width * scale, height * scale)
    probabilities = cv2.resize(
        _get_text_probabilities(resized_image), None, fx=CONTOUR_SCALE, fy=CONTOUR_SCALE
    )
    pixel_size = np.divide(image.shape, probabilities.shape)[::-1]
    return fit_boxes(
        [
            ((contour + 0.5) * pixel_size - 0.5).astype(np.float32)
            for contour in _trace_contours(probabilities)
        ]
    )


def _get_text_probabilities(image: MatLike) -> FloatArray:
    """Run the detector without the blank rows and columns of `image`."""
    # Closing and opening respond to thin strokes, dark or light, but not to the edge of the paper.
    kernel = np.ones((5, 5), np.uint8)
    contrast = cv2.subtract(
        cv2.morphologyEx(image, cv2.MORPH_CLOSE, kernel),
        cv2.morphologyEx(image, cv2.MORPH_OPEN, kernel),
    )
    # A median filter erases ruled lines and specks.
    has_ink = cv2.medianBlur(contrast, 5) >= MIN_INK_CONTRAST
    probabilities = np.zeros(image.shape, np.float32)
    if has_ink.any():
        selection = np.ix_(_find_rows_near_ink(has_ink), _find_rows_near_ink(has_ink.T))
        probabilities[selection] = _run_detector(image[selection])
    return probabilities


def _find_rows_near_ink(has_ink: NDArray[np.bool]) -> NDArray[np.intp]:
    kernel = np.ones((2 * BLANK_MARGIN + 1, 1), np.uint8)
    return np.flatnonzero(cv2.dilate(has_ink.max(axis=1, keepdims=True).astype(np.uint8), kernel))


def _run_detector(image: MatLike) -> FloatArray:
    """Run on overlapping horizontal tiles, which bounds the memory of the activations."""
    height, width = image.shape
    tile_height = math.ceil(height / math.ceil(image.size / MAX_TILE_PIXEL_COUNT))
    outputs = []
    for top in range(0, height, tile_height):
        overlap = min(top, TILE_OVERLAP)
        tile = image[top - overlap : top + tile_height + TILE_OVERLAP]
        padding = [(0, -side % SIZE_MULTIPLE) for side in tile.shape]
        output = run_model(DETECTOR_PATH, np.pad(tile, padding, mode="edge"))[0]
        outputs.append(output[overlap : overlap + tile_height, :width])
    return np.vstack(outputs)[:height]


def _trace_contours(probabilities: MatLike) -> Iterator[MatLike]:
    mask = probabilities > MIN_PIXEL_PROBABILITY
    contours, _ = cv2.findContours(
        mask.astype(np.uint8), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE
    )
    for contour in contours:
        left, top, width, height = cv2.boundingRect(contour)
        region = np.s_[top : top + height, left : left + width]
        if (
            cv2.contourArea(contour) >= MIN_CONTOUR_AREA
            and probabilities[region][mask[region]].mean() >= MIN_BOX_PROBABILITY
        ):
            yield contour.reshape(-1, 2)
