from typing import Annotated, TypeVar

import limits
from flask import current_app
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


def validate_rate_limit(value: str) -> str:
    limits.parse_many(value)
    return value


BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
SettingsType = TypeVar("SettingsType", bound=BaseSettings)


class Settings(BaseSettings):
    """Each field is read from the environment variable with its name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    # Without it, writes to a household that a lost machine has locked would fill the pool.
    database_lock_timeout_seconds: float = Field(default=10, gt=0)
    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl | None = None
    # The number of reverse proxies that append to X-Forwarded-For. With 0 the header is ignored.
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Applies to each sign-in, sign-up, email link and invite route, per client address.
    address_rate_limit: RateLimit = "30 per minute;300 per hour"

    mail_server: str | None = None
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_use_tls: bool = True
    # Implicit TLS, usually on port 465. It takes precedence over mail_use_tls (STARTTLS).
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str | None = None
    mail_timeout_seconds: float = Field(default=5, gt=0)

    # The import path, as module:name, of a callable that returns a PushSender.
    push_sender: str | None = None


def read_environment(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None


def load_settings() -> Settings:
    return read_environment(Settings)


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
