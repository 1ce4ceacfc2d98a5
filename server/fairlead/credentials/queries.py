"""Reads of credentials for other features, and the rule for who may know of which type."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from fairlead.applications.models import Application, ApplicationState
from fairlead.catalog.entries import ID_CODES, VISA_CODES
from fairlead.core.clock import get_local_date
from fairlead.core.database import is_among
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.models import Credential
from fairlead.jobs.models import Job
from fairlead.profiles.models import Profile

PRIVATE_CODES = ID_CODES | VISA_CODES


async def list_user_credentials(uow: UnitOfWork, user_id: UUID) -> list[Credential]:
    """Return every credential of `user_id`, newest first."""
    statement = select(Credential).where(Credential.user_id == user_id)
    return list(
        await uow.session.scalars(statement.order_by(Credential.submitted_at.desc(), Credential.id.desc()))
    )


async def list_verified_credentials(uow: UnitOfWork, profile: Profile) -> list[Credential]:
    """Return the approved credentials that are unexpired in the holder's time zone."""
    credentials = await list_user_credentials(uow, profile.user_id)
    today = get_local_date(uow.now, profile.time_zone)
    return [credential for credential in credentials if credential.is_verified_on(today)]


async def load_hidden_codes(
    uow: UnitOfWork, *, viewer_id: UUID, user_ids: Collection[UUID]
) -> dict[UUID, frozenset[str]]:
    """Return, per user, the credential types that are withheld from `viewer_id`.

    IDs are withheld from everyone else. Visas are shown to the employers whose jobs the user applied to.
    """
    applicant_ids = set(
        await uow.session.scalars(
            select(Application.crew_id)
            .join(Job, Job.id == Application.job_id)
            .where(
                Job.employer_id == viewer_id,
                is_among(Application.crew_id, user_ids),
                Application.state != ApplicationState.WITHDRAWN,
            )
        )
    )
    hidden_codes = {user_id: ID_CODES if user_id in applicant_ids else PRIVATE_CODES for user_id in user_ids}
    return {**hidden_codes, viewer_id: frozenset()}
