"""Keeps the peak memory of a worker process down."""

import ctypes
import platform


def release_free_memory() -> None:
    """Return freed heap pages to the system; glibc would retain hundreds of MiB of them."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).malloc_trim(0)
