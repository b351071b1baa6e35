"""Responses that stream a stored file."""

import logging
from collections.abc import Iterable
from pathlib import Path
from typing import Any

import aiofiles.os
from fastapi.responses import FileResponse

from raseed.documents.storage import get_file_path, get_page_path
from raseed.errors import ApiError, ErrorCode, NotFoundError, declare_errors
from raseed.models import Document, MimeType
from raseed.settings import Settings

_EXTENSIONS = {MimeType.JPEG: "jpg", MimeType.PNG: "png", MimeType.PDF: "pdf"}

logger = logging.getLogger(__name__)


def _declare_file_responses(mime_types: Iterable[MimeType]) -> dict[int | str, dict[str, Any]]:
    content = {
        mime_type.value: {"schema": {"type": "string", "format": "binary"}}
        for mime_type in mime_types
    }
    return {
        200: {"description": "The file", "content": content},
        **declare_errors(ErrorCode.NOT_FOUND),
    }


FILE_RESPONSES = _declare_file_responses(MimeType)
PAGE_RESPONSES = _declare_file_responses([MimeType.JPEG])


async def create_file_response(settings: Settings, document: Document) -> FileResponse:
    path = get_file_path(settings, document.storage_key)
    if not await aiofiles.os.path.isfile(path):
        logger.error("File %s of document %s is missing", path, document.id)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The file is missing from the storage.")
    return _stream_file(path, document.mime_type, file_stem=str(document.id))


async def create_page_response(
    settings: Settings, document: Document, page_number: int
) -> FileResponse:
    path = get_page_path(settings, document.storage_key, page_number)
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError("Page image")
    return _stream_file(path, MimeType.JPEG, file_stem=f"{document.id}-{page_number}")


def _stream_file(path: Path, mime_type: MimeType, *, file_stem: str) -> FileResponse:
    return FileResponse(
        path,
        media_type=mime_type,
        filename=f"{file_stem}.{_EXTENSIONS[mime_type]}",
        headers={"X-Content-Type-Options": "nosniff"},
    )
