"""The largest documents that the API accepts and that extraction reads."""

MAX_IMAGE_PIXEL_COUNT = 64_000_000
MAX_PAGE_COUNT = 10
