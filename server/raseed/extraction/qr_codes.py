"""Finds and decodes the QR codes of a page."""

from collections.abc import Iterator

import zxingcpp
from cv2.typing import MatLike


def read_qr_payloads(image: MatLike) -> Iterator[str]:
    for barcode in zxingcpp.read_barcodes(image, formats=zxingcpp.QRCode, try_denoise=True):
        yield barcode.text
