from uuid import UUID

from sqlalchemy import ColumnElement

from fairlead.admin.users.schemas import AccountCredential, AccountDetail, AccountFilter, AccountSummary
from fairlead.admin.users.summaries import build_account_summary, load_account_summaries, select_accounts
from fairlead.auth.models import User
from fairlead.contracts.access import has_party
from fairlead.contracts.models import FUNDED_STATES, Contract, ContractState
from fairlead.core.database import count_rows
from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.text import match_search_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.service import list_own_credentials
from fairlead.jobs.models import Job, JobState
from fairlead.moderation.models import Report
from fairlead.profiles.models import Profile

CONDITION_BY_FILTER: dict[AccountFilter, ColumnElement[bool]] = {
    AccountFilter.ALL: User.deleted_at.is_(None),
    AccountFilter.VERIFIED: Profile.verified.is_(True),
    AccountFilter.SUSPENDED: User.suspended_at.is_not(None),
    AccountFilter.STAFF: User.is_staff.is_(True),
}


async def list_accounts(
    uow: UnitOfWork, *, query: str, status: AccountFilter, page: PageRequest
) -> Page[AccountSummary]:
    statement = select_accounts().where(CONDITION_BY_FILTER[status])
    matches = [
        match_search_text(Profile.search_text, query),
        User.email.contains(query.lower(), autoescape=True)
        | User.phone.contains(query.replace(" ", ""), autoescape=True),
    ]
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[User.id], any_of=matches if query else []
    )
    return Page(items=[build_account_summary(row) for row in rows], next_cursor=next_cursor)


async def list_account_credentials(uow: UnitOfWork, user_id: UUID) -> list[AccountCredential]:
    if await uow.session.get(Profile, user_id) is None:
        return []
    credentials = await list_own_credentials(uow, user_id=user_id)
    return [AccountCredential.model_validate(credential) for credential in credentials.items]


async def get_account_detail(uow: UnitOfWork, user_id: UUID) -> AccountDetail:
    accounts = await load_account_summaries(uow, [user_id])
    if not accounts:
        raise NotFoundError(f"user_id={user_id} does not exist")
    is_party = has_party(user_id)
    return AccountDetail(
        account=accounts[user_id],
        credentials=await list_account_credentials(uow, user_id),
        job_count=await count_rows(uow.session, Job.employer_id == user_id, Job.state != JobState.DRAFT),
        completed_contract_count=await count_rows(
            uow.session, is_party, Contract.state == ContractState.COMPLETED
        ),
        funded_contract_count=await count_rows(uow.session, is_party, Contract.state.in_(FUNDED_STATES)),
        report_count=await count_rows(uow.session, Report.author_id == user_id),
    )
