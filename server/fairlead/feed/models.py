from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, PrimaryKey, UserReference


class Post(Base):
    __tablename__ = "post"

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserReference]
    text: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_file.id"), index=True)
    created_at: Mapped[datetime]


class Comment(Base):
    __tablename__ = "comment"

    id: Mapped[PrimaryKey]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("post.id", ondelete="CASCADE"), index=True)
    author_id: Mapped[UserReference] = mapped_column(index=True)
    text: Mapped[str]
    created_at: Mapped[datetime]
