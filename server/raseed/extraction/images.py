"""Decodes a JPEG or PNG file to an upright grayscale array of bounded size."""

import math
from contextlib import closing
from io import BytesIO

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import ExifTags, Image, ImageOps

from raseed.extraction.limits import MAX_IMAGE_PIXEL_COUNT
from raseed.extraction.memory import release_free_memory
from raseed.extraction.result import UnreadableFileError

MAX_DECODED_PIXEL_COUNT = 13_000_000
STRIP_PIXEL_COUNT = 200_000
WHITE = 255

# Throughput comes from worker processes, so each one stays on a single thread.
cv2.setNumThreads(1)


def decode_image(content: bytes) -> MatLike:
    try:
        with closing(Image.open(BytesIO(content), formats=["JPEG", "PNG"])) as source:
            prepare_decoding(*source.size)
            factor = _get_reduction_factor(source)
            source.draft("L", (max(1, source.width // factor), max(1, source.height // factor)))
            image = _reduce_to_grayscale(source)
            orientation = _get_orientation(source)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise UnreadableFileError(f"cannot decode the image: {error}") from error
    if factor > 1:
        release_free_memory()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return np.asarray(ImageOps.exif_transpose(image))


def prepare_decoding(width: int, height: int) -> None:
    """Trim the heap before a large image, or raise UnreadableFileError if it is too large."""
    if width * height > MAX_IMAGE_PIXEL_COUNT:
        raise UnreadableFileError(f"image size {width} x {height} exceeds the pixel limit")
    if width * height > MAX_DECODED_PIXEL_COUNT:
        release_free_memory()


def resize_image(image: MatLike, width: float, height: float) -> MatLike:
    size = (max(1, round(width)), max(1, round(height)))
    is_reduction = size[0] * size[1] < image.size
    return cv2.resize(
        image, size, interpolation=cv2.INTER_AREA if is_reduction else cv2.INTER_CUBIC
    )


def scale_image(image: MatLike, scale: float) -> MatLike:
    return resize_image(image, image.shape[1] * scale, image.shape[0] * scale)


def _get_orientation(image: Image.Image) -> object:
    """Return None for malformed EXIF data, which leaves the pixels usable."""
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except (IndexError, SyntaxError, TypeError, ValueError):
        return None


def _get_reduction_factor(image: Image.Image) -> int:
    return math.ceil(math.sqrt(image.width * image.height / MAX_DECODED_PIXEL_COUNT))


def _reduce_to_grayscale(source: Image.Image) -> Image.Image:
    """Convert strip by strip, so that a large image is never held in memory twice."""
    factor = _get_reduction_factor(source)
    result = Image.new("L", (math.ceil(source.width / factor), math.ceil(source.height / factor)))
    strip_height = factor * math.ceil(STRIP_PIXEL_COUNT / factor / source.width)
    for top in range(0, source.height, strip_height):
        strip = source.crop((0, top, source.width, min(top + strip_height, source.height)))
        result.paste(_convert_to_grayscale(strip).reduce(factor), (0, top // factor))
    return result


def _convert_to_grayscale(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Image.convert clips 16-bit samples instead of scaling them.
        return Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("L")
    return image.convert("L")
