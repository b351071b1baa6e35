"""One log line per request, and the request's id on every line that it causes."""

import logging
import re
import secrets
import time
from contextvars import ContextVar
from urllib.parse import quote

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from raseed.error_handlers import create_error_response
from raseed.errors import ApiError, ErrorCode

REQUEST_ID_HEADER = "X-Request-ID"

_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9._-]{1,64}")
_request_id: ContextVar[str] = ContextVar("request_id", default="-")

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    package_logger = logging.getLogger("raseed")
    if package_logger.handlers:
        return
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    handler.setFormatter(
        logging.Formatter("%(asctime)s %(levelname)s [%(request_id)s] %(message)s")
    )
    package_logger.addHandler(handler)
    # Follow uvicorn's --log-level.
    package_logger.setLevel(logging.getLogger("uvicorn.error").level or logging.INFO)
    # The middleware's line replaces uvicorn's access log, and follows --no-access-log.
    access_logger = logging.getLogger("uvicorn.access")
    if not access_logger.hasHandlers():
        logger.setLevel(logging.WARNING)
    access_logger.disabled = True


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = _request_id.get()
    return True


class RequestLoggingMiddleware:
    """Adopts the proxy's request id or generates one, and answers unhandled errors with a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
        if not _REQUEST_ID_PATTERN.fullmatch(request_id):
            request_id = secrets.token_hex(8)
        context_token = _request_id.set(request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("Unhandled error")
            if status_code is None:
                error = ApiError(ErrorCode.INTERNAL_ERROR, f"Request {request_id} failed.")
                await create_error_response(error)(scope, receive, send_with_request_id)
        finally:
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info(
                "%s %s %s %.0f ms", scope["method"], quote(scope["path"]), status_code, duration_ms
            )
            _request_id.reset(context_token)
