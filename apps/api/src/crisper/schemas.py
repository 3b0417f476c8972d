"""Base classes and field types that the schemas of every module share."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_DATE = date(2199, 12, 31)
# Matches "Milk", but no text with a NUL character, which PostgreSQL cannot store.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"


class ResponseSchema(BaseModel):
    """A response body that is read from a model's attributes."""

    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


def constrain_text(max_length: int, min_length: int = 1) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=STORABLE_TEXT_PATTERN,
    )


def require_iso_string(value: object) -> object:
    """Refuse 0 and "0", which pydantic would read as Unix time."""
    if not isinstance(value, str) or value[4:5] != "-":
        raise ValueError("Input should be an ISO 8601 string")
    return value


def format_timestamp(value: datetime) -> str:
    """Format value as PostgreSQL's JSON functions do, so a row is identical in every response."""
    text = value.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%f")
    return f"{text.rstrip('0').rstrip('.')}+00:00"


BlankAsNull = AfterValidator(lambda text: text or None)
DateInput = Annotated[
    date, Field(ge=UNIX_EPOCH.date(), le=MAX_DATE), BeforeValidator(require_iso_string)
]
# No upper bound: a write clamps its timestamp to the server's clock.
TimestampInput = Annotated[AwareDatetime, Field(ge=UNIX_EPOCH), BeforeValidator(require_iso_string)]
Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
