from dataclasses import dataclass, field
from enum import IntEnum
from queue import Queue
from uuid import UUID

MAX_PENDING_CHANGES = 500


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    NOT_A_MEMBER = 4403


@dataclass(frozen=True, eq=False)
class Subscriber:
    """One socket's outbox. The hub only enqueues, so a slow client delays no other client."""

    session_id: UUID
    household_id: UUID
    outbox: Queue[list[str] | CloseCode] = field(default_factory=Queue)

    @property
    def is_overloaded(self) -> bool:
        return self.outbox.qsize() >= MAX_PENDING_CHANGES
