from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crisper.database import Base

SESSION_IDLE_TIMEOUT = timedelta(days=90)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    is_from_email_link: Mapped[bool]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
