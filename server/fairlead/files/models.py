from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from fairlead.core.database import Base, UserReference


class StoredFile(Base):
    __tablename__ = "stored_file"

    # Random (version 4), because it is also the file's name in the upload directory.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    # A private file is served only by its own feature's route, after that feature's authorization check.
    is_private: Mapped[bool]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime]
