from datetime import UTC, datetime

import pytest

from tests.credentials.factories import list_credentials, upload_credential


def list_expiry_titles(providers, client):
    notices = providers.realtime.list_payloads(client.id, "notification:new")
    return [notice["title"] for notice in notices if "expire" in notice["title"]]


@pytest.mark.parametrize(
    ("time_zone", "expected_state"), [("Europe/Paris", "expired"), ("Pacific/Honolulu", "approved")]
)
async def test_credential_is_valid_through_expiry_date_in_holder_time_zone(
    create_user, verifier, clock, run_scheduler, time_zone, expected_state
):
    holder = await create_user(timeZone=time_zone)
    await verifier.create_approved_credential(holder, expiry="2027-03-10")

    clock.current_time = datetime(2027, 3, 11, 2, 0, tzinfo=UTC)
    await run_scheduler(nightly=True)

    assert (await list_credentials(holder))[0]["state"] == expected_state


async def test_expired_id_removes_verified_mark_and_notifies_once(
    crew, verifier, clock, run_scheduler, providers
):
    await verifier.create_approved_credential(crew, "passport", expiry="2027-03-02")

    clock.advance_time(days=2)
    await run_scheduler(nightly=True)
    await run_scheduler(nightly=True)

    assert (await crew.get_json("/me"))["profile"]["verified"] is False
    assert list_expiry_titles(providers, crew) == ["Passport has expired"]


async def test_lapsed_license_is_not_shown_as_verified_before_nightly_task(crew, employer, verifier, clock):
    await verifier.create_approved_credential(crew, "eng1", expiry="2027-03-02")

    clock.advance_time(days=2)

    assert (await employer.get_json(f"/profiles/{crew.id}"))["verifiedLicenses"] == []


@pytest.mark.parametrize(
    ("expiry", "expected_titles"), [("2027-03-31", ["ENG1 expires on 31 March"]), ("2027-04-01", [])]
)
async def test_notice_is_sent_30_days_before_expiry(
    crew, verifier, run_scheduler, providers, expiry, expected_titles
):
    await verifier.create_approved_credential(crew, "eng1", expiry=expiry)

    await run_scheduler(nightly=True)

    assert list_expiry_titles(providers, crew) == expected_titles


async def test_missed_night_sends_one_notice_on_next_run(crew, verifier, clock, run_scheduler, providers):
    await verifier.create_approved_credential(crew, "eng1", expiry="2027-04-01")

    for day_count in (3, 1, 1):
        clock.advance_time(days=day_count)
        await run_scheduler(nightly=True)

    assert list_expiry_titles(providers, crew) == ["ENG1 expires on 1 April"]


async def test_notice_also_goes_by_email(crew, verifier, run_scheduler, providers):
    await verifier.create_approved_credential(crew, "eng1", expiry="2027-03-31")

    await run_scheduler(nightly=True)

    [message] = providers.mail.messages
    assert (message.recipient, message.subject) == (crew.email, "ENG1 expires on 31 March")


async def test_no_notice_is_sent_while_renewal_is_pending(crew, verifier, run_scheduler, providers):
    original = await verifier.create_approved_credential(crew, "eng1", expiry="2027-03-31")
    await upload_credential(crew, "eng1", replacesId=original["id"])

    await run_scheduler(nightly=True)

    assert list_expiry_titles(providers, crew) == []
