from pathlib import Path

from fastapi import FastAPI


def serve_admin_site(app: FastAPI, admin_directory: Path) -> None:
    """Serve the admin app's build in `admin_directory` at /admin."""
    app.frontend("/admin", directory=admin_directory)
