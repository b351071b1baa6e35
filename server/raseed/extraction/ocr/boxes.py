"""The geometry of text boxes. Angles are clockwise, in radians."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

import cv2
import numpy as np
from cv2.typing import MatLike

# The detector marks a shrunken core of each line; PP-OCR's unclip ratio restores the full size.
UNCLIP_RATIO = 1.6
MIN_ELONGATED_ASPECT_RATIO = 2.5


@dataclass(frozen=True, slots=True)
class TextBox:
    """A rotated rectangle in image pixels; `width` runs along the text."""

    center_x: float
    center_y: float
    width: float
    height: float
    angle: float

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    @property
    def is_elongated(self) -> bool:
        """Only an elongated box shows the direction of its text."""
        return self.aspect_ratio >= MIN_ELONGATED_ASPECT_RATIO


def fit_boxes(contours: Sequence[MatLike]) -> list[TextBox]:
    """Fit a box to each array of points. A short box takes the angle of the page."""
    boxes = [_fit_box(contour, _get_contour_angle(contour)) for contour in contours]
    page_angle = get_page_angle(boxes)
    return [
        # Of the two directions of a box, keep the one closer to the page's.
        replace(box, angle=page_angle + math.remainder(box.angle - page_angle, math.pi))
        if box.is_elongated
        else _fit_box(contour, page_angle)
        for box, contour in zip(boxes, contours, strict=True)
    ]


def get_page_angle(boxes: Sequence[TextBox]) -> float:
    """Return the direction of most of the text, up to a half turn."""
    elongated_boxes = [box for box in boxes if box.is_elongated]
    if not elongated_boxes:
        return 0.0
    weights = [box.aspect_ratio for box in elongated_boxes]
    directions = np.exp([2j * box.angle for box in elongated_boxes])
    mean_angle = float(np.angle(np.dot(weights, directions))) / 2
    deviations = [math.remainder(box.angle - mean_angle, math.pi) for box in elongated_boxes]
    return mean_angle + float(np.quantile(deviations, 0.5, weights=weights, method="inverted_cdf"))


def crop_box(image: MatLike, box: TextBox) -> MatLike:
    width, height = math.ceil(box.width), math.ceil(box.height)
    matrix = cv2.getRotationMatrix2D((box.center_x, box.center_y), math.degrees(box.angle), 1)
    matrix[0, 2] += (width - 1) / 2 - box.center_x
    matrix[1, 2] += (height - 1) / 2 - box.center_y
    return cv2.warpAffine(
        image, matrix, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )


def _get_contour_angle(contour: MatLike) -> float:
    moments = cv2.moments(contour)
    return math.atan2(2 * moments["mu11"], moments["mu20"] - moments["mu02"]) / 2


def _fit_box(contour: MatLike, angle: float) -> TextBox:
    axes = np.array([[math.cos(angle), math.sin(angle)], [-math.sin(angle), math.cos(angle)]])
    points = contour @ axes.T
    minimum, maximum = points.min(axis=0), points.max(axis=0)
    center_x, center_y = ((minimum + maximum) / 2 @ axes).tolist()
    width, height = (maximum - minimum).tolist()
    growth = UNCLIP_RATIO * cv2.contourArea(contour) / (width + height)
    return TextBox(center_x, center_y, width + growth, height + growth, angle)
