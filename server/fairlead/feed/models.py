from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, column
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


class Post(Base):
    __tablename__ = "post"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        Index(None, "author_id", "created_at", "id", postgresql_where=column("community_id").is_(None)),
        Index(None, "community_id", "created_at", "id", postgresql_where=column("community_id").is_not(None)),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserReference]
    # The idempotency key of the request that created the post.
    client_id: Mapped[UUID | None]
    # Null for a post to the author's connections.
    community_id: Mapped[UUID | None] = mapped_column(ForeignKey("community.id"))
    text: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_file.id"), index=True)
    created_at: Mapped[datetime]


class PostLike(Base):
    __tablename__ = "post_like"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("post.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)


class Comment(Base):
    __tablename__ = "comment"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("post.id", ondelete="CASCADE"))
    author_id: Mapped[UserReference] = mapped_column(index=True)
    text: Mapped[str]
    created_at: Mapped[datetime]
