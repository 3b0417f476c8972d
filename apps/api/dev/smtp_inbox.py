import re
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from crisper.settings import Settings
from dev.live_server import LOOPBACK_HOST, REQUEST_TIMEOUT_SECONDS, find_free_port

# Matches "token=x9-Qk_2".
LINK_TOKEN_PATTERN = re.compile(r"token=([\w-]+)")


class SmtpInbox(handlers.Message):
    """An aiosmtpd handler that keeps each message, oldest first."""

    def __init__(self) -> None:
        super().__init__()
        self.messages: list[Message] = []

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)


def extract_link_token(text: str) -> str:
    return str(LINK_TOKEN_PATTERN.findall(text)[0])


@contextmanager
def receive_mail(settings: Settings, inbox: SmtpInbox) -> Iterator[Settings]:
    """Run an SMTP server on loopback, and yield a copy of settings that sends mail to it."""
    port = find_free_port()
    controller = Controller(inbox, LOOPBACK_HOST, port, ready_timeout=REQUEST_TIMEOUT_SECONDS)
    mail_settings = {
        "public_url": "https://crisper.example.com",
        "mail_server": LOOPBACK_HOST,
        "mail_port": port,
        "mail_use_tls": False,
        "mail_use_ssl": False,
        "mail_username": None,
        "mail_default_sender": "hello@example.com",
    }
    controller.start()
    try:
        yield settings.model_copy(update=mail_settings)
    finally:
        controller.stop()
