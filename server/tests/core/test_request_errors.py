import pytest

from tests.clients import get_refusal

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_validation_error_names_field_and_limit(employer):
    response = await employer.post("/organizations", json={"kind": "company", "name": "x" * 121})

    assert response.json()["fields"] == {"name": {"code": "string_too_long", "limit": 120}}


async def test_validation_error_does_not_echo_input(employer):
    response = await employer.post("/organizations", json={"kind": "marker", "name": "marker" * 30})

    assert "marker" not in response.text


@pytest.mark.parametrize("escaped_name", [r"a\u0000b", r"a\ud83db"])
async def test_text_that_postgresql_cannot_store_is_refused(employer, escaped_name):
    content = f'{{"kind": "company", "name": "{escaped_name}"}}'

    response = await employer.post("/organizations", content=content, headers=JSON_HEADERS)

    assert get_refusal(response) == (422, "validation_failed")


async def test_malformed_json_is_refused(employer):
    response = await employer.post("/organizations", content="{", headers=JSON_HEADERS)

    assert get_refusal(response) == (422, "validation_failed")


async def test_json_body_over_256_kb_is_refused(employer):
    response = await employer.post("/organizations", json={"kind": "company", "name": "x" * 256 * 1024})

    assert get_refusal(response) == (413, "payload_too_large")
    assert response.json()["fields"]["body"]["limit"] == 262_144


async def test_streamed_body_over_256_kb_is_refused(employer):
    async def stream_body():
        yield b" " * 300_000

    response = await employer.post("/organizations", content=stream_body(), headers=JSON_HEADERS)

    assert get_refusal(response) == (413, "payload_too_large")
    assert response.json()["fields"]["body"]["limit"] == 262_144


async def test_oversized_upload_names_the_limit_of_its_route(crew):
    response = await crew.post("/credentials", files={"file": bytes(11_000_000)})

    assert response.json()["fields"]["body"]["limit"] == 10_551_296


async def test_trailing_slash_is_not_redirected(employer):
    assert get_refusal(await employer.get("/me/")) == (404, "not_found")
