from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    """A refusal with a stable code for clients and a technical message for developers."""

    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields: dict[str, list[str]] | None = None


class BadRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, message: str) -> None:
        super().__init__("payload_too_large", message)


class ValidationFailedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, fields: dict[str, list[str]]) -> None:
        super().__init__("validation_failed", f"Invalid value for {', '.join(fields)}")
        self.fields = fields


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
