"""A PushSender for a self-hosted gorush gateway that runs with core.sync enabled."""

from dataclasses import dataclass
from typing import Unpack
from uuid import UUID

import httpx
from pydantic import BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings

from crisper.modules.notifications.models import PushPlatform, PushToken
from crisper.modules.notifications.senders import PushDeliveryError, PushOptions
from crisper.modules.notifications.service import delete_push_tokens, list_push_tokens
from crisper.settings import BaseUrl, Settings, read_environment

PLATFORM_CODES = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
# gorush refuses a request with more notifications than its default core.max_notification.
MAX_DEVICE_COUNT = 100
# The app creates both channels. On Android the channel decides whether there is a sound.
ANDROID_CHANNEL_ID = "expiry"
ANDROID_SILENT_CHANNEL_ID = "expiry-silent"
# BadDeviceToken is absent: a wrong APNs environment causes it for every valid token too.
PERMANENT_ERRORS = {
    "ExpiredToken",
    "NotRegistered",
    "Requested entity was not found.",
    "Unregistered",
}


class GorushSettings(BaseSettings):
    model_config = Settings.model_config

    gorush_url: BaseUrl
    gorush_token: SecretStr | None = None
    gorush_ios_topic: str = "app.crisper.mobile"
    gorush_timeout_seconds: float = Field(default=30, gt=0)


class FailedPush(BaseModel):
    notif_id: UUID
    error: str


class PushResult(BaseModel):
    # The number of targets, without those of a platform that is disabled in gorush.
    counts: int
    logs: list[FailedPush]


@dataclass(frozen=True)
class GorushSender:
    client: httpx.Client
    ios_topic: str

    def send(self, user_id: UUID, title: str, body: str, **options: Unpack[PushOptions]) -> None:
        notifications = [
            {"title": title, "message": body, **self.build_device_fields(push_token, options)}
            for push_token in list_push_tokens(user_id)[:MAX_DEVICE_COUNT]
        ]
        if not notifications:
            raise PushDeliveryError(f"user_id={user_id} has no push token")
        result = self.post_notifications(notifications)
        if invalid_ids := [log.notif_id for log in result.logs if log.error in PERMANENT_ERRORS]:
            delete_push_tokens(invalid_ids)
        # The status is 200 even when every delivery failed.
        if result.counts <= len({log.notif_id for log in result.logs}):
            errors = [log.error for log in result.logs] or ["the platform is disabled in gorush"]
            raise PushDeliveryError(f"No device accepted the notification: {'; '.join(errors)}")

    def post_notifications(self, notifications: list[dict[str, object]]) -> PushResult:
        try:
            response = self.client.post("/api/push", json={"notifications": notifications})
            return PushResult.model_validate_json(response.raise_for_status().content)
        except httpx.HTTPError as error:
            raise PushDeliveryError(f"The request to gorush failed: {error!r}") from error

    def build_device_fields(self, push_token: PushToken, options: PushOptions) -> dict[str, object]:
        # gorush masks tokens in its response, so each has a notification and a notif_id of its own.
        fields: dict[str, object] = {
            "notif_id": str(push_token.id),
            "tokens": [push_token.token],
            "platform": PLATFORM_CODES[push_token.platform],
        }
        # expo-notifications reads an app's own data from "body" on both platforms.
        data = {"body": {"url": options["url"]}}
        if push_token.platform is PushPlatform.IOS:
            fields |= {"data": data, "topic": self.ios_topic, "thread-id": options["group"]}
            if options["is_silent"]:
                return fields | {"interruption_level": "passive"}
            return fields | {"sound": "default"}
        channel_id = ANDROID_SILENT_CHANNEL_ID if options["is_silent"] else ANDROID_CHANNEL_ID
        return fields | {
            "data": {**data, "channelId": channel_id},
            "priority": "high",
            "android": {"priority": "high", "notification": {"channel_id": channel_id}},
        }


def create_sender() -> GorushSender:
    settings = read_environment(GorushSettings)
    client = httpx.Client(base_url=settings.gorush_url, timeout=settings.gorush_timeout_seconds)
    if settings.gorush_token is not None:
        client.headers["Authorization"] = f"Bearer {settings.gorush_token.get_secret_value()}"
    return GorushSender(client, settings.gorush_ios_topic)
