from starlette.datastructures import Headers
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fairlead.core.errors import BodyTooLargeError

MAX_JSON_BODY_BYTES = 256 * 1024


class BodyLimitMiddleware:
    """Applies Starlette's body limit, whose plain-text refusal it replaces with one that names the limit.

    A route raises the limit with `max_body_size`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size=MAX_JSON_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_refusal(message):
                is_replaced = True
                error = BodyTooLargeError(scope[MAX_BODY_SIZE_SCOPE_KEY])
                response = JSONResponse(error.build_response().model_dump(mode="json"), error.status_code)
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text_refusal(message: Message) -> bool:
    if message.get("status") != BodyTooLargeError.status_code:
        return False
    return Headers(scope=message)["Content-Type"].startswith("text/plain")
