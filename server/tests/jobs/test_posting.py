import asyncio
from uuid import uuid4

import pytest

from tests.clients import get_refusal
from tests.jobs.factories import build_job_body, create_job, create_vessel


async def test_published_job_is_readable_by_other_users(employer, crew):
    job = await create_job(employer)

    detail = await crew.get_json(f"/jobs/{job['id']}")

    assert (detail["title"], detail["state"], detail["employer"]["name"]) == (
        "Charter deckhand",
        "open",
        "Tom Averill",
    )


async def test_concurrent_requests_with_one_client_id_create_one_job(employer):
    client_id = str(uuid4())

    await asyncio.gather(*(create_job(employer, clientId=client_id) for _ in range(2)))

    assert len((await employer.get_json("/me/jobs"))["items"]) == 1


async def test_retry_applies_its_changes_to_job_of_first_request(employer):
    client_id = str(uuid4())
    draft = await create_job(employer, clientId=client_id, publish=False)

    job = await create_job(employer, clientId=client_id, rateMinor=20000)

    assert (job["id"], job["state"], job["rateMinor"]) == (draft["id"], "open", 20000)


async def test_client_ids_of_different_employers_do_not_collide(employer, crew):
    client_id = str(uuid4())
    first_job = await create_job(employer, clientId=client_id)

    second_job = await create_job(crew, clientId=client_id)

    assert second_job["id"] != first_job["id"]


async def test_draft_is_hidden_from_other_users(employer, crew):
    draft = await create_job(employer, publish=False)

    assert get_refusal(await crew.get(f"/jobs/{draft['id']}")) == (404, "not_found")


async def test_update_publishes_draft(employer):
    draft = await create_job(employer, publish=False)

    job = await employer.put_json(f"/jobs/{draft['id']}", build_job_body(title="Relief deckhand"))

    assert (job["state"], job["title"], job["publishedAt"]) == (
        "open",
        "Relief deckhand",
        "2027-03-01T12:00:00Z",
    )


async def test_update_never_unpublishes_job(employer):
    job = await create_job(employer)

    updated_job = await employer.put_json(f"/jobs/{job['id']}", build_job_body(publish=False))

    assert updated_job["state"] == "open"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("rateMinor", 0, "greater_than"),
        ("endDate", "2027-03-09", "end_before_start"),
        ("startDate", "2027-02-28", "job_start_in_past"),
        ("title", "x" * 121, "string_too_long"),
        ("roleTags", [], "too_short"),
    ],
)
async def test_invalid_field_is_named(employer, field, value, expected_code):
    response = await employer.post("/jobs", json=build_job_body(**{field: value}))

    assert (response.status_code, response.json()["fields"][field]["code"]) == (422, expected_code)


async def test_job_can_end_on_its_start_date(employer):
    job = await create_job(employer, startDate="2027-03-10", endDate="2027-03-10")

    assert (job["state"], job["endDate"]) == ("open", "2027-03-10")


async def test_start_date_is_judged_in_time_zone_of_port(employer, clock):
    clock.advance_time(hours=13)  # 20:00 on March 1 in Nassau, March 2 in UTC.

    job = await create_job(employer, location={"portCode": "nassau"}, startDate="2027-03-01")

    assert job["state"] == "open"


async def test_started_job_stays_editable(employer, clock):
    job = await create_job(employer)
    clock.advance_time(days=11)

    updated_job = await employer.put_json(f"/jobs/{job['id']}", build_job_body(rateMinor=20000))

    assert updated_job["rateMinor"] == 20000


async def test_job_cannot_name_organization_of_another_user(employer, unrelated_user):
    vessel = await create_vessel(unrelated_user)

    response = await employer.post("/jobs", json=build_job_body(organizationId=vessel["id"]))

    assert get_refusal(response) == (403, "organization_not_managed")


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("POST", "/close")])
async def test_only_employer_changes_job(employer, unrelated_user, method, suffix):
    job = await create_job(employer)

    response = await unrelated_user.request(method, f"/jobs/{job['id']}{suffix}", json=build_job_body())

    assert get_refusal(response) == (404, "not_found")


async def test_closed_job_cannot_be_edited(employer):
    job = await create_job(employer)
    await employer.post_json(f"/jobs/{job['id']}/close")

    response = await employer.put(f"/jobs/{job['id']}", json=build_job_body())

    assert get_refusal(response) == (409, "job_closed")


async def test_deleted_draft_leaves_own_jobs(employer):
    draft = await create_job(employer, publish=False)

    await employer.request_json("DELETE", f"/jobs/{draft['id']}")

    assert (await employer.get_json("/me/jobs"))["items"] == []


async def test_published_job_cannot_be_deleted(employer):
    job = await create_job(employer)

    assert get_refusal(await employer.delete(f"/jobs/{job['id']}")) == (409, "job_published")


async def test_only_employer_receives_coordinates_of_job(employer, crew):
    job = await create_job(employer, location={"lat": 43.2345, "lng": 7.5678})

    detail = await crew.get_json(f"/jobs/{job['id']}")

    assert (job["locationInput"]["lat"], detail["locationInput"]) == (43.2, None)
