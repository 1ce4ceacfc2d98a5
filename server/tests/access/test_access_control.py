from functools import partial
from io import BytesIO
from operator import attrgetter
from zipfile import ZipFile

import pytest
from sqlalchemy import text

from fairlead.core.database import Base
from tests.access.expectations import EXPECTATIONS, OPERATION_EXAMPLES
from tests.access.scenario import PRIVATE_TEXT
from tests.clients import get_refusal

parametrize_expectations = partial(pytest.mark.parametrize, "expectation", ids=attrgetter("operation_id"))


async def read_other_users_rows(connection, user):
    """Return (table name, row as text) for each row that does not mention `user`."""
    selects = (f"SELECT '{name}', entry::text FROM \"{name}\" AS entry" for name in Base.metadata.tables)
    rows = await connection.execute(text(" UNION ALL ".join(selects)))
    return {(table_name, row) for table_name, row in rows if str(user.id) not in row}


def read_content(response):
    if response.headers.get("Content-Type") != "application/zip":
        return response.content
    archive = ZipFile(BytesIO(response.content))
    return b"".join(map(archive.read, archive.namelist()))


def test_every_operation_has_an_expectation(app):
    path_items = app.openapi()["paths"].values()

    operation_ids = [operation["operationId"] for path_item in path_items for operation in path_item.values()]

    assert sorted(operation_ids) == sorted(OPERATION_EXAMPLES)


def test_exactly_the_admin_operations_expect_staff(operations):
    admin_ids = {name for name, operation in operations.items() if operation["path"].startswith("/admin/")}

    assert {entry.operation_id for entry in EXPECTATIONS if entry.actor == "staff"} == admin_ids


@parametrize_expectations(EXPECTATIONS)
async def test_request_succeeds_for_its_actor(expectation, send_request):
    """This shows that the other users are refused for who they are, and not for an invalid request."""
    response = await send_request(expectation)

    assert response.is_success, response.text


@parametrize_expectations(list(OPERATION_EXAMPLES.values()))
async def test_anonymous_client_reaches_only_public_operations(expectation, send_request):
    response = await send_request(expectation, "anonymous")

    assert response.status_code == (200 if expectation.is_public else 401)


@parametrize_expectations(EXPECTATIONS)
async def test_unrelated_user_reads_and_changes_nothing_private(
    expectation, begin_request, connection, clients
):
    rows_before = await read_other_users_rows(connection, clients["unrelated"])
    private_values = [PRIVATE_TEXT, clients["employer"].email, clients["crew"].email]

    async with begin_request(expectation, "unrelated") as response:
        changed_rows = rows_before - await read_other_users_rows(connection, clients["unrelated"])

    assert response.status_code == expectation.unrelated_status, response.text
    assert [value for value in private_values if value.encode() in read_content(response)] == []
    assert {table_name for table_name, _ in changed_rows} == set(expectation.changed_tables)


@parametrize_expectations([entry for entry in EXPECTATIONS if entry.actor == "staff"])
async def test_users_cannot_call_admin_operation_on_their_own_rows(expectation, send_request):
    responses = [await send_request(expectation, user_name) for user_name in ("employer", "crew")]

    assert set(map(get_refusal, responses)) == {(403, "staff_required")}


@parametrize_expectations(list(OPERATION_EXAMPLES.values()))
async def test_account_without_profile_causes_no_server_error(expectation, send_request):
    assert (await send_request(expectation, "newcomer")).status_code < 500
