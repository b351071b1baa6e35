"""Files under STORAGE_DIRECTORY. No part of a path comes from a client."""

import asyncio
import logging
import os
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

import aiofiles
import aiofiles.os

from raseed.settings import WorkerSettings, abort_start_up

COPY_CHUNK_BYTES = 1024 * 1024
OWNER_ONLY_MODE = 0o700

logger = logging.getLogger(__name__)


def prepare_storage_directory(settings: WorkerSettings) -> None:
    """Create the directory at start-up, or exit if this process cannot write to it."""
    try:
        settings.storage_directory.mkdir(parents=True, exist_ok=True)
    except OSError as error:
        abort_start_up(f"Setting STORAGE_DIRECTORY is invalid: {error}")
    if not os.access(settings.storage_directory, os.W_OK):
        abort_start_up("Setting STORAGE_DIRECTORY is invalid: the directory is not writable")


def create_storage_key() -> str:
    name = uuid4().hex
    return f"{name[:2]}/{name}"


def get_file_path(settings: WorkerSettings, storage_key: str) -> Path:
    return settings.storage_directory / storage_key


def get_page_path(settings: WorkerSettings, storage_key: str, page_number: int) -> Path:
    return settings.storage_directory / f"{storage_key}.page-{page_number}.jpg"


async def write_file(path: Path, source: BinaryIO) -> None:
    """Copy `source` to `path` durably. After a crash, `path` is either complete or absent."""
    await aiofiles.os.makedirs(path.parent, mode=OWNER_ONLY_MODE, exist_ok=True)
    temporary_path = path.with_name(f"{path.name}.tmp")
    source.seek(0)
    async with aiofiles.open(temporary_path, "wb") as output_file:
        while chunk := await asyncio.to_thread(source.read, COPY_CHUNK_BYTES):
            await output_file.write(chunk)
        await output_file.flush()
        await asyncio.to_thread(os.fsync, output_file.fileno())
    await aiofiles.os.replace(temporary_path, path)
    await asyncio.to_thread(_sync_directory, path.parent)


async def delete_files(settings: WorkerSettings, storage_key: str) -> None:
    """Delete a document's file, page images and temporary files. A failure is only logged."""
    try:
        await asyncio.to_thread(_delete_by_prefix, get_file_path(settings, storage_key))
    except OSError as error:
        logger.error("Cannot delete the files of storage key %s: %s", storage_key, error)


def _delete_by_prefix(prefix_path: Path) -> None:
    for path in prefix_path.parent.glob(f"{prefix_path.name}*"):
        path.unlink(missing_ok=True)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
