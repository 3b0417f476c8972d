import pkgutil
from typing import Protocol, TypedDict, Unpack, runtime_checkable
from uuid import UUID

import click


class PushOptions(TypedDict):
    # The path in the app that a tap opens, such as "/expiring".
    url: str
    # Notifications with the same group stack together on the phone.
    group: str
    is_silent: bool


class PushDeliveryError(Exception):
    """None of the user's devices accepted a notification."""


@runtime_checkable
class PushSender(Protocol):
    def send(self, user_id: UUID, title: str, body: str, **options: Unpack[PushOptions]) -> None:
        """Deliver a notification to the devices of user_id, and raise if none accepted it.

        Several threads call this at once. Each has an application context whose db.session is in
        the scheduler's transaction, so an implementation must not commit or roll it back.
        """


def load_push_sender(import_path: str | None) -> PushSender:
    """Call the factory that import_path names as module:name, or explain why that fails."""
    if import_path is None:
        raise click.ClickException(
            "PUSH_SENDER is not set. Set it to the module:name of a callable that returns a"
            " PushSender, such as crisper.modules.notifications.gorush:create_sender"
        )
    try:
        create_sender = pkgutil.resolve_name(import_path)
    except (ImportError, AttributeError, ValueError) as error:
        message = f"PUSH_SENDER={import_path} cannot be imported: {error}"
        raise click.ClickException(message) from error
    sender = create_sender() if callable(create_sender) else None
    if not isinstance(sender, PushSender):
        message = f"PUSH_SENDER={import_path} must be a callable that returns a PushSender"
        raise click.ClickException(message)
    return sender
