"""Authenticates every request, so a route is private unless it is marked otherwise."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import TypeVar

from flask import current_app, g, request

from crisper.modules.sessions.caller import Caller, Member, UnauthenticatedError
from crisper.modules.sessions.service import authenticate_session, decode_session_id

View = TypeVar("View", bound=Callable[..., object])

PUBLIC_VIEW_ATTRIBUTE = "is_public"


def allow_anonymous(view: View) -> View:
    """Mark view as public: it is served without a bearer token."""
    setattr(view, PUBLIC_VIEW_ATTRIBUTE, True)
    return view


def is_public(view: object) -> bool:
    return hasattr(view, PUBLIC_VIEW_ATTRIBUTE)


def authenticate_request() -> None:
    # Flask answers unmatched URLs and OPTIONS requests without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if is_public(current_app.view_functions[request.endpoint]):
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthenticatedError
    g.caller = authenticate_session(decode_session_id(authorization.token), datetime.now(UTC))


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller


def get_member() -> Member:
    """Return the caller's membership, or raise 403 household_required."""
    return get_caller().require_member()


def get_user_key() -> str:
    """Return the key_func value for a rate limit that applies per user."""
    return str(get_caller().user_id)
