"""Rows of every kind, which belong to an employer and a crew member. The factories return their ids."""

from uuid import UUID, uuid4

from fairlead.banking.models import OutgoingTransfer
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.credentials.models import Credential
from tests.banking.factories import (
    create_pending_hold,
    export_queue,
    fetch_transfers,
    perform_transfer_action,
    record_credit,
    send_export,
)
from tests.chat.factories import send_message
from tests.communities.factories import create_community
from tests.contracts.factories import create_accepted_contract, create_offer, perform_action
from tests.credentials.factories import Verifier, build_document, upload_credential
from tests.daywork.factories import create_urgent_job
from tests.escrow.factories import create_payout_account
from tests.feed.factories import create_comment, create_photo_post, create_post
from tests.jobs.factories import create_application, create_job, create_vessel
from tests.moderation.factories import send_report
from tests.network.factories import request_connection
from tests.reviews.factories import create_review
from tests.sites.clients import create_site

# Written to every text that an unrelated user must not read.
PRIVATE_TEXT = "private-marker"
NEW_PHONE = "+33639981234"


async def fetch_first_id(client, path):
    return (await client.get_json(path))["items"][0]["id"]


async def create_account_rows(employer, crew, staff):
    await crew.post_json("/auth/codes", {"channel": "phone", "recipient": NEW_PHONE})
    account = await crew.request_json("PUT", "/me/photo", files={"file": build_document()})
    credential = await Verifier(crew.runtime, staff).create_approved_credential(crew)
    async with begin_unit_of_work(crew.runtime) as uow:
        credential_file_id = (await uow.session.get_one(Credential, UUID(credential["id"]))).file_id
    return {
        "new_phone": NEW_PHONE,
        "sms_code": crew.runtime.providers.sms.find_latest_code(NEW_PHONE),
        "code": account["referralCode"],
        "file_id": account["profile"]["photoUrl"].rpartition("/")[2],
        "session_id": await fetch_first_id(employer, "/account/devices"),
        "credential_id": credential["id"],
        "credential_file_id": credential_file_id,
        "pending_credential_id": (await upload_credential(crew, "eng1"))["id"],
    }


async def create_job_rows(employer, crew, vessel):
    job = await create_job(employer, organizationId=vessel["id"])
    draft = await create_job(employer, organizationId=vessel["id"], title=PRIVATE_TEXT, publish=False)
    await create_application(crew, job, PRIVATE_TEXT)
    await crew.put_json(f"/me/saved-jobs/{job['id']}")
    await employer.put_json(f"/me/shortlist/{crew.id}")
    await employer.put_json(f"/me/shortlist/{crew.id}/note", {"note": PRIVATE_TEXT})
    return {
        "job_id": job["id"],
        "draft_job_id": draft["id"],
        "urgent_job_id": (await create_urgent_job(employer))["id"],
        "alert_id": (await crew.post_json("/me/job-alerts", {"roles": ["bosun"]}))["id"],
        "notification_id": await fetch_first_id(employer, "/notifications"),
    }


async def create_contract_rows(employer, crew, staff, vessel):
    async def create_started_contract():
        contract, hold_id = await create_pending_hold(
            employer, crew, organizationId=vessel["id"], terms=PRIVATE_TEXT
        )
        await record_credit(staff, hold_id)
        return contract

    await create_payout_account(crew)
    started, disputed, submitted, completed = [await create_started_contract() for _ in range(4)]
    await perform_action(employer, disputed, "dispute", statement=PRIVATE_TEXT)
    await perform_action(crew, submitted, "submit")
    await perform_action(crew, completed, "submit")
    await perform_action(employer, completed, "confirm")
    await create_review(employer, completed)
    return {
        "contract_id": (await create_offer(employer, crew, terms=PRIVATE_TEXT))["id"],
        "accepted_contract_id": (await create_accepted_contract(employer, crew, title=PRIVATE_TEXT))["id"],
        "started_contract_id": started["id"],
        "disputed_contract_id": disputed["id"],
        "submitted_contract_id": submitted["id"],
        "completed_contract_id": completed["id"],
    }


async def create_payment_rows(employer, crew, staff):
    """Create an outgoing transfer in each state. All but the exported payout return unmatched credits."""
    await export_queue(staff)
    [exported_transfer] = await fetch_transfers(staff, "exported")
    for _ in range(3):
        await record_credit(staff, None, returnToSender=True)
    paid_transfer, failed_transfer, queued_transfer = await fetch_transfers(staff, "queued")
    await send_export(staff, paid_transfer)
    await perform_transfer_action(staff, paid_transfer, "paid")
    await send_export(staff, failed_transfer)
    await perform_transfer_action(staff, failed_transfer, "failed")
    # The scenario has one staff member, who could not otherwise approve the retry.
    async with begin_unit_of_work(staff.runtime) as uow:
        (await uow.session.get_one(OutgoingTransfer, UUID(failed_transfer["id"]))).failed_by_id = None
    [retry] = await fetch_transfers(staff, "in_review")
    _, hold_id = await create_pending_hold(employer, crew)
    return {
        "hold_id": hold_id,
        "transfer_id": exported_transfer["id"],
        "export_id": exported_transfer["exportId"],
        "queued_transfer_id": queued_transfer["id"],
        "paid_transfer_id": paid_transfer["id"],
        "retry_transfer_id": retry["id"],
    }


async def create_social_rows(employer, crew, staff, vessel):
    message = await send_message(crew.runtime, crew, employer, PRIVATE_TEXT)
    await request_connection(crew, employer)
    await employer.put_json(f"/organizations/{vessel['id']}/managers/{crew.id}")
    await crew.put_json(f"/organizations/{vessel['id']}/follow")
    await send_report(employer, "profile", crew.id, details=PRIVATE_TEXT)
    community = await create_community(employer, crew)
    post = await create_photo_post(employer, text=PRIVATE_TEXT)
    return {
        "message_id": message.id,
        "conversation_id": await fetch_first_id(employer, "/conversations"),
        "report_id": await fetch_first_id(staff, "/admin/reports"),
        "community_id": community["id"],
        "community_post_id": (await create_post(employer, communityId=community["id"]))["id"],
        "post_id": post["id"],
        "comment_id": (await create_comment(employer, post, PRIVATE_TEXT))["id"],
    }


async def create_site_rows(employer, crew, vessel):
    site = await create_site(employer, name=PRIVATE_TEXT, organizationId=vessel["id"])
    await employer.put_json(f"{site.path}/operators/{crew.id}")
    return {
        "site_id": site.id,
        "visitor_id": (await site.create_visitor(PRIVATE_TEXT))["id"],
        "check_in_id": (await site.check_in_visitor(await site.create_visitor(PRIVATE_TEXT)))["id"],
    }


async def create_scenario(employer, crew, staff, unrelated):
    vessel = await create_vessel(employer)
    return {
        **dict.fromkeys(["user_id", "crew_id", "peer_id"], crew.id),
        "employer_id": employer.id,
        "organization_id": vessel["id"],
        "unused_id": uuid4(),
        **await create_account_rows(employer, crew, staff),
        **await create_job_rows(employer, crew, vessel),
        **await create_contract_rows(employer, crew, staff, vessel),
        **await create_payment_rows(employer, crew, staff),
        **await create_social_rows(employer, crew, staff, vessel),
        **await create_site_rows(employer, crew, vessel),
        "unrelated_id": unrelated.id,
        "unrelated_job_id": (await create_job(unrelated))["id"],
        "unrelated_site_id": (await create_site(unrelated)).id,
    }
