from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, event, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.catalog.tag_masks import TagMask, build_tag_mask
from fairlead.core.database import Base, UserReference, build_trigram_index

MANY_ROLES_COUNT = 3
FILTER_COLUMNS = [
    "verified",
    "online",
    "experience_years",
    "tag_mask",
    "roles",
    "search_licenses",
    "search_text",
]


def build_search_order_index(name: str, included_columns: list[str], predicate: str = "NOT hidden") -> Index:
    """Return an index that holds each location's profiles in search order."""
    return Index(
        name,
        "search_location_id",
        text("level DESC"),
        text("rating_tenths DESC"),
        "user_id",
        postgresql_include=included_columns,
        postgresql_where=text(predicate),
    )


class Profile(Base):
    __tablename__ = "profile"
    __table_args__ = (
        build_search_order_index("ix_profile_search_order", FILTER_COLUMNS),
        build_search_order_index(
            "ix_profile_search_order_many_roles",
            FILTER_COLUMNS,
            f"NOT hidden AND cardinality(roles) >= {MANY_ROLES_COUNT}",
        ),
        # A third of the size, for a search that only counts tags.
        build_search_order_index("ix_profile_search_order_tag_mask", ["tag_mask"]),
        Index("ix_profile_search_tags", "roles", "search_licenses", postgresql_using="gin"),
        build_trigram_index("search_text"),
    )

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    name: Mapped[str]
    headline: Mapped[str] = mapped_column(default="")
    bio: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_file.id"), index=True)
    roles: Mapped[list[str]]
    license_tags: Mapped[list[str]] = mapped_column(default=list)
    experience_years: Mapped[int | None]
    # Self-declared; each entry is an EarlierVessel.
    earlier_vessels: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list, server_default="[]")
    time_zone: Mapped[str]
    home_location_id: Mapped[int] = mapped_column(ForeignKey("location.id"))
    current_location_id: Mapped[int | None] = mapped_column(ForeignKey("location.id"))
    # The user's toggle. Being online also needs a recent Presence.last_seen_at.
    online: Mapped[bool] = mapped_column(default=True)
    hidden: Mapped[bool] = mapped_column(default=False)
    verified: Mapped[bool] = mapped_column(default=False)

    xp: Mapped[int] = mapped_column(default=0)
    level: Mapped[int] = mapped_column(default=1)
    streak_days: Mapped[int] = mapped_column(default=0)
    last_active_date: Mapped[date | None]
    # The average rating multiplied by 10; 0 without reviews.
    rating_tenths: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)

    search_location_id: Mapped[int] = mapped_column(
        Computed("coalesce(current_location_id, home_location_id)", persisted=True)
    )
    # Self-declared and verified licenses, and every lower license that they satisfy.
    search_licenses: Mapped[list[str]] = mapped_column(default=list)
    # Derived from the roles and licenses by `set_tag_mask`, which a bulk statement bypasses.
    tag_mask: Mapped[TagMask] = mapped_column(deferred=True)
    search_text: Mapped[str]

    @property
    def rating_avg(self) -> float | None:
        return self.rating_tenths / 10 if self.rating_count else None

    @property
    def missing_fields(self) -> list[str]:
        """The API names of the fields that a complete profile has and this one lacks."""
        is_set_by_field = {
            "photoUrl": self.photo_id is not None,
            "headline": bool(self.headline),
            "roles": bool(self.roles),
            "experienceYears": self.experience_years is not None,
            "bio": bool(self.bio),
        }
        return [field for field, is_set in is_set_by_field.items() if not is_set]

    def count_streak_days(self, today: date) -> int:
        """Return the stored streak, or 0 once a whole day has passed without the app being opened."""
        is_unbroken = self.last_active_date is not None and (today - self.last_active_date).days <= 1
        return self.streak_days if is_unbroken else 0


@event.listens_for(Profile, "before_insert")
@event.listens_for(Profile, "before_update")
def set_tag_mask(mapper: Any, connection: Any, profile: Profile) -> None:
    profile.tag_mask = build_tag_mask(profile.roles, profile.search_licenses or [])


class Presence(Base):
    """Separate from Profile and unindexed, so that a heartbeat rewrites one small row."""

    __tablename__ = "presence"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    last_seen_at: Mapped[datetime]


class AvailabilityRange(Base):
    __tablename__ = "availability_range"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="date_order"),
        Index(None, "end_date", "start_date", "user_id"),
    )

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    start_date: Mapped[date] = mapped_column(primary_key=True)
    # Inclusive. A user's overlapping or adjacent ranges are merged when they are saved.
    end_date: Mapped[date]
