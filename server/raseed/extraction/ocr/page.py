"""Reads a page: detects its text, finds which way is up, and recognizes each box."""

import math
from collections.abc import Sequence
from dataclasses import replace
from heapq import nlargest

import cv2
import numpy as np
from cv2.typing import MatLike

from raseed.extraction.lines import TextLine
from raseed.extraction.ocr.arabic import draft_transcript
from raseed.extraction.ocr.boxes import TextBox, crop_box, get_page_angle
from raseed.extraction.ocr.ctc import Transcript
from raseed.extraction.ocr.deskew import deskew_boxes
from raseed.extraction.ocr.detection import detect_boxes
from raseed.extraction.ocr.recognition import recognize_crops
from raseed.extraction.text_order import convert_to_logical_order

FIRST_PASS_PIXEL_COUNT = 300_000
MAX_DETECTION_PIXEL_COUNT = 1_400_000
# Heights of the smaller text boxes, in pixels of the detector's input.
MIN_BOX_HEIGHT = 15
TARGET_BOX_HEIGHT = 21
MIN_BOX_COUNT = 8
MAX_BOX_COUNT = 600
ORIENTATION_SAMPLE_SIZE = 8
MAX_SAMPLE_ASPECT_RATIO = 8


def recognize_page(image: MatLike, page_index: int = 0) -> list[TextLine]:
    """Return the lines of the grayscale `image`, from top to bottom."""
    image, boxes = _detect_horizontal_text(image)
    if not boxes:
        return []
    page_angle = get_page_angle(boxes)
    if _is_upside_down(image, boxes):
        page_angle += math.pi
        boxes = [replace(box, angle=box.angle + math.pi) for box in boxes]

    deskewed_boxes = deskew_boxes(boxes, page_angle)
    indexes = np.argsort([box.center_y for box in deskewed_boxes])
    transcripts = recognize_crops([crop_box(image, boxes[index]) for index in indexes])
    return [
        _create_line(transcript, deskewed_boxes[index], page_index)
        for transcript, index in zip(transcripts, indexes, strict=True)
        if transcript.text.strip()
    ]


def _detect_horizontal_text(image: MatLike) -> tuple[MatLike, list[TextBox]]:
    """Detect at low resolution, and again if the text turns out to be small or sideways."""
    first_scale = math.sqrt(FIRST_PASS_PIXEL_COUNT / image.size)
    boxes = detect_boxes(image, first_scale)
    scale = min(
        _get_required_scale(boxes, first_scale), math.sqrt(MAX_DETECTION_PIXEL_COUNT / image.size)
    )
    is_sideways = abs(get_page_angle(boxes)) > math.pi / 4
    if is_sideways:
        image = cv2.rotate(image, cv2.ROTATE_90_CLOCKWISE)
    if is_sideways or scale > first_scale:
        boxes = detect_boxes(image, scale)
    return image, nlargest(MAX_BOX_COUNT, boxes, key=lambda box: box.width)


def _get_required_scale(boxes: Sequence[TextBox], scale: float) -> float:
    if len(boxes) < MIN_BOX_COUNT:
        return math.inf
    box_height = float(np.quantile([box.height for box in boxes], 0.3))
    return scale if box_height * scale >= MIN_BOX_HEIGHT else TARGET_BOX_HEIGHT / box_height


def _is_upside_down(image: MatLike, boxes: Sequence[TextBox]) -> bool:
    longest_boxes = nlargest(ORIENTATION_SAMPLE_SIZE, boxes, key=lambda box: box.width)
    crops = [
        crop_box(image, replace(box, width=min(box.width, MAX_SAMPLE_ASPECT_RATIO * box.height)))
        for box in longest_boxes
    ]
    rotated_crops = [cv2.rotate(crop, cv2.ROTATE_180) for crop in crops]
    return _score_legibility(rotated_crops) > _score_legibility(crops)


def _score_legibility(crops: Sequence[MatLike]) -> float:
    """Count the characters, discounting steeply those of low probability."""
    return sum(
        character.probability**4
        for crop in crops
        for character in draft_transcript(crop).characters
        if character.text.isalnum()
    )


def _create_line(transcript: Transcript, box: TextBox, page_index: int) -> TextLine:
    return TextLine(
        text=convert_to_logical_order(transcript.text).strip(),
        left=box.center_x - box.width / 2,
        top=box.center_y - box.height / 2,
        right=box.center_x + box.width / 2,
        bottom=box.center_y + box.height / 2,
        confidence=min(transcript.confidence, transcript.digit_confidence),
        page_index=page_index,
    )
