"""Finds and decodes the QR codes of a page."""

import math
from collections.abc import Iterator
from itertools import chain

import cv2
import numpy as np
import zxingcpp
from cv2.typing import MatLike

from raseed.extraction.images import WHITE, scale_image
from raseed.extraction.qr_grid import rectify_region, redraw_code

QR_FORMATS = zxingcpp.BarcodeFormats(zxingcpp.QRCodeModel2)
SEARCH_PIXEL_COUNT = 1_000_000
# Closing by these widths, in pixels of the search image, merges the modules of a code.
CLOSING_SIZES = (5, 11, 21)
MIN_REGION_SIZE = 48
MIN_REGION_FILL = 0.8
MAX_REGION_ASPECT_RATIO = 1.4
INK_SAMPLE_SIZE = 64
MIN_INK_COVERAGE = 0.25
MIN_ROW_INK_COVERAGE = 0.1
MAX_REGION_COUNT = 12
MAX_ATTEMPT_COUNT = 4
ENHANCED_SIZES = (420, 700)
UNSHARP_MASKS = ((0.008, 1.5), (0.016, 3.0))  # Radius as a fraction of the size, and amount.


def read_qr_payloads(image: MatLike) -> Iterator[str]:
    """Yield the text of each code. Damaged codes come last, so a caller can stop before them."""
    if min(image.shape) < MIN_REGION_SIZE:
        return
    barcodes = zxingcpp.read_barcodes(
        image, formats=QR_FORMATS, return_errors=True, try_denoise=True
    )
    yield from (barcode.text for barcode in barcodes if barcode.valid)

    decoded_regions = [_get_corners(barcode) for barcode in barcodes if barcode.valid]
    regions = [_get_corners(barcode) for barcode in barcodes if not barcode.valid]
    regions += sorted(_find_square_regions(image), key=cv2.contourArea, reverse=True)
    attempted_regions: list[MatLike] = []
    for corners in regions[:MAX_REGION_COUNT]:
        attempt_count = _count_enclosing_regions(attempted_regions, corners)
        if _count_enclosing_regions(decoded_regions, corners) or attempt_count >= MAX_ATTEMPT_COUNT:
            continue
        attempted_regions.append(corners)
        if payload := _decode_region(image, corners):
            decoded_regions.append(corners)
            yield payload


def _count_enclosing_regions(regions: list[MatLike], corners: MatLike) -> int:
    center = corners.mean(axis=0).tolist()
    return sum(cv2.pointPolygonTest(region, center, False) > 0 for region in regions)


def _get_corners(barcode: zxingcpp.Barcode) -> MatLike:
    position = barcode.position
    points = (position.top_left, position.top_right, position.bottom_right, position.bottom_left)
    return np.array([(point.x, point.y) for point in points], np.float32)


def _find_square_regions(image: MatLike) -> Iterator[MatLike]:
    """Yield the corners of each square of dense ink."""
    scale = min(1, math.sqrt(SEARCH_PIXEL_COUNT / image.size))
    ink = cv2.adaptiveThreshold(
        scale_image(image, scale), WHITE, cv2.ADAPTIVE_THRESH_MEAN_C, cv2.THRESH_BINARY_INV, 51, 10
    )
    for size in CLOSING_SIZES:
        mask = cv2.morphologyEx(ink, cv2.MORPH_CLOSE, np.ones((size, size), np.uint8))
        mask = cv2.morphologyEx(mask, cv2.MORPH_OPEN, np.ones((size, size), np.uint8))
        contours, _ = cv2.findContours(mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
        for contour in filter(_is_filled_square, contours):
            corners = cv2.approxPolyN(contour.astype(np.float32), 4).reshape(4, 2)
            if _has_even_ink(ink, corners):
                yield (corners + 0.5) / scale - 0.5


def _is_filled_square(contour: MatLike) -> bool:
    short_side, long_side = sorted(cv2.minAreaRect(contour)[1])
    # The oriented area is negative for an outline and positive for a hole.
    area = -cv2.contourArea(contour, oriented=True)
    return (
        short_side >= MIN_REGION_SIZE
        and long_side <= MAX_REGION_ASPECT_RATIO * short_side
        and area >= MIN_REGION_FILL * short_side * long_side
    )


def _has_even_ink(ink: MatLike, corners: MatLike) -> bool:
    """A block of text has less ink than a code, and blank rows between its lines."""
    region = rectify_region(ink, corners, size=INK_SAMPLE_SIZE, margin=-4) / WHITE
    min_coverage = min(region.mean(axis=axis).min() for axis in (0, 1))
    return bool(region.mean() >= MIN_INK_COVERAGE and min_coverage >= MIN_ROW_INK_COVERAGE)


def _decode_region(image: MatLike, corners: MatLike) -> str | None:
    payloads = chain(
        (_decode_code(drawing, is_pure=True) for drawing in redraw_code(image, corners)),
        (_decode_code(crop, is_pure=False) for crop in _enhance_region(image, corners)),
    )
    return next(filter(None, payloads), None)


def _decode_code(image: MatLike, *, is_pure: bool) -> str | None:
    barcode = zxingcpp.read_barcode(image, formats=QR_FORMATS, try_invert=False, is_pure=is_pure)
    return barcode.text if barcode else None


def _enhance_region(image: MatLike, corners: MatLike) -> Iterator[MatLike]:
    left, top, width, height = cv2.boundingRect(corners)
    size = round(1.3 * max(width, height))
    crop = cv2.getRectSubPix(image, (size, size), (left + width / 2, top + height / 2))
    for enhanced_size in ENHANCED_SIZES:
        resized_crop = scale_image(crop, enhanced_size / size)
        for radius, amount in UNSHARP_MASKS:
            blurred_crop = cv2.GaussianBlur(resized_crop, (0, 0), radius * enhanced_size)
            yield cv2.addWeighted(resized_crop, 1 + amount, blurred_crop, -amount, 0)
        yield cv2.dilate(resized_crop, np.ones((3, 3), np.uint8))
        yield cv2.erode(resized_crop, np.ones((3, 3), np.uint8))
