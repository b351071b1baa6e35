"""Size limits of request bodies."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from raseed.error_handlers import create_error_response
from raseed.errors import ApiError, ErrorCode

MAX_JSON_BYTES = 1024 * 1024
MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_MULTIPART_BYTES = MAX_FILE_BYTES + 64 * 1024


def check_file_size(size_bytes: int) -> None:
    """Refuse a file that passed the middleware only because of the allowance for its form."""
    if size_bytes > MAX_FILE_BYTES:
        raise ApiError(
            ErrorCode.REQUEST_TOO_LARGE,
            f"The file has {size_bytes} bytes; the limit is {MAX_FILE_BYTES}.",
        )


class BodyLimitMiddleware:
    """Refuses an oversized `Content-Length` unread, and a chunked body once it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").lower().startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
        content_length = int(headers.get("content-length", 0))
        if content_length > max_bytes:
            # Starlette's middleware would answer this case in plain text.
            error = ApiError(
                ErrorCode.REQUEST_TOO_LARGE,
                f"The request body has {content_length} bytes; the limit is {max_bytes}.",
            )
            await create_error_response(error)(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
