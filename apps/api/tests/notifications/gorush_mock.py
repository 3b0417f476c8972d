"""A local HTTP server that answers as gorush does with core.sync enabled."""

from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Thread

from flask import Flask, request
from werkzeug.serving import make_server

BEARER_TOKEN = "gorush-token"
PLATFORM_NAMES = {1: "ios", 2: "android"}
MAX_NOTIFICATION_COUNT = 100


@dataclass
class GorushMock:
    url: str = ""
    notifications: list = field(default_factory=list)
    errors_by_token: dict = field(default_factory=dict)
    disabled_platforms: set = field(default_factory=set)

    def handle_push(self):
        if request.headers.get("Authorization") != f"Bearer {BEARER_TOKEN}":
            return {"code": 401, "message": "Unauthorized"}, 401
        notifications = request.json["notifications"]
        if not 0 < len(notifications) <= MAX_NOTIFICATION_COUNT:
            return {"code": 400, "message": "Invalid number of notifications"}, 400
        self.notifications.extend(notifications)
        targets = [
            (notification, token)
            for notification in notifications
            for token in notification["tokens"]
            if PLATFORM_NAMES[notification["platform"]] not in self.disabled_platforms
        ]
        logs = [
            build_failure_log(notification, self.errors_by_token[token])
            for notification, token in targets
            if token in self.errors_by_token
        ]
        return {"success": "ok", "counts": len(targets), "logs": logs}


def build_failure_log(notification, error):
    return {
        "notif_id": notification["notif_id"],
        "type": "failed-push",
        "platform": PLATFORM_NAMES[notification["platform"]],
        "token": "**********",
        "message": notification["message"],
        "error": error,
    }


@contextmanager
def run_gorush_mock():
    mock = GorushMock()
    app = Flask(__name__)
    app.post("/api/push")(mock.handle_push)
    server = make_server("127.0.0.1", 0, app)
    mock.url = f"http://127.0.0.1:{server.port}"
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    try:
        yield mock
    finally:
        server.shutdown()
