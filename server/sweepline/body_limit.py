"""Request body size limits, enforced while the body streams in."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sweepline.errors import ErrorCode, PayloadTooLargeError

MEGABYTE = 1024 * 1024


def get_body_limit(path: str) -> tuple[int, ErrorCode]:
    """Return the limit for `path` in megabytes, and the error code for exceeding it."""
    if path.endswith("/gateway/positions"):
        return 5, ErrorCode.PAYLOAD_TOO_LARGE
    if path.endswith("/photo"):
        return 10, ErrorCode.PHOTO_TOO_LARGE
    return 1, ErrorCode.PAYLOAD_TOO_LARGE


def check_body_size(path: str, byte_count: int) -> None:
    limit_megabytes, code = get_body_limit(path)
    if byte_count > limit_megabytes * MEGABYTE:
        raise PayloadTooLargeError(
            f"The request body exceeds the limit of {limit_megabytes} MB", code=code
        )


class BodyLimitMiddleware:
    """Unlike Starlette's own limit, this one answers in the API's format and names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(scope["path"], declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(scope["path"], received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
