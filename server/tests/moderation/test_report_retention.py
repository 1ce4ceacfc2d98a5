import pytest

from tests.moderation.factories import REPORTED_TEXT, TARGET_FACTORIES, list_reports, send_resolution


@pytest.fixture(params=["author", "reporter"])
def party(request, employer, crew):
    return {"author": employer, "reporter": crew}[request.param]


async def test_open_report_keeps_its_text_after_an_account_is_deleted(
    create_report, party, staff, run_scheduler
):
    await create_report("message")

    await party.request_json("DELETE", "/account")
    await run_scheduler(nightly=True)

    assert [report["contentText"] for report in await list_reports(staff)] == [REPORTED_TEXT]


async def test_resolved_report_is_deleted_with_the_account(create_report, party, staff):
    await send_resolution(staff, await create_report(), "dismiss")

    await party.request_json("DELETE", "/account")

    assert await list_reports(staff, state="dismissed") == []


@pytest.mark.parametrize("target_type", TARGET_FACTORIES)
async def test_report_about_a_deleted_account_is_deleted_once_resolved(
    create_report, employer, staff, run_scheduler, target_type
):
    report = await create_report(target_type)
    await employer.request_json("DELETE", "/account")

    (await send_resolution(staff, report, "remove_content")).raise_for_status()
    await run_scheduler(nightly=True)

    assert await list_reports(staff, state="content_removed") == []


async def test_resolved_report_is_kept_when_an_unrelated_account_is_deleted(
    create_report, unrelated_user, staff, run_scheduler
):
    await send_resolution(staff, await create_report(), "dismiss")

    await unrelated_user.request_json("DELETE", "/account")
    await run_scheduler(nightly=True)

    assert len(await list_reports(staff, state="dismissed")) == 1
