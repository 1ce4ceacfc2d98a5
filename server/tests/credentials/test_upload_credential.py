import pytest

from tests.clients import get_refusal
from tests.credentials.factories import build_document, build_upload, list_credentials, upload_credential


async def test_uploaded_credential_is_pending(crew):
    await upload_credential(crew, "eng1", expiry="2028-05-31")

    [credential] = await list_credentials(crew)
    assert (credential["type"], credential["expiry"], credential["state"]) == (
        "eng1",
        "2028-05-31",
        "pending",
    )


async def test_owner_downloads_uploaded_pdf_without_caching(crew):
    pdf = build_document("PDF")
    credential = await upload_credential(crew, content=pdf)

    response = await crew.get(f"/credentials/{credential['id']}/file")

    assert response.content == pdf
    assert response.headers["content-type"] == "application/pdf"
    assert response.headers["cache-control"] == "no-store"


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"\x00\x00\x00\x18ftypheic"])
async def test_upload_rejects_unsupported_content_named_jpg(crew, content):
    response = await crew.post("/credentials", **build_upload(content=content))

    assert get_refusal(response) == (422, "unsupported_file")


async def test_upload_rejects_file_over_10_mb(crew):
    response = await crew.post("/credentials", **build_upload(content=bytes(10 * 1024 * 1024 + 1)))

    assert get_refusal(response) == (413, "file_too_large")


async def test_upload_rejects_unknown_type(crew):
    response = await crew.post("/credentials", **build_upload("library_card"))

    assert response.json()["fields"]["type"]["code"] == "unknown_code"


async def test_upload_with_past_expiry_is_rejected_and_stores_no_file(crew, settings):
    existing_paths = set(settings.upload_directory.iterdir())

    response = await crew.post("/credentials", **build_upload(expiry="2027-02-28"))

    assert get_refusal(response) == (422, "expiry_in_past")
    assert set(settings.upload_directory.iterdir()) == existing_paths


async def test_delete_removes_credential_and_file(crew, settings):
    existing_paths = set(settings.upload_directory.iterdir())
    credential = await upload_credential(crew)

    await crew.request_json("DELETE", f"/credentials/{credential['id']}")

    assert await list_credentials(crew) == []
    assert set(settings.upload_directory.iterdir()) == existing_paths


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", "/file"), ("DELETE", ""), ("PUT", "/pin"), ("DELETE", "/pin")]
)
async def test_credential_is_not_found_for_other_user(crew, employer, method, suffix):
    credential = await upload_credential(crew)

    response = await employer.request(method, f"/credentials/{credential['id']}{suffix}")

    assert get_refusal(response) == (404, "not_found")


async def test_credential_file_needs_token(crew, anonymous_client):
    credential = await upload_credential(crew)

    response = await anonymous_client.get(f"/credentials/{credential['id']}/file")

    assert get_refusal(response) == (401, "invalid_token")


async def test_photo_route_does_not_serve_credential_file(crew, employer, settings):
    existing_paths = set(settings.upload_directory.iterdir())
    await upload_credential(crew)
    [stored_path] = set(settings.upload_directory.iterdir()) - existing_paths

    assert get_refusal(await employer.get(f"/files/{stored_path.name}")) == (404, "not_found")
