"""Maps text boxes to a page whose rows are horizontal."""

import cmath
import math
from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from cv2.typing import MatLike

from raseed.extraction.ocr.boxes import TextBox

MAX_ROW_SLOPE = 0.12
MAX_ROW_OFFSET = 0.35  # In box heights.
# Pulls the fit towards a flat page when there is little to measure.
RIDGE_WEIGHT = 3.0


def deskew_boxes(boxes: Sequence[TextBox], page_angle: float) -> list[TextBox]:
    """Undo `page_angle`, then the change of row slope down the page that perspective causes."""
    centers = np.array([complex(box.center_x, box.center_y) for box in boxes])
    offsets = (centers - centers.mean()) * cmath.rect(1, -page_angle)
    x, y = offsets.real, offsets.imag
    heights = np.array([box.height for box in boxes])

    slopes = np.array([math.tan(box.angle - page_angle) for box in boxes])
    weights = np.array([box.aspect_ratio * box.is_elongated for box in boxes])
    y = y - x * _fit_slopes(y, slopes, weights)
    # Rows are now level enough to pair a label with its amount, a far longer baseline than a box.
    y = y - x * _fit_slopes(y, *_measure_row_slopes(x, y, heights))

    left, top = np.min(x - [box.width / 2 for box in boxes]), np.min(y - heights / 2)
    return [
        replace(box, center_x=float(center_x), center_y=float(center_y), angle=0.0)
        for box, center_x, center_y in zip(boxes, x - left, y - top, strict=True)
    ]


def _measure_row_slopes(x: MatLike, y: MatLike, heights: MatLike) -> tuple[MatLike, MatLike]:
    """Return the slope from each box to the farthest one in its row, and their distance."""
    offsets_x, offsets_y = np.subtract.outer(x, x), np.subtract.outer(y, y)
    is_same_row = np.abs(offsets_y) < MAX_ROW_OFFSET * np.minimum.outer(heights, heights)
    farthest = np.argmax((np.abs(offsets_x) + 1) * is_same_row, axis=1)
    slopes = np.tan(np.arctan2(y[farthest] - y, x[farthest] - x))
    return slopes, np.abs(x[farthest] - x) / heights


def _fit_slopes(y: MatLike, slopes: MatLike, weights: MatLike) -> MatLike:
    """Return `slopes` smoothed to a linear function of `y`."""
    weights = np.where(np.abs(slopes) <= MAX_ROW_SLOPE, weights, 0)
    terms = np.vander(y / (y.std() or 1), 2)
    coefficients = np.linalg.lstsq(
        np.vstack([terms * weights[:, np.newaxis], RIDGE_WEIGHT * np.eye(2)]),
        np.append(slopes * weights, [0, 0]),
    )[0]
    return np.asarray(terms @ coefficients)
