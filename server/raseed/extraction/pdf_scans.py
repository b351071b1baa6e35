"""Decides whether a PDF page needs OCR or its text layer is enough."""

import re
from collections.abc import Sequence

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from raseed.extraction.lines import TextLine

# A font without a Unicode mapping yields its glyph indexes, which read as control, extended
# Latin, private-use or replacement characters.
UNMAPPED_CHARACTER_PATTERN = re.compile("[\x00-\x1f\x7f-\u03ff\ue000-\uf8ff\ufffd]")
MAX_UNMAPPED_CHARACTER_SHARE = 0.1
MIN_CHARACTER_COUNT = 40
# A scan or a printed photo may carry this much text in its watermark, header and footer.
MAX_CAPTION_LENGTH = 200
MIN_SCAN_AREA_SHARE = 0.15


def needs_ocr(page: pdfium.PdfPage, lines: Sequence[TextLine], *, follows_text_page: bool) -> bool:
    text = "".join(line.text for line in lines)
    if len(UNMAPPED_CHARACTER_PATTERN.findall(text)) > MAX_UNMAPPED_CHARACTER_SHARE * len(text):
        return True
    if _has_invisible_text(page) or (len(text) <= MAX_CAPTION_LENGTH and _has_large_image(page)):
        return True
    # The text is drawn as outlines, unless this is the nearly empty end of a text document.
    return len(text) < MIN_CHARACTER_COUNT and not follows_text_page


def _has_invisible_text(page: pdfium.PdfPage) -> bool:
    """A scanner hides its own OCR output behind the image, and that output lacks Arabic."""
    text_object = next(page.get_objects(filter=[pdfium_c.FPDF_PAGEOBJ_TEXT]), None)
    return text_object is not None and (
        pdfium_c.FPDFTextObj_GetTextRenderMode(text_object)
        == pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE
    )


def _has_large_image(page: pdfium.PdfPage) -> bool:
    bounds = [
        image.get_bounds() for image in page.get_objects(filter=[pdfium_c.FPDF_PAGEOBJ_IMAGE])
    ]
    image_area = sum((right - left) * (top - bottom) for left, bottom, right, top in bounds)
    return bool(image_area >= MIN_SCAN_AREA_SHARE * page.get_width() * page.get_height())
