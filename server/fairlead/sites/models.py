from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fairlead.core.database import Base, PrimaryKey, UserReference, build_trigram_index

SiteReference = Annotated[UUID, mapped_column(ForeignKey("site.id"))]


class Site(Base):
    __tablename__ = "site"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    organization_id: Mapped[UUID | None] = mapped_column(ForeignKey("organization.id"))
    name: Mapped[str]
    time_zone: Mapped[str]
    rules: Mapped[list[str]]
    roles: Mapped[list[str]]
    created_at: Mapped[datetime]


class SiteOperator(Base):
    """A user who may read and change a site. The owner has a row too."""

    __tablename__ = "site_operator"

    site_id: Mapped[SiteReference] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]


class VisitorDocument(Base):
    __tablename__ = "visitor_document"

    id: Mapped[PrimaryKey]
    visitor_id: Mapped[UUID] = mapped_column(ForeignKey("visitor.id"), index=True)
    type: Mapped[str]
    expiry: Mapped[date | None]
    # True for a copy of an approved credential, which operators cannot edit.
    verified: Mapped[bool]


class Visitor(Base):
    __tablename__ = "visitor"
    __table_args__ = (
        UniqueConstraint("user_id", "site_id"),
        Index(None, "site_id", "sort_name", "id"),
        Index(None, "site_id", "company"),
        Index(None, "site_id", "service"),
        build_trigram_index("search_text"),
    )

    id: Mapped[PrimaryKey]
    site_id: Mapped[SiteReference]
    # Set only from a contract, never from a matching phone number.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    name: Mapped[str]
    company: Mapped[str]
    service: Mapped[str]
    phone: Mapped[str]
    last_role: Mapped[str | None]
    sort_name: Mapped[str]
    search_text: Mapped[str]
    created_at: Mapped[datetime]
    archived_at: Mapped[datetime | None]

    documents: Mapped[list[VisitorDocument]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=VisitorDocument.id
    )


class CheckIn(Base):
    """One visit. The name, company and rules are copies, so later edits do not rewrite the log."""

    __tablename__ = "check_in"
    __table_args__ = (
        Index(
            "uq_check_in_open", "site_id", "visitor_id", unique=True, postgresql_where=text("out_at IS NULL")
        ),
        Index(None, "site_id", "in_at", "id"),
        CheckConstraint("rules_acknowledged OR cardinality(rules) = 0", name="rules_acknowledged"),
    )

    id: Mapped[PrimaryKey]
    site_id: Mapped[SiteReference]
    visitor_id: Mapped[UUID] = mapped_column(ForeignKey("visitor.id"))
    visitor_name: Mapped[str]
    company: Mapped[str]
    role: Mapped[str]
    rules: Mapped[list[str]]
    rules_acknowledged: Mapped[bool]
    in_at: Mapped[datetime]
    out_at: Mapped[datetime | None]
