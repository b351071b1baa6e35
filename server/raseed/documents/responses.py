"""Responses that stream a stored file."""

import logging
from collections.abc import AsyncIterator, Iterable
from pathlib import Path
from typing import Any

import aiofiles
import aiofiles.os
from fastapi.responses import StreamingResponse

from raseed.documents.storage import COPY_CHUNK_BYTES, get_file_path, get_page_path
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


async def create_file_response(settings: Settings, document: Document) -> StreamingResponse:
    path = get_file_path(settings, document.storage_key)
    if not await aiofiles.os.path.isfile(path):
        logger.error("File %s of document %s is missing", path, document.id)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The file is missing from the storage.")
    return await _stream_file(path, document.mime_type, file_stem=str(document.id))


async def create_page_response(
    settings: Settings, document: Document, page_number: int
) -> StreamingResponse:
    path = get_page_path(settings, document.storage_key, page_number)
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError("Page image")
    return await _stream_file(path, MimeType.JPEG, file_stem=f"{document.id}-{page_number}")


async def _stream_file(path: Path, mime_type: MimeType, *, file_stem: str) -> StreamingResponse:
    # Not a FileResponse, which answers a bad Range header outside the API's error format.
    headers = {
        "Content-Length": str(await aiofiles.os.path.getsize(path)),
        "Content-Disposition": f'attachment; filename="{file_stem}.{_EXTENSIONS[mime_type]}"',
        "X-Content-Type-Options": "nosniff",
    }
    return StreamingResponse(_read_chunks(path), media_type=mime_type, headers=headers)


async def _read_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(COPY_CHUNK_BYTES):
            yield chunk
