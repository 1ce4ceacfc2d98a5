from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from fairlead.catalog.schemas import LicenseCode
from fairlead.core.schemas import ApiModel, CalendarDate, RequiredLongText
from fairlead.credentials.models import CredentialState


class CredentialInput(ApiModel):
    type: LicenseCode
    expiry: CalendarDate | None = None
    # The credential that this upload renews or corrects.
    replaces_id: UUID | None = None


class OwnCredential(ApiModel):
    id: UUID
    type: str
    expiry: date | None
    # Days from the holder's current date to `expiry`.
    days_left: int | None
    expires_soon: bool
    state: CredentialState
    reviewer_note: str | None
    submitted_at: datetime
    reviewed_at: datetime | None
    replaces_id: UUID | None
    pinned: bool
    pinnable: bool
    file_url: str
    content_type: str


class CredentialApproval(ApiModel):
    """`type` and `expiry` are what the verifier read on the document; they replace the holder's values."""

    version: int
    type: LicenseCode
    expiry: CalendarDate | None


class CredentialRejection(ApiModel):
    version: int
    note: RequiredLongText


class RequirementState(StrEnum):
    VERIFIED = "verified"
    PENDING = "pending"
    EXPIRES_BEFORE_END = "expires_before_end"
    SELF_DECLARED = "self_declared"
    MISSING = "missing"


class LicenseRequirement(ApiModel):
    code: str
    state: RequirementState
    # The license that satisfies the requirement: `code` itself or a higher one.
    held_code: str | None = None
    # Set only for an approved credential.
    expiry: date | None = None


class ExperienceRequirement(ApiModel):
    required_years: int
    actual_years: int | None
    met: bool


class Checklist(ApiModel):
    """How one person matches one job. Only a verified license counts as met."""

    licenses: list[LicenseRequirement]
    # Null when the job needs no experience.
    experience: ExperienceRequirement | None
    has_date_conflict: bool
    met_count: int
    total_count: int
    # Orders the people for one job; higher is better.
    score: int
