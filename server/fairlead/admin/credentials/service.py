from uuid import UUID

from sqlalchemy import select

from fairlead.admin.credentials.schemas import CredentialQueueItem
from fairlead.admin.users.schemas import AccountSummary
from fairlead.admin.users.summaries import load_account_summaries
from fairlead.catalog.entries import LICENSES
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.text import match_search_text, normalize_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.models import Credential, CredentialState
from fairlead.files.models import StoredFile
from fairlead.profiles.models import Profile


def find_license_codes(query: str) -> list[str]:
    search_text = normalize_text(query)
    return [
        code
        for code, entry in LICENSES.items()
        if search_text in normalize_text(entry.label, *entry.synonyms)
    ]


def build_queue_item(
    credential: Credential, stored_file: StoredFile, holders: dict[UUID, AccountSummary]
) -> CredentialQueueItem:
    return CredentialQueueItem(
        id=credential.id,
        version=credential.version,
        holder=holders[credential.user_id],
        type=credential.type,
        expiry=credential.expiry,
        state=credential.state,
        reviewer_note=credential.reviewer_note,
        content_type=stored_file.content_type,
        size_bytes=stored_file.size_bytes,
        submitted_at=credential.submitted_at,
        reviewed_at=credential.reviewed_at,
    )


async def list_credential_queue(
    uow: UnitOfWork, *, state: CredentialState, group: str, query: str, newest_first: bool, page: PageRequest
) -> Page[CredentialQueueItem]:
    """`group` is a catalog license group; `query` matches the holder's name or the credential's type."""
    statement = (
        select(Credential, StoredFile).join_from(Credential, StoredFile).where(Credential.state == state)
    )
    if group:
        group_codes = [code for code, entry in LICENSES.items() if entry.group == group]
        statement = statement.where(Credential.type.in_(group_codes))
    matches = []
    if query:
        statement = statement.join(Profile, Profile.user_id == Credential.user_id)
        matches = [
            match_search_text(Profile.search_text, query),
            Credential.type.in_(find_license_codes(query)),
        ]
    sort_keys = [Credential.submitted_at, Credential.id]
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=sort_keys, descending=newest_first, any_of=matches
    )
    holders = await load_account_summaries(uow, (row.Credential.user_id for row in rows))
    items = [build_queue_item(row.Credential, row.StoredFile, holders) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
