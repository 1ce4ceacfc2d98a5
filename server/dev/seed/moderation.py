from uuid import UUID

from sqlalchemy import select

from dev.seed.chat import seed_message
from dev.seed.context import SeedContext
from fairlead.admin.reports.resolution import resolve_report
from fairlead.admin.reports.schemas import ReportAction
from fairlead.chat.models import Message
from fairlead.moderation.blocks import block_user
from fairlead.moderation.models import Report, ReportReason, ReportTargetType
from fairlead.moderation.reports import create_report
from fairlead.moderation.schemas import ReportRequest

SCAM_MESSAGE = (
    "Congratulations, you are selected for a 90 m in Dubai at €7,000 a month. To hold the position, "
    "send the €450 visa and uniform deposit today. I will give you the account on WhatsApp."
)


async def seed_report(
    context: SeedContext, reporter_key: str, request: ReportRequest, *, hours_ago: int
) -> UUID:
    context.set_time_ago(hours=hours_ago)
    async with context.begin_unit_of_work() as uow:
        await create_report(uow, reporter_id=context.users[reporter_key], request=request)
        return (await uow.session.scalars(select(Report.id).filter_by(target_id=request.target_id))).one()


async def seed_advance_fee_scam(context: SeedContext) -> None:
    scammer_id = context.users["victor"]
    context.set_time_ago(hours=8)
    await seed_message(context, "victor", "ben", SCAM_MESSAGE)
    async with context.begin_unit_of_work() as uow:
        message_id = (await uow.session.scalars(select(Message.id).filter_by(sender_id=scammer_id))).one()
        for blocker_key in ("maya", "tom"):
            await block_user(uow, blocker_id=context.users[blocker_key], blocked_id=scammer_id)

    message_report = ReportRequest(
        target_type=ReportTargetType.MESSAGE,
        target_id=message_id,
        reason=ReportReason.SCAM,
        details="I never applied for this, and he won’t name the boat.",
    )
    profile_report = ReportRequest(
        target_type=ReportTargetType.PROFILE,
        target_id=scammer_id,
        reason=ReportReason.IMPERSONATION,
        details="He tells crew that he recruits for our agency. He has never worked here.",
    )
    await seed_report(context, "ben", message_report, hours_ago=7)
    await seed_report(context, "dana", profile_report, hours_ago=3)


async def seed_dismissed_report(context: SeedContext) -> None:
    request = ReportRequest(
        target_type=ReportTargetType.JOB,
        target_id=context.jobs["tender_driver"],
        reason=ReportReason.OTHER,
        details="The rate seems low for night work.",
    )
    report_id = await seed_report(context, "jonas", request, hours_ago=30)
    context.set_time_ago(hours=26)
    async with context.begin_unit_of_work() as uow:
        await resolve_report(
            uow,
            staff_id=context.users["rosa"],
            report_id=report_id,
            action=ReportAction.DISMISS,
            note="The rate is stated clearly and is usual for the role.",
        )


async def seed_moderation(context: SeedContext) -> None:
    await seed_dismissed_report(context)
    await seed_advance_fee_scam(context)
