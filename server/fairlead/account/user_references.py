"""What export and deletion do with each column that references a user. A test fails for an unlisted one."""

from dataclasses import dataclass
from enum import Enum, auto
from typing import Any

from sqlalchemy import Column

from fairlead.core.database import Base


class Erasure(Enum):
    # The rows are deleted. Nothing depends on them, or it cascades.
    DELETE = auto()
    # A step of `erase_user` deletes or anonymizes the rows.
    CUSTOM = auto()
    # Another party or the audit trail needs the rows, which then reference an anonymous account.
    KEEP = auto()


@dataclass(frozen=True)
class ReferencePolicy:
    column_name: str
    erasure: Erasure
    # False when the rows would disclose what another user did in private, or another column selects them.
    is_exported: bool = True


USER_REFERENCE_POLICIES = [
    ReferencePolicy("application.crew_id", Erasure.DELETE),
    ReferencePolicy("audit_entry.staff_id", Erasure.KEEP, is_exported=False),
    ReferencePolicy("audit_entry.subject_id", Erasure.KEEP, is_exported=False),
    ReferencePolicy("auth_session.user_id", Erasure.CUSTOM),
    ReferencePolicy("availability_range.user_id", Erasure.DELETE),
    ReferencePolicy("block.blocked_id", Erasure.DELETE, is_exported=False),
    ReferencePolicy("block.blocker_id", Erasure.DELETE),
    ReferencePolicy("celebration.user_id", Erasure.CUSTOM),
    ReferencePolicy("comment.author_id", Erasure.DELETE),
    ReferencePolicy("community.creator_id", Erasure.KEEP),
    ReferencePolicy("connection.first_user_id", Erasure.DELETE),
    ReferencePolicy("connection.second_user_id", Erasure.DELETE),
    ReferencePolicy("contract.crew_id", Erasure.KEEP),
    ReferencePolicy("contract.employer_id", Erasure.KEEP),
    ReferencePolicy("contract.offer_author_id", Erasure.KEEP, is_exported=False),
    ReferencePolicy("conversation.first_user_id", Erasure.KEEP),
    ReferencePolicy("conversation.second_user_id", Erasure.KEEP),
    ReferencePolicy("credential.user_id", Erasure.CUSTOM),
    ReferencePolicy("daywork_invitation.crew_id", Erasure.DELETE),
    ReferencePolicy("dispute_statement.author_id", Erasure.CUSTOM),
    ReferencePolicy("follow.user_id", Erasure.DELETE),
    ReferencePolicy("job.employer_id", Erasure.CUSTOM),
    ReferencePolicy("job_alert.user_id", Erasure.DELETE),
    ReferencePolicy("membership.user_id", Erasure.CUSTOM),
    ReferencePolicy("message.sender_id", Erasure.CUSTOM),
    ReferencePolicy("notification.actor_id", Erasure.CUSTOM, is_exported=False),
    ReferencePolicy("notification.user_id", Erasure.CUSTOM),
    ReferencePolicy("offer.author_id", Erasure.KEEP, is_exported=False),
    ReferencePolicy("organization.owner_id", Erasure.CUSTOM),
    ReferencePolicy("organization_manager.user_id", Erasure.DELETE),
    ReferencePolicy("outgoing_transfer.failed_by_id", Erasure.KEEP, is_exported=False),
    ReferencePolicy("payout_account.user_id", Erasure.CUSTOM),
    ReferencePolicy("post.author_id", Erasure.DELETE),
    ReferencePolicy("post_like.user_id", Erasure.DELETE),
    ReferencePolicy("presence.user_id", Erasure.DELETE),
    ReferencePolicy("profile.user_id", Erasure.CUSTOM),
    ReferencePolicy("report.author_id", Erasure.CUSTOM, is_exported=False),
    ReferencePolicy("report.reporter_id", Erasure.CUSTOM),
    ReferencePolicy("review.author_id", Erasure.CUSTOM),
    ReferencePolicy("review.subject_id", Erasure.DELETE),
    ReferencePolicy("saved_job.user_id", Erasure.DELETE),
    ReferencePolicy("shortlist_entry.crew_id", Erasure.DELETE, is_exported=False),
    ReferencePolicy("shortlist_entry.owner_id", Erasure.DELETE),
    ReferencePolicy("shown_review_prompt.user_id", Erasure.DELETE),
    ReferencePolicy("site.owner_id", Erasure.CUSTOM),
    ReferencePolicy("site_operator.user_id", Erasure.CUSTOM),
    ReferencePolicy("stored_file.owner_id", Erasure.CUSTOM),
    ReferencePolicy("user_account.referred_by_id", Erasure.KEEP, is_exported=False),
    ReferencePolicy("user_badge.user_id", Erasure.CUSTOM),
    ReferencePolicy("visitor.user_id", Erasure.CUSTOM),
    ReferencePolicy("xp_event.user_id", Erasure.CUSTOM),
]


def get_column(column_name: str) -> Column[Any]:
    table_name, name = column_name.split(".")
    return Base.metadata.tables[table_name].c[name]
