from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from fairlead.auth.dependencies import read_bearer_token, require_account
from fairlead.core.error_handlers import render_exception
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import begin_unit_of_work


def has_form_body(request: Request) -> bool:
    """Match multipart and URL-encoded forms. axios also gives a POST without a body the second type."""
    headers = request.headers
    return "form" in headers.get("Content-Type", "").lower() and headers.get("Content-Length") != "0"


class UploadAuthenticationMiddleware:
    """Refuses an unauthenticated form unread. FastAPI buffers a body before it runs any dependency."""

    def __init__(self, app: ASGIApp, runtime: Runtime) -> None:
        self.app = app
        self.runtime = runtime

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and has_form_body(request := Request(scope)):
            try:
                async with begin_unit_of_work(self.runtime) as uow:
                    await require_account(uow, await read_bearer_token(request))
            except Exception as error:
                response = await render_exception(request, error)
                await response(scope, receive, send)
                return
        await self.app(scope, receive, send)
