from dataclasses import dataclass, field

import click

from crisper.mail import MailMessage


@dataclass
class FakeMailer:
    """Prints each message and keeps it in memory, newest first."""

    messages: list[MailMessage] = field(default_factory=list)

    def send(self, message: MailMessage) -> None:
        self.messages.insert(0, message)
        click.echo(f"To: {message.recipient}\nSubject: {message.subject}\n\n{message.text}\n")
