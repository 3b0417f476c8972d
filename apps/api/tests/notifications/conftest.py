from datetime import datetime

import pytest

from crisper.modules.notifications.reminders import send_due_reminders
from dev.fake_push_sender import FakePushSender
from tests.helpers import build_item_payload
from tests.notifications.gorush_mock import BEARER_TOKEN, run_gorush_mock
from tests.notifications.helpers import register_device


@pytest.fixture
def sender():
    return FakePushSender()


@pytest.fixture
def owner_client(owner_client):
    """The owner, in London with reminders at 08:00, on a phone that has a push token."""
    register_device(owner_client, "owner-phone")
    return owner_client


@pytest.fixture
def add_item(owner_client, household):
    """Return a function that adds a dairy item (3 reminder days) through the API."""

    def add_item_with(name, expiry_date, **fields):
        payload = build_item_payload(household, name=name, expiry_date=expiry_date, **fields)
        return owner_client.post("/items", json=payload).json

    return add_item_with


@pytest.fixture
def expired_item(add_item):
    """Causes a digest on every day, and no alert."""
    return add_item("Spinach", "2020-01-01")


@pytest.fixture
def run_at(app, sender):
    """Return a function that runs at each ISO timestamp and returns the messages that it sent."""

    def run_at_timestamps(*timestamps):
        previous_count = len(sender.messages)
        for timestamp in timestamps:
            send_due_reminders(app, sender, datetime.fromisoformat(timestamp))
        return sender.messages[previous_count:]

    return run_at_timestamps


@pytest.fixture
def gorush(monkeypatch):
    """A mock gateway that the GORUSH_ environment variables point to."""
    with run_gorush_mock() as mock:
        monkeypatch.setenv("GORUSH_URL", mock.url)
        monkeypatch.setenv("GORUSH_TOKEN", BEARER_TOKEN)
        monkeypatch.setenv("no_proxy", "127.0.0.1")
        yield mock
