from dataclasses import dataclass, field
from threading import Event
from typing import Unpack
from uuid import UUID

import click

from crisper.modules.notifications.senders import PushDeliveryError, PushOptions


@dataclass(frozen=True)
class PushMessage:
    user_id: UUID
    title: str
    body: str
    url: str
    group: str
    is_silent: bool


@dataclass(frozen=True)
class SendDelay:
    """A send sets `started`, then blocks until `released` is set."""

    started: Event = field(default_factory=Event)
    released: Event = field(default_factory=Event)


@dataclass
class FakePushSender:
    """Prints each message and keeps it in memory, oldest first."""

    messages: list[PushMessage] = field(default_factory=list)
    failing_user_ids: set[UUID] = field(default_factory=set)
    failing_titles: set[str] = field(default_factory=set)
    delays_by_user_id: dict[UUID, SendDelay] = field(default_factory=dict)

    def send(self, user_id: UUID, title: str, body: str, **options: Unpack[PushOptions]) -> None:
        if delay := self.delays_by_user_id.get(user_id):
            delay.started.set()
            delay.released.wait()
        if user_id in self.failing_user_ids or title in self.failing_titles:
            raise PushDeliveryError(f"Sending title={title!r} to user_id={user_id} is set to fail")
        self.messages.append(PushMessage(user_id, title, body, **options))
        click.echo(f"Push to {user_id}: {title}\n{body}\n")
