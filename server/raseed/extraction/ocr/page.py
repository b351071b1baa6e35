"""Reads a page: detects its text boxes and recognizes each one."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike

from raseed.extraction.images import resize_image
from raseed.extraction.lines import TextLine
from raseed.extraction.ocr.models import DETECTOR_PATH, LATIN_RECOGNIZER_PATH, load_model, run_model


def recognize_page(image: MatLike, page_index: int = 0) -> list[TextLine]:
    scale = min(1, math.sqrt((1_200_000 if image.size > 5_000_000 else 500_000) / image.size))
    height, width = (max(32, round(side * scale / 32) * 32) for side in image.shape)
    probabilities = run_model(DETECTOR_PATH, resize_image(image, width, height))[0]
    _, _, statistics, _ = cv2.connectedComponentsWithStats((probabilities > 0.3).astype(np.uint8))
    metadata = load_model(LATIN_RECOGNIZER_PATH).get_modelmeta().custom_metadata_map
    alphabet = ["", *metadata["character"].split("\n"), " "]
    scale_x, scale_y = image.shape[1] / width, image.shape[0] / height
    lines = []
    for x, y, box_width, box_height, area in statistics[1:].tolist():
        margin = 0.9 * area / (box_width + box_height) + 0.5
        left, right = max(0, int((x - margin) * scale_x)), int((x + box_width + margin) * scale_x)
        top, bottom = max(0, int((y - margin) * scale_y)), int((y + box_height + margin) * scale_y)
        crop = image[top:bottom, left:right]
        crop = resize_image(crop, max(16, 40 * crop.shape[1] / crop.shape[0]), 48)
        frames = run_model(LATIN_RECOGNIZER_PATH, crop)
        labels = frames.argmax(axis=1)
        is_kept = (labels != 0) & (np.diff(labels, prepend=0) != 0)
        text = "".join(alphabet[label] for label in labels[is_kept]).strip()
        if text:
            confidence = float(frames[is_kept].max(axis=1).mean())
            lines.append(TextLine(text, left, top, right, bottom, confidence, page_index))
    return lines
