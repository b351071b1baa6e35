import cv2
import numpy as np
import pytest
import zxingcpp
from PIL import Image, ImageFilter

from raseed.extraction.qr_codes import read_qr_payloads
from tests.extraction.reading.documents import QR_PAYLOAD, draw_qr_code, draw_receipt


def draw_page(*codes):
    page = Image.new("L", (1000, 800), "white")
    for index, code in enumerate(codes):
        page.paste(code, (50 + 450 * index, 200))
    return np.asarray(page)


def spread_ink(code):
    return code.filter(ImageFilter.MinFilter(5))


def blur_code(code):
    return code.filter(ImageFilter.GaussianBlur(3.4))


def occlude_finder_pattern(code):
    occluded_code = code.copy()
    occluded_code.paste("black", (24, 24, 50, 50))
    return occluded_code


def warp_image(code):
    y, x = np.indices(code.size, np.float32)
    pixels = cv2.remap(
        np.asarray(code),
        x + 3 * np.sin(y / 26),
        y + 3 * np.sin(x / 26),
        cv2.INTER_LINEAR,
        borderValue=255,
    )
    return Image.fromarray(pixels)


def test_reads_every_code_of_a_page():
    url = "https://example.com/feedback"
    page = draw_page(draw_qr_code(url), draw_qr_code())

    assert sorted(read_qr_payloads(page)) == sorted([url, QR_PAYLOAD])


def test_reads_a_dense_code_of_two_pixels_a_module():
    payload = QR_PAYLOAD * 5

    assert list(read_qr_payloads(draw_page(draw_qr_code(payload, module_size=2)))) == [payload]


@pytest.mark.parametrize("angle", [0, 90, 180, 270])
@pytest.mark.parametrize(
    "apply_damage", [spread_ink, blur_code, occlude_finder_pattern, warp_image]
)
def test_recovers_a_code_that_the_plain_decoder_misses(apply_damage, angle):
    page = draw_page(apply_damage(draw_qr_code()).rotate(angle))

    assert not zxingcpp.read_barcodes(page, formats=zxingcpp.QRCode)
    assert list(read_qr_payloads(page)) == [QR_PAYLOAD]


def test_page_without_a_code_has_no_payloads():
    assert list(read_qr_payloads(np.asarray(draw_receipt()))) == []
