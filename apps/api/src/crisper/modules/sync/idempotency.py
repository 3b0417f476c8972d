"""Runs a view as one transaction that a client can safely send again."""

import hashlib
from collections.abc import Callable
from functools import wraps
from typing import NamedTuple

from flask import Response, make_response, request
from sqlalchemy import bindparam, insert, select
from sqlalchemy.exc import IntegrityError

from crisper.blueprints import Blueprint
from crisper.changes import ChangeType
from crisper.database import db
from crisper.errors import ApiError, ForbiddenError
from crisper.modules.sessions.guard import get_member
from crisper.modules.sync.models import IdempotencyRecord
from crisper.modules.sync.schemas import REVISION_HEADER, WriteHeaders
from crisper.modules.sync.service import HouseholdWrite, begin_write

INSERT_RECORD = insert(IdempotencyRecord)
SELECT_RESULT = select(
    IdempotencyRecord.status_code, IdempotencyRecord.body, IdempotencyRecord.revision
).filter_by(
    household_id=bindparam("household_id"), user_id=bindparam("user_id"), key=bindparam("key")
)


class WriteResult(NamedTuple):
    status_code: int
    body: str
    revision: int


def make_idempotent(
    blueprint: Blueprint, change_type: ChangeType
) -> Callable[[Callable[..., object]], Callable[..., Response]]:
    """Pass a HouseholdWrite to the view as `write`, then commit it with its response.

    Place this decorator between input() and output(): it stores the serialized response.
    A replay runs the view again and is rolled back, which saves every other write a query.
    """

    def decorate_view(view: Callable[..., object]) -> Callable[..., Response]:
        @blueprint.input(WriteHeaders, location="headers", arg_name="headers")
        @wraps(view)
        def run_write(headers: WriteHeaders, **arguments: object) -> Response:
            write = begin_addressed_write(headers, change_type)
            key = build_scoped_key(headers.idempotency_key)
            try:
                response = make_response(view(write=write, **arguments))
                body = response.get_data(as_text=True)
                result = WriteResult(response.status_code, body, write.revision)
                if key:
                    store_result(write, key, result)
            except (ApiError, IntegrityError):
                db.session.rollback()
                if key and (stored_result := find_result(write, key)):
                    return build_response(stored_result)
                raise
            db.session.commit()
            return build_response(result)

        return run_write

    return decorate_view


def begin_addressed_write(headers: WriteHeaders, change_type: ChangeType) -> HouseholdWrite:
    """Refuse a write that was queued for a household that the caller has since left."""
    member = get_member()
    if headers.household_id not in (None, member.household_id):
        message = f"Household-Id={headers.household_id} is not the caller's household"
        raise ForbiddenError("household_mismatch", message)
    return begin_write(member, change_type)


def build_scoped_key(client_key: str | None) -> str | None:
    """Bind client_key to the method and path, so that reusing it elsewhere skips no write."""
    if client_key is None:
        return None
    return hashlib.sha256(f"{request.method} {request.path} {client_key}".encode()).hexdigest()


def build_primary_key(write: HouseholdWrite, key: str) -> dict[str, object]:
    return {"household_id": write.household_id, "user_id": write.user_id, "key": key}


def find_result(write: HouseholdWrite, key: str) -> WriteResult | None:
    row = db.session.connection().execute(SELECT_RESULT, build_primary_key(write, key)).first()
    return WriteResult(*row) if row else None


def store_result(write: HouseholdWrite, key: str, result: WriteResult) -> None:
    values = {**build_primary_key(write, key), **result._asdict(), "created_at": write.now}
    db.session.connection().execute(INSERT_RECORD, values)


def build_response(result: WriteResult) -> Response:
    headers = {REVISION_HEADER: str(result.revision)}
    return Response(result.body, result.status_code, headers, mimetype="application/json")
