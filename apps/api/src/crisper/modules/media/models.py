from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import Base

MEDIA_PATH = "/media"
# A photo is uploaded before its items are saved, which an offline phone can do much later.
UNUSED_MEDIA_RETENTION = timedelta(days=30)


class Media(Base):
    """A photo. It is stored in the database, so replicas and backups need no shared disk."""

    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    household_id: Mapped[UUID] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), index=True
    )
    jpeg_data: Mapped[bytes]
    created_at: Mapped[datetime]
