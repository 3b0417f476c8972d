import socket
from unittest.mock import ANY

import pytest

from crisper.modules.notifications.gorush import create_sender
from crisper.modules.notifications.models import NotificationLog, PushToken
from crisper.modules.notifications.reminders import send_due_reminders
from tests.factories import load_rows
from tests.notifications.helpers import REQUEST_TIME, register_device

DIGEST_FIELDS = {"notif_id": ANY, "title": "0 expiring soon, 1 expired", "message": "Spinach"}

pytestmark = pytest.mark.time_machine(REQUEST_TIME)


@pytest.fixture
def send_digest(app, gorush, expired_item):
    return lambda: send_due_reminders(app, create_sender(), REQUEST_TIME.replace(hour=8))


def is_digest_logged():
    return bool(load_rows(NotificationLog))


def test_ios_push_has_the_apns_fields(gorush, send_digest):
    send_digest()

    assert gorush.notifications == [
        {
            **DIGEST_FIELDS,
            "platform": 1,
            "tokens": ["owner-phone"],
            "topic": "app.crisper.mobile",
            "thread-id": "reminders-2027-01-10",
            "sound": "default",
            "data": {"body": {"url": "/expiring"}},
        }
    ]


def test_android_push_has_the_fcm_fields(owner_client, gorush, send_digest):
    register_device(owner_client, "android-phone", "android")

    send_digest()

    assert gorush.notifications == [
        {
            **DIGEST_FIELDS,
            "platform": 2,
            "tokens": ["android-phone"],
            "priority": "high",
            "android": {"priority": "high", "notification": {"channel_id": "expiry"}},
            "data": {"channelId": "expiry", "body": {"url": "/expiring"}},
        }
    ]


def test_silent_ios_push_has_no_sound(add_item, gorush, send_digest):
    add_item("Milk", "2027-01-10")

    send_digest()

    assert [push.get("sound") for push in gorush.notifications] == ["default", None]


def test_silent_android_push_uses_the_silent_channel(owner_client, add_item, gorush, send_digest):
    register_device(owner_client, "android-phone", "android")
    add_item("Milk", "2027-01-10")

    send_digest()

    assert gorush.notifications[1]["android"]["notification"] == {"channel_id": "expiry-silent"}


def test_failed_delivery_is_a_failure_despite_status_200(gorush, send_digest):
    gorush.errors_by_token["owner-phone"] = "ServiceUnavailable"

    send_digest()

    assert not is_digest_logged()


def test_providers_error_is_reported_to_the_operator(gorush, send_digest, caplog):
    gorush.errors_by_token["owner-phone"] = "DeviceTokenNotForTopic"

    send_digest()

    assert "DeviceTokenNotForTopic" in caplog.text


def test_one_accepting_device_is_a_success(owner, create_client, gorush, send_digest):
    register_device(create_client(owner), "owner-tablet", "android")
    gorush.errors_by_token["owner-phone"] = "ServiceUnavailable"

    send_digest()

    assert is_digest_logged()


def test_disabled_platform_is_a_failure(gorush, send_digest):
    gorush.disabled_platforms.add("ios")

    send_digest()

    assert not is_digest_logged()


def test_refused_request_is_a_failure(send_digest, monkeypatch):
    monkeypatch.delenv("GORUSH_TOKEN")

    send_digest()

    assert not is_digest_logged()


def test_unanswered_request_is_a_failure(send_digest, monkeypatch):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        monkeypatch.setenv("GORUSH_URL", f"http://127.0.0.1:{listener.getsockname()[1]}")
        monkeypatch.setenv("GORUSH_TIMEOUT_SECONDS", "0.01")

        send_digest()

    assert not is_digest_logged()


@pytest.mark.parametrize(
    ("error", "expected_token_count"),
    [
        ("Unregistered", 0),
        ("ExpiredToken", 0),
        ("Requested entity was not found.", 0),
        ("BadDeviceToken", 1),
        ("DeviceTokenNotForTopic", 1),
        ("max capacity reached", 1),
    ],
)
def test_only_a_permanent_error_deletes_the_token(gorush, send_digest, error, expected_token_count):
    gorush.errors_by_token["owner-phone"] = error

    send_digest()

    assert len(load_rows(PushToken)) == expected_token_count


def test_permanent_error_keeps_the_users_other_token(owner, create_client, gorush, send_digest):
    register_device(create_client(owner), "owner-tablet")
    gorush.errors_by_token["owner-phone"] = "Unregistered"

    send_digest()

    assert [row.token for row in load_rows(PushToken)] == ["owner-tablet"]


def test_missing_url_is_reported_by_name(monkeypatch):
    monkeypatch.delenv("GORUSH_URL", raising=False)

    with pytest.raises(SystemExit, match="GORUSH_URL"):
        create_sender()
