import re

import pytest

from tests.polling import wait_until_equal

MARKER = "private-marker"


async def read_request_entries(server, response):
    """Return the log entries of `response`, the last of which is written after it is sent."""
    request_id = response.headers["X-Request-ID"]
    await wait_until_equal(lambda: len(server.read_log_entries(request_id=request_id, event="request")), 1)
    return server.read_log_entries(request_id=request_id)


async def reject_marker(database, table_name, column_name):
    """Add a constraint whose violation makes PostgreSQL quote the whole row."""
    await database.fetch_value(
        f"ALTER TABLE {table_name} ADD CONSTRAINT ck_rejected_text CHECK ({column_name} <> '{MARKER}')"
    )


async def test_log_has_no_address_code_token_path_or_query(employer, first_server, smtp_server):
    code = smtp_server.list_subjects(employer.email)[0][:6]
    await employer.connect_socket()

    await read_request_entries(first_server, await employer.get(f"/referral-codes/{MARKER}?query={MARKER}"))

    private_values = "|".join(map(re.escape, [employer.email, code, employer.token, MARKER]))
    # The lookbehind skips the six digits of a timestamp's microseconds.
    assert re.findall(rf"(?<![\w.])({private_values})\b", first_server.log_path.read_text()) == []


async def test_failed_request_is_logged_with_its_id_and_without_row_values(employer, first_server, database):
    await reject_marker(database, "organization", "name")

    response = await employer.post("/organizations", json={"kind": "company", "name": MARKER})

    error_entry, request_entry = await read_request_entries(first_server, response)
    assert (request_entry["operation"], request_entry["status"]) == ("create_organization", 500)
    assert error_entry["exceptions"][-1]["constraint_name"] == "ck_rejected_text"
    assert MARKER not in first_server.log_path.read_text() + response.text


async def test_failed_socket_event_is_logged_without_message_text(employer, crew, first_server, database):
    await reject_marker(database, "message", "body")
    socket = await employer.connect_socket()

    acknowledgement = await socket.send_message(crew, MARKER)

    assert acknowledgement["error"]["code"] == "internal_error"
    assert MARKER not in first_server.log_path.read_text()


@pytest.mark.parametrize(
    ("server_index", "expected_address"), [(0, "203.0.113.7"), (1, "127.0.0.1")], ids=["trusted", "untrusted"]
)
async def test_only_trusted_proxy_sets_client_address(crew, servers, server_index, expected_address):
    crew.use_server(servers[server_index])

    response = await crew.get("/health", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"})

    [entry] = await read_request_entries(crew.server, response)
    assert entry["client_address"] == expected_address


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [("https://app.example.com", "https://app.example.com"), ("https://other.example.com", None)],
)
async def test_only_listed_origin_is_allowed(crew, origin, expected_header):
    response = await crew.get("/me", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


async def test_response_has_security_headers(crew):
    expected_headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
        "Referrer-Policy": "no-referrer",
        "Server": None,
        "Strict-Transport-Security": "max-age=31536000",
        "X-Content-Type-Options": "nosniff",
        "X-Frame-Options": "DENY",
    }

    response = await crew.get("/me")

    assert {name: response.headers.get(name) for name in expected_headers} == expected_headers
