"""Crew with a funded contract for the site's organization."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, exists, or_, select

from fairlead.catalog.entries import ID_CODES, LICENSES, VISA_CODES
from fairlead.contracts.models import Contract, ContractState
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.models import Credential, CredentialState
from fairlead.organizations.models import Organization, OrganizationManager
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import load_user_summaries
from fairlead.sites.errors import VisitorNotExpectedError
from fairlead.sites.models import CheckIn, Site, Visitor, VisitorDocument
from fairlead.sites.schemas import ExpectedVisitor, VisitorDetail
from fairlead.sites.service import get_site_date
from fairlead.sites.visitors import save_visitor

ID_DOCUMENT_TYPE = "ID"
CREW_ROLE = "Crew"


def select_expected_contracts(uow: UnitOfWork, site: Site) -> Select[Contract]:
    """Select nothing once the site's owner no longer manages its organization."""
    managed_organization_id = select(OrganizationManager.organization_id).where(
        OrganizationManager.organization_id == site.organization_id,
        OrganizationManager.user_id == site.owner_id,
    )
    return select(Contract).where(
        Contract.organization_id.in_(managed_organization_id),
        Contract.state.in_([ContractState.FUNDED, ContractState.IN_PROGRESS]),
        Contract.end_date >= get_site_date(uow, site),
    )


async def load_verified_documents(
    uow: UnitOfWork, site: Site, user_ids: Collection[UUID]
) -> dict[UUID, dict[str, VisitorDocument]]:
    """Return unsaved documents by user and type. Visas, and an ID's type and expiry, stay private."""
    credentials = await uow.session.scalars(
        select(Credential)
        .where(
            Credential.user_id.in_(user_ids),
            Credential.state == CredentialState.APPROVED,
            Credential.type.not_in(VISA_CODES),
            or_(Credential.expiry.is_(None), Credential.expiry >= get_site_date(uow, site)),
        )
        # Of two credentials of one type, the one that expires later overwrites the other.
        .order_by(Credential.type, Credential.expiry)
    )
    documents: dict[UUID, dict[str, VisitorDocument]] = defaultdict(dict)
    for credential in credentials:
        is_id = credential.type in ID_CODES
        document_type = ID_DOCUMENT_TYPE if is_id else LICENSES[credential.type].label
        documents[credential.user_id][document_type] = VisitorDocument(
            type=document_type, expiry=None if is_id else credential.expiry, verified=True
        )
    return documents


async def list_expected_visitors(uow: UnitOfWork, site: Site, *, page: PageRequest) -> Page[ExpectedVisitor]:
    is_on_site = exists().where(
        CheckIn.site_id == site.id,
        CheckIn.out_at.is_(None),
        CheckIn.visitor_id == Visitor.id,
        Visitor.user_id == Contract.crew_id,
    )
    statement = select_expected_contracts(uow, site).add_columns(is_on_site.label("on_site"))
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Contract.start_date, Contract.id], descending=False
    )
    users = await load_user_summaries(uow, [row.Contract.crew_id for row in rows])
    documents = await load_verified_documents(uow, site, list(users))
    expected_visitors = [
        ExpectedVisitor(
            contract_id=contract.id,
            user=users[contract.crew_id],
            title=contract.title,
            start_date=contract.start_date,
            end_date=contract.end_date,
            expected_today=contract.start_date <= get_site_date(uow, site),
            on_site=on_site,
            document_types=list(documents[contract.crew_id]),
        )
        for contract, on_site, *_ in rows
    ]
    return Page(items=expected_visitors, next_cursor=next_cursor)


async def build_crew_visitor(uow: UnitOfWork, site: Site, contract: Contract) -> Visitor:
    profile = await uow.session.get_one(Profile, contract.crew_id)
    organization = await uow.session.get_one(Organization, site.organization_id)
    return Visitor(
        site_id=site.id,
        user_id=contract.crew_id,
        name=profile.name,
        company=organization.name,
        service=contract.title,
        phone="",
        last_role=CREW_ROLE if CREW_ROLE in site.roles else None,
        created_at=uow.now,
    )


async def register_expected_visitor(uow: UnitOfWork, site: Site, *, contract_id: UUID) -> VisitorDetail:
    """Create or restore the crew member's directory entry, with their current verified credentials."""
    contract = await uow.session.scalar(
        select_expected_contracts(uow, site).where(Contract.id == contract_id)
    )
    if contract is None or contract.start_date > get_site_date(uow, site):
        raise VisitorNotExpectedError(f"contract_id={contract_id} is not expected today at site_id={site.id}")

    # The lock makes concurrent requests share one visitor.
    await uow.session.refresh(site, with_for_update={"key_share": True})
    visitor = await uow.session.scalar(
        select(Visitor)
        .where(Visitor.site_id == site.id, Visitor.user_id == contract.crew_id)
        .with_for_update()
    )
    if visitor is None:
        visitor = await build_crew_visitor(uow, site, contract)
    verified_documents = await load_verified_documents(uow, site, [contract.crew_id])
    visitor.archived_at = None
    visitor.documents = [
        *verified_documents[contract.crew_id].values(),
        *(document for document in visitor.documents if not document.verified),
    ]
    return await save_visitor(uow, site, visitor)
