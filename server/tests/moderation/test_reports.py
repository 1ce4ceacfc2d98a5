from uuid import uuid4

import pytest

from tests.clients import get_refusal
from tests.jobs.factories import create_job
from tests.moderation.factories import (
    REPORTED_TEXT,
    TARGET_FACTORIES,
    create_message_target,
    list_reports,
    send_report,
)


@pytest.mark.parametrize("target_type", TARGET_FACTORIES)
async def test_report_reaches_queue_with_author_and_text(create_report, target_type):
    report = await create_report(target_type)

    assert report["author"]["name"] == "Tom Averill"
    assert REPORTED_TEXT in report["contentText"]


async def test_report_keeps_text_that_author_edits_later(create_report, employer, staff):
    await create_report("profile")

    await employer.request_json("PATCH", "/me/profile", json={"bio": "Edited"})

    [report] = await list_reports(staff)
    assert report["contentText"] == "Tom Averill\n\nPay a deposit first"


async def test_repeated_report_is_stored_once(crew, employer, staff):
    responses = [await send_report(crew, "profile", employer.id) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert len(await list_reports(staff)) == 1


async def test_blocked_user_can_report_blocker(crew, employer):
    message_id = await create_message_target(employer, crew)
    await employer.put_json(f"/blocks/{crew.id}")

    assert (await send_report(crew, "message", message_id)).status_code == 204


async def test_report_of_own_content_is_refused(crew):
    assert get_refusal(await send_report(crew, "profile", crew.id)) == (422, "own_content")


async def test_report_of_unknown_target_is_refused(crew):
    assert get_refusal(await send_report(crew, "post", uuid4())) == (404, "not_found")


async def test_report_of_draft_job_is_refused(crew, employer):
    draft = await create_job(employer, publish=False)

    assert get_refusal(await send_report(crew, "job", draft["id"])) == (404, "not_found")


async def test_report_of_message_by_non_participant_is_refused(crew, employer, unrelated_user):
    message_id = await create_message_target(employer, crew)

    assert get_refusal(await send_report(unrelated_user, "message", message_id)) == (404, "not_found")


async def test_reason_other_requires_details(crew, employer):
    response = await send_report(crew, "profile", employer.id, reason="other", details="  ")

    assert get_refusal(response) == (422, "details_required")
