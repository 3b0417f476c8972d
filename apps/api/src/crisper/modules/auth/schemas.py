from typing import Annotated, Self

from pydantic import BaseModel, model_validator

from crisper.modules.accounts.schemas import (
    DisplayName,
    Email,
    NewPassword,
    PasswordAttempt,
    TimezoneName,
)
from crisper.schemas import ResponseSchema, constrain_text

MAX_LINK_TOKEN_LENGTH = 200


class EmailRequest(BaseModel):
    email: Email


class SignUpRequest(EmailRequest):
    password: NewPassword
    display_name: DisplayName
    timezone: TimezoneName


class LoginRequest(EmailRequest):
    password: PasswordAttempt


class EmailLinkRequest(EmailRequest):
    display_name: DisplayName | None = None
    timezone: TimezoneName | None = None
    reset_password: bool = False

    @model_validator(mode="after")
    def require_timezone_for_sign_up(self) -> Self:
        if self.display_name is not None and self.timezone is None:
            raise ValueError("timezone is required with display_name")
        return self


class EmailLinkVerification(BaseModel):
    token: Annotated[str, constrain_text(MAX_LINK_TOKEN_LENGTH)]


class TokenResponse(ResponseSchema):
    token: str


class EmailLinkSessionResponse(TokenResponse):
    requires_new_password: bool
