import pytest

from tests.clients import get_refusal
from tests.credentials.factories import list_credentials, upload_credential


async def list_queue(staff, **parameters):
    return (await staff.get_json("/admin/credentials", **parameters))["items"]


@pytest.fixture
async def credential_path(crew):
    return f"/admin/credentials/{(await upload_credential(crew, 'powerboat_2'))['id']}"


@pytest.mark.parametrize(
    ("parameters", "expected_types"),
    [
        ({}, ["powerboat_2", "passport"]),
        ({"order": "newest"}, ["passport", "powerboat_2"]),
        ({"group": "id"}, ["passport"]),
        ({"query": "AVERILL"}, ["passport"]),
        ({"query": "pb2"}, ["powerboat_2"]),
        ({"state": "approved"}, []),
    ],
)
async def test_queue_applies_filter(credential_path, employer, staff, parameters, expected_types):
    await upload_credential(employer, "passport")

    assert [item["type"] for item in await list_queue(staff, **parameters)] == expected_types


async def test_approval_stores_corrected_type_and_expiry(credential_path, staff):
    await staff.post_json(
        f"{credential_path}/approval", {"version": 1, "type": "tender", "expiry": "2032-04-15"}
    )

    [item] = await list_queue(staff, state="approved")
    assert (item["type"], item["expiry"]) == ("tender", "2032-04-15")


async def test_rejection_note_reaches_holder(credential_path, crew, staff):
    await staff.post_json(f"{credential_path}/rejection", {"version": 1, "note": "Cropped"})

    [credential] = await list_credentials(crew)
    assert (credential["state"], credential["reviewerNote"]) == ("rejected", "Cropped")


async def test_rejection_requires_note(credential_path, staff):
    response = await staff.post(f"{credential_path}/rejection", json={"version": 1, "note": " "})

    assert get_refusal(response) == (422, "validation_failed")


async def test_counts_exclude_decided_credential(credential_path, employer, staff):
    await upload_credential(employer)
    await staff.post_json(f"{credential_path}/rejection", {"version": 1, "note": "Cropped"})

    assert (await staff.get_json("/admin/counts"))["credentials"] == 1


async def test_file_is_served_to_staff_without_caching(credential_path, staff):
    response = await staff.get(f"{credential_path}/file")

    assert (response.headers["Content-Type"], response.headers["Cache-Control"]) == ("image/jpeg", "no-store")


async def test_file_view_is_logged(credential_path, staff):
    await staff.get(f"{credential_path}/file")

    [entry] = (await staff.get_json("/admin/audit-entries"))["items"]
    assert (entry["staff"]["name"], entry["action"], entry["subject"]["name"]) == (
        staff.email,
        "credential.view",
        "Maya Lindqvist",
    )
