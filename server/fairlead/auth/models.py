from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference, build_trigram_index


class Mode(StrEnum):
    CREW = "crew"
    EMPLOYER = "employer"


class User(Base):
    __tablename__ = "user_account"
    __table_args__ = (
        Index(
            "ix_user_account_inactive",
            "id",
            postgresql_where=text("suspended_at IS NOT NULL OR deleted_at IS NOT NULL"),
        ),
        Index("ix_user_account_suspended", "id", postgresql_where=text("suspended_at IS NOT NULL")),
        Index("ix_user_account_staff", "id", postgresql_where=text("is_staff IS TRUE")),
        build_trigram_index("email"),
        build_trigram_index("phone"),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    mode: Mapped[Mode] = mapped_column(default=Mode.CREW)
    is_staff: Mapped[bool] = mapped_column(default=False)
    # Shown in the admin app, because staff need no profile.
    staff_name: Mapped[str | None]
    email_notices: Mapped[bool] = mapped_column(default=True)
    referral_code: Mapped[str | None] = mapped_column(unique=True)
    referred_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"), index=True)
    created_at: Mapped[datetime]
    # Set at onboarding, in the transaction that creates the profile.
    terms_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class AuthSession(Base):
    __tablename__ = "auth_session"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    device_name: Mapped[str]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class SessionSocket(Base):
    """An open socket, recorded so that any process can disconnect it when its session is revoked."""

    __tablename__ = "session_socket"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("auth_session.id", ondelete="CASCADE"), index=True)


class SignInCode(Base):
    __tablename__ = "sign_in_code"

    recipient: Mapped[str] = mapped_column(primary_key=True)
    # Whether the code was requested by a device that has signed in to the recipient's account.
    is_known_device: Mapped[bool] = mapped_column(server_default="false")
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
