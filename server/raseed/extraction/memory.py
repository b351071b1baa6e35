"""Keeps the peak memory of a worker process down."""

import ctypes
import platform


def release_free_memory() -> None:
    """Make room for a large image: glibc retains about 100 MiB that the models have freed."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).malloc_trim(0)
