import asyncio

import pytest
from sqlalchemy import select

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.feed.models import Comment, Post
from tests.clients import get_refusal
from tests.jobs.factories import list_notification_titles
from tests.moderation.factories import REPORTED_TEXT, list_reports, send_report, send_resolution


@pytest.mark.parametrize(
    ("target_type", "path_template"),
    [
        ("profile", "/me"),
        ("organization", "/me/organizations"),
        ("job", "/jobs/{target_id}"),
        ("review", "/users/{reporter_id}/reviews"),
        ("message", "/conversations/with/{reporter_id}/messages"),
    ],
)
async def test_removal_erases_reported_text(create_report, crew, employer, staff, target_type, path_template):
    report = await create_report(target_type)
    path = path_template.format(target_id=report["targetId"], reporter_id=crew.id)
    assert REPORTED_TEXT in str(await employer.get_json(path))

    await send_resolution(staff, report, "remove_content")

    assert REPORTED_TEXT not in str(await employer.get_json(path))


@pytest.mark.parametrize(("target_type", "model"), [("post", Post), ("comment", Comment)])
async def test_removal_deletes_feed_row(create_report, staff, runtime, target_type, model):
    await send_resolution(staff, await create_report(target_type), "remove_content")

    async with begin_unit_of_work(runtime) as uow:
        assert await uow.session.scalar(select(model)) is None


async def test_dismissal_keeps_content(create_report, crew, staff):
    report = await create_report("job")

    (await send_resolution(staff, report, "dismiss")).raise_for_status()

    assert (await crew.get_json(f"/jobs/{report['targetId']}"))["description"] == REPORTED_TEXT


async def test_suspend_action_revokes_session_of_author(create_report, employer, staff):
    await send_resolution(staff, await create_report("profile"), "suspend_user")

    assert get_refusal(await employer.get("/me")) == (401, "invalid_token")


async def test_removal_notifies_author(create_report, employer, staff):
    await send_resolution(staff, await create_report("job"), "remove_content")

    assert await list_notification_titles(employer) == ["We removed your job"]


async def test_decision_notifies_reporter(create_report, crew, staff):
    await send_resolution(staff, await create_report(), "dismiss")

    assert await list_notification_titles(crew) == ["We reviewed your report"]


async def test_decision_closes_only_reports_of_same_target(create_report, unrelated_user, staff):
    job_report = await create_report("job")
    await send_report(unrelated_user, "job", job_report["targetId"])
    await create_report("profile")

    await send_resolution(staff, job_report, "dismiss")

    assert [report["targetType"] for report in await list_reports(staff, state="dismissed")] == ["job", "job"]
    assert [report["targetType"] for report in await list_reports(staff)] == ["profile"]


async def test_one_of_two_concurrent_decisions_is_refused(create_report, staff):
    report = await create_report()

    responses = await asyncio.gather(
        send_resolution(staff, report, "dismiss"), send_resolution(staff, report, "remove_content")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_staff_cannot_decide_report_of_own_content(crew, create_user):
    reported_staff = await create_user(is_staff=True)
    await send_report(crew, "profile", reported_staff.id)
    [report] = await list_reports(reported_staff)

    assert get_refusal(await send_resolution(reported_staff, report, "dismiss")) == (403, "own_report")
