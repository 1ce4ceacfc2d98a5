import secrets
import time

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()

REQUEST_ID_HEADER = "X-Request-ID"


class RequestLogMiddleware:
    """Gives each HTTP request an id, which its response and all of its log entries carry."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        context_tokens = structlog.contextvars.bind_contextvars(request_id=request_id)
        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                # The OpenAPI operation id. A path or a query string can contain a user's text.
                operation=getattr(scope.get("route"), "name", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                client_address=scope["client"][0] if scope["client"] else None,
            )
            structlog.contextvars.reset_contextvars(**context_tokens)
