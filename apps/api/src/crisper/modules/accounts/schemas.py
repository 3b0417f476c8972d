from datetime import time
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import (
    MISSING,
    AfterValidator,
    BaseModel,
    BeforeValidator,
    EmailStr,
    Field,
    PlainSerializer,
    WithJsonSchema,
)

from crisper.modules.accounts.models import MAX_DISPLAY_NAME_LENGTH
from crisper.schemas import ResponseSchema, Timestamp, constrain_text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
TIMEZONE_NAMES = available_timezones()
# Matches "08:00".
CLOCK_TIME_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"


def normalize_email(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def validate_timezone(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise ValueError("Input should be an IANA time zone name")
    return name


def validate_clock_time(value: time) -> time:
    if value.second or value.microsecond or value.tzinfo:
        raise ValueError("Input should be a time in the format HH:MM")
    return value


Email = Annotated[EmailStr, BeforeValidator(normalize_email)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
PasswordAttempt = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]
DisplayName = Annotated[str, constrain_text(MAX_DISPLAY_NAME_LENGTH)]
TimezoneName = Annotated[str, AfterValidator(validate_timezone), Field(examples=["Europe/London"])]
ClockTime = Annotated[
    time,
    AfterValidator(validate_clock_time),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": CLOCK_TIME_PATTERN}),
]


class ProfileResponse(ResponseSchema):
    id: UUID
    email: str
    display_name: str
    household_id: UUID | None
    digest_enabled: bool
    digest_time: ClockTime
    timezone: str
    alerts_enabled: bool
    has_password: bool
    created_at: Timestamp


class ProfileUpdate(BaseModel):
    display_name: DisplayName | MISSING = MISSING
    digest_enabled: bool | MISSING = MISSING
    digest_time: ClockTime | MISSING = MISSING
    timezone: TimezoneName | MISSING = MISSING
    alerts_enabled: bool | MISSING = MISSING


class PasswordUpdate(BaseModel):
    new_password: NewPassword
    current_password: PasswordAttempt | None = None
