"""Reads Arabic words with the Tesseract program."""

import csv
import os
import subprocess
from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

from cv2.typing import MatLike
from PIL import Image

from raseed.extraction.images import scale_image

# Page segmentation mode 13 takes each image as one raw line.
COMMAND = ["tesseract", "-", "-", "-l", "ara", "--psm", "13", "-c", "invert_threshold=0", "tsv"]
TIMEOUT_SECONDS = 60
LINE_HEIGHT = 48


@dataclass(frozen=True, slots=True)
class Word:
    text: str
    confidence: float


def read_words(crops: Sequence[MatLike]) -> list[list[Word]]:
    """Return the words of each crop in logical order. One process reads them all."""
    if not crops:
        return []
    images = [Image.fromarray(scale_image(crop, LINE_HEIGHT / len(crop))) for crop in crops]
    tiff = BytesIO()
    images[0].save(tiff, "TIFF", append_images=images[1:])
    process = subprocess.run(
        COMMAND,
        input=tiff.getvalue(),
        env=os.environ | {"OMP_THREAD_LIMIT": "1"},
        capture_output=True,
        check=True,
        timeout=TIMEOUT_SECONDS,
    )
    words_by_crop: list[list[Word]] = [[] for _ in crops]
    output_lines = process.stdout.decode().splitlines()
    for row in csv.DictReader(output_lines, delimiter="\t", quoting=csv.QUOTE_NONE):
        if row["text"]:
            word = Word(row["text"], float(row["conf"]) / 100)
            words_by_crop[int(row["page_num"]) - 1].append(word)
    return words_by_crop
