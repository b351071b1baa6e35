import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageOps

from raseed.extraction.images import MAX_DECODED_PIXEL_COUNT, decode_image
from raseed.extraction.result import UnreadableFileError
from tests.extraction.reading.documents import draw_receipt, encode_image

RECEIPT = draw_receipt()


def assert_decodes_to(content, expected_image):
    assert np.abs(decode_image(content) - np.asarray(expected_image, float)).mean() < 5


@pytest.mark.parametrize("mode", ["1", "L", "LA", "P", "RGB", "RGBA"])
def test_decodes_png_mode(mode):
    assert_decodes_to(encode_image(RECEIPT.convert(mode)), RECEIPT)


@pytest.mark.parametrize("is_progressive", [False, True])
@pytest.mark.parametrize("mode", ["L", "RGB", "CMYK"])
def test_decodes_jpeg_mode(mode, is_progressive):
    content = encode_image(RECEIPT.convert(mode), "JPEG", progressive=is_progressive)

    assert_decodes_to(content, RECEIPT)


def test_scales_16_bit_samples():
    content = encode_image(Image.new("I;16", (8, 8), 100 * 257))

    assert_decodes_to(content, Image.new("L", (8, 8), 100))


def test_transparent_background_becomes_white():
    image = Image.new("RGBA", RECEIPT.size, "black")
    image.putalpha(ImageOps.invert(RECEIPT))

    assert_decodes_to(encode_image(image), RECEIPT)


def test_decodes_the_primary_image_of_an_mpo_file():
    gain_map = Image.new("L", (64, 64))

    assert_decodes_to(encode_image(RECEIPT, "MPO", append_images=[gain_map]), RECEIPT)


@pytest.mark.parametrize(
    ("orientation", "stored_transpose"),
    [
        (2, Image.Transpose.FLIP_LEFT_RIGHT),
        (3, Image.Transpose.ROTATE_180),
        (4, Image.Transpose.FLIP_TOP_BOTTOM),
        (5, Image.Transpose.TRANSPOSE),
        (6, Image.Transpose.ROTATE_90),
        (7, Image.Transpose.TRANSVERSE),
        (8, Image.Transpose.ROTATE_270),
    ],
)
def test_applies_exif_orientation(orientation, stored_transpose):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    assert_decodes_to(encode_image(RECEIPT.transpose(stored_transpose), "JPEG", exif=exif), RECEIPT)


@pytest.mark.parametrize(
    "tiff",
    [b"not a TIFF header", bytes.fromhex("49492a00 08000000 0100 1201 0300 00000000 00000000")],
    ids=["no header", "orientation without a value"],
)
def test_corrupt_exif_leaves_the_photo_readable(tiff):
    assert_decodes_to(encode_image(RECEIPT, "JPEG", exif=b"Exif\0\0" + tiff), RECEIPT)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_reduces_a_64_megapixel_image(image_format):
    content = encode_image(Image.new("L", (8000, 8000), "white"), image_format)

    assert MAX_DECODED_PIXEL_COUNT / 4 <= decode_image(content).size <= MAX_DECODED_PIXEL_COUNT


def test_rejects_an_image_over_the_pixel_limit():
    with pytest.raises(UnreadableFileError, match="pixel limit"):
        decode_image(encode_image(Image.new("1", (9000, 9000))))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@settings(derandomize=True, deadline=None)
@given(offset=st.integers(0, 400), replacement=st.binary(min_size=1, max_size=4))
def test_damaged_header_decodes_or_is_unreadable(image_format, offset, replacement):
    content = bytearray(encode_image(RECEIPT.reduce(8), image_format))
    content[offset : offset + len(replacement)] = replacement

    try:
        image = decode_image(bytes(content))
    except UnreadableFileError:
        return
    assert image.ndim == 2
