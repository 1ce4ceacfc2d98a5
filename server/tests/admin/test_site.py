import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from fairlead.admin.site import serve_admin_site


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


@pytest.mark.parametrize("path", ["/admin", "/admin/", "/admin/users/1"])
async def test_site_serves_index_for_app_path(site_client, path):
    assert (await site_client.get(path)).text == "<title>Admin</title>"


async def test_site_forbids_framing(site_client):
    response = await site_client.get("/admin/")

    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]
