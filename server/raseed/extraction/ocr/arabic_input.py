"""The input format of the Arabic recognizer, shared by training and inference."""

import cv2
from cv2.typing import MatLike

from raseed.extraction.images import WHITE, resize_image

INPUT_HEIGHT = 32
MIN_INPUT_WIDTH = 16
# Narrow letters such as alef need more than one output frame each.
HORIZONTAL_STRETCH = 1.3


def get_input_width(crop: MatLike) -> int:
    aspect_ratio: float = crop.shape[1] / crop.shape[0]
    return max(MIN_INPUT_WIDTH, round(aspect_ratio * INPUT_HEIGHT * HORIZONTAL_STRETCH))


def prepare_input(crop: MatLike, width: int) -> MatLike:
    image = resize_image(crop, width, INPUT_HEIGHT)
    return cv2.normalize(image, image, 0, WHITE, cv2.NORM_MINMAX)
