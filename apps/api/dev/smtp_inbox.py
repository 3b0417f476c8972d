import re
from email.message import Message

from aiosmtpd import handlers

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
