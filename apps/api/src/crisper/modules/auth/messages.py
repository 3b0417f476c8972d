from flask import render_template

from crisper.mail import MailMessage
from crisper.modules.auth.email_links import LINK_LIFETIME_MINUTES
from crisper.modules.auth.schemas import EmailLinkRequest


def compose_link_message(
    details: EmailLinkRequest, token: str | None, public_url: str
) -> MailMessage:
    """With token=None, explain that the address has no account.

    Mailing every address keeps the response's timing and errors the same for unknown ones.
    """
    if token is None:
        text = render_template("auth/no_account.txt")
        return MailMessage(details.email, "Signing in to Crisper", text)
    text = render_template(
        "auth/email_link.txt",
        link_url=f"{public_url}/auth/email-link?token={token}",
        reset_password=details.reset_password,
        lifetime_minutes=LINK_LIFETIME_MINUTES,
    )
    subject = "Choose a new Crisper password" if details.reset_password else "Your link to Crisper"
    return MailMessage(details.email, subject, text)
