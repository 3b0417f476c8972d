"""The production application with development stand-ins handed in."""

from dataclasses import asdict

from flask import Flask, request
from flask_cors import CORS

from crisper.app import create_app
from crisper.modules.items.schemas import NEXT_CURSOR_HEADER
from crisper.modules.notifications.scheduler import start_scheduler
from crisper.modules.sessions.guard import allow_anonymous
from crisper.modules.sync.schemas import REVISION_HEADER
from crisper.settings import load_settings
from dev.fake_mailer import FakeMailer
from dev.fake_push_sender import FakePushSender

EXPOSED_HEADERS = [
    "Content-Disposition",
    "ETag",
    "Retry-After",
    NEXT_CURSOR_HEADER,
    REVISION_HEADER,
]


def create_development_app() -> Flask:
    mailer = FakeMailer()
    push_sender = FakePushSender()
    app = create_app(load_settings(), push_sender=push_sender, mailer=mailer)
    start_scheduler(app, push_sender)
    CORS(app, expose_headers=EXPOSED_HEADERS, max_age=600)

    @app.get("/dev/mail")
    @allow_anonymous
    def list_mail() -> list[dict[str, str]]:
        recipient = request.args.get("recipient", "").lower()
        return [asdict(mail) for mail in mailer.messages if recipient in ("", mail.recipient)]

    @app.get("/dev/pushes")
    @allow_anonymous
    def list_pushes() -> list[dict[str, object]]:
        user_id = request.args.get("user_id", "")
        return [asdict(push) for push in push_sender.messages if user_id in ("", str(push.user_id))]

    return app
