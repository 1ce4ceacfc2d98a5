from pathlib import Path

from fastapi import APIRouter, Depends, FastAPI, Response

# The admin app renders uploaded documents while it holds a staff token, so it may load and contact only its
# own origin. pdf.js decodes images with WebAssembly, and react-hot-toast injects a style element.
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; "
    "img-src 'self' blob: data:; font-src 'self' data:; object-src 'none'; frame-ancestors 'none'"
)


async def set_content_security_policy(response: Response) -> None:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY


def serve_admin_site(app: FastAPI, admin_directory: Path) -> None:
    """Serve the admin app's build in `admin_directory` at /admin."""
    router = APIRouter(dependencies=[Depends(set_content_security_policy)])
    router.frontend("/admin", directory=admin_directory)
    app.include_router(router)
