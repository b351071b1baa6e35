"""Checks of an upload's header: type, dimensions and page count. Only the worker decodes it."""

import hashlib
import threading
from dataclasses import dataclass
from typing import BinaryIO

import pypdfium2
from PIL.ImageFile import ImageFile
from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from raseed.documents.storage import COPY_CHUNK_BYTES
from raseed.errors import ApiError, ErrorCode
from raseed.extraction.limits import MAX_IMAGE_PIXEL_COUNT, MAX_PAGE_COUNT
from raseed.models import MimeType

# PDF readers accept the signature anywhere in the first kilobyte.
SIGNATURE_SEARCH_BYTES = 1024

# PDFium is not thread-safe.
_pdfium_lock = threading.Lock()


@dataclass(frozen=True)
class FileMetadata:
    mime_type: MimeType
    page_count: int
    size_bytes: int
    sha256: str


def inspect_file(file: BinaryIO) -> FileMetadata:
    """Identify `file` by its content, whatever its name or declared type. Blocks."""
    mime_type = _detect_mime_type(file.read(SIGNATURE_SEARCH_BYTES))
    file.seek(0)
    if mime_type == MimeType.PDF:
        page_count = _count_pdf_pages(file)
    else:
        page_count = 1
        _check_image_dimensions(file, JpegImageFile if mime_type == MimeType.JPEG else PngImageFile)

    file.seek(0)
    digest = hashlib.sha256()
    while chunk := file.read(COPY_CHUNK_BYTES):
        digest.update(chunk)
    return FileMetadata(mime_type, page_count, size_bytes=file.tell(), sha256=digest.hexdigest())


def _detect_mime_type(header: bytes) -> MimeType:
    if header.startswith(b"\xff\xd8\xff"):
        return MimeType.JPEG
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return MimeType.PNG
    if b"%PDF-" in header:
        return MimeType.PDF
    raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, "The file is not a JPEG, PNG or PDF.")


def _check_image_dimensions(file: BinaryIO, image_class: type[ImageFile]) -> None:
    try:
        width, height = image_class(file).size
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.UNREADABLE_FILE, "The image's header is corrupt.") from error
    if width * height > MAX_IMAGE_PIXEL_COUNT:
        raise ApiError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"The image has {width} x {height} pixels; the limit is {MAX_IMAGE_PIXEL_COUNT}.",
        )


def _count_pdf_pages(file: BinaryIO) -> int:
    try:
        with _pdfium_lock, pypdfium2.PdfDocument(file) as pdf:
            page_count = len(pdf)
    except pypdfium2.PdfiumError as error:
        if error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            raise ApiError(ErrorCode.ENCRYPTED_PDF, "The PDF needs a password to open.") from error
        raise ApiError(ErrorCode.UNREADABLE_FILE, "The PDF is corrupt.") from error
    if page_count > MAX_PAGE_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_PAGES,
            f"The PDF has {page_count} pages; the limit is {MAX_PAGE_COUNT}.",
        )
    return page_count
