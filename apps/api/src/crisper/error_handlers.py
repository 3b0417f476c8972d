"""Serializes every failure as an ErrorResponse."""

import logging
import time
from http import HTTPStatus
from typing import cast

from apiflask import HTTPError
from flask import Flask, Response, jsonify, request
from pydantic import MISSING, BaseModel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, TooManyRequests

from crisper.errors import ApiError, PayloadTooLargeError, ValidationFailedError
from crisper.rate_limits import limiter

logger = logging.getLogger(__name__)


class ErrorDetail(BaseModel):
    code: str
    message: str
    fields: dict[str, list[str]] | MISSING = MISSING


class ErrorResponse(BaseModel):
    error: ErrorDetail


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_schema_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(TooManyRequests, handle_rate_limit)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)


def build_error_response(
    status: int, code: str, message: str, fields: dict[str, list[str]] | None = None
) -> Response:
    detail = ErrorDetail(code=code, message=message, fields=fields or MISSING)
    response = jsonify(ErrorResponse(error=detail).model_dump())
    response.status_code = status
    return response


def handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.status, error.code, error.message, error.fields)


def handle_schema_error(error: HTTPError) -> Response:
    # APIFlask nests the field errors under their location, such as "json" or "query".
    (fields,) = cast(dict[str, dict[str, list[str]]], error.detail).values()
    return handle_api_error(ValidationFailedError(fields))


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    message = f"The request body exceeds {request.max_content_length} bytes"
    return handle_api_error(PayloadTooLargeError(message))


def handle_rate_limit(error: TooManyRequests) -> Response:
    message = f"The rate limit of {error.description} is exceeded"
    response = build_error_response(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", message)
    if limiter.current_limit is not None:
        response.headers["Retry-After"] = max(1, int(limiter.current_limit.reset_at - time.time()))
    return response


def handle_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    response = build_error_response(status, status.name.lower(), error.description or status.phrase)
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def handle_database_error(error: Exception) -> Response:
    logger.error("Database request failed: %s", error)
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", "The database is unavailable"
    )
