import re
from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from fairlead.admin.site import serve_admin_site
from tests.clients import get_refusal


async def list_admin_refusals(app, client):
    """Call every admin operation of the OpenAPI document, and return the distinct refusals."""
    return {
        get_refusal(await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path.removeprefix("/api"))))
        for path, operations in app.openapi()["paths"].items()
        if path.startswith("/api/admin/")
        for method in operations
    }


@pytest.fixture
def site_client(tmp_path):
    (tmp_path / "index.html").write_text("<title>Admin</title>")
    site = FastAPI(redirect_slashes=False)
    serve_admin_site(site, tmp_path)
    return AsyncClient(
        transport=ASGITransport(site),
        base_url="http://localhost",
        headers={"Accept": "text/html"},
        follow_redirects=True,
    )


async def test_every_admin_route_refuses_non_staff_user(app, crew):
    assert await list_admin_refusals(app, crew) == {(403, "staff_required")}


async def test_every_admin_route_refuses_anonymous_client(app, anonymous_client):
    assert await list_admin_refusals(app, anonymous_client) == {(401, "invalid_token")}


@pytest.mark.parametrize("path", ["/admin", "/admin/", "/admin/users/1"])
async def test_site_serves_index_for_app_path(site_client, path):
    assert (await site_client.get(path)).text == "<title>Admin</title>"


async def test_site_forbids_framing(site_client):
    response = await site_client.get("/admin/")

    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]
