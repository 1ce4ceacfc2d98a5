from tests.chat.factories import send_message
from tests.communities.factories import create_community
from tests.contracts.factories import create_completed_contract
from tests.feed.factories import create_comment, create_post
from tests.jobs.factories import create_job, create_vessel
from tests.network.factories import connect_users
from tests.reviews.factories import create_review

REPORTED_TEXT = "Pay a deposit first"


async def create_profile_target(author, reporter):
    await author.request_json("PATCH", "/me/profile", json={"bio": REPORTED_TEXT})
    return author.id


async def create_organization_target(author, reporter):
    return (await create_vessel(author, name=REPORTED_TEXT))["id"]


async def create_job_target(author, reporter):
    return (await create_job(author, description=REPORTED_TEXT))["id"]


async def create_community_target(author, reporter):
    return (await create_community(author, description=REPORTED_TEXT))["id"]


async def create_post_target(author, reporter):
    await connect_users(author, reporter)
    return (await create_post(author, REPORTED_TEXT))["id"]


async def create_comment_target(author, reporter):
    await connect_users(author, reporter)
    return (await create_comment(author, await create_post(reporter), REPORTED_TEXT))["id"]


async def create_review_target(author, reporter):
    contract = await create_completed_contract(author, reporter)
    return (await create_review(author, contract, text=REPORTED_TEXT))["id"]


async def create_message_target(author, reporter):
    return (await send_message(author.runtime, author, reporter, REPORTED_TEXT)).id


# Each factory creates content by `author` that contains REPORTED_TEXT, and returns its id.
TARGET_FACTORIES = {
    "profile": create_profile_target,
    "organization": create_organization_target,
    "job": create_job_target,
    "community": create_community_target,
    "post": create_post_target,
    "comment": create_comment_target,
    "review": create_review_target,
    "message": create_message_target,
}


async def send_report(reporter, target_type, target_id, **overrides):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "scam"}
    return await reporter.post("/reports", json=body | overrides)


async def list_reports(staff, **parameters):
    return (await staff.get_json("/admin/reports", **parameters))["items"]


async def send_resolution(staff, report, action):
    return await staff.post(
        f"/admin/reports/{report['id']}/resolution", json={"action": action, "note": "Checked"}
    )


async def send_suspension(staff, user, *, suspended=True):
    return await staff.put(
        f"/admin/users/{user.id}/suspension", json={"suspended": suspended, "note": "Fraud"}
    )
