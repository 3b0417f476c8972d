import logging
from datetime import UTC, datetime
from queue import Empty
from uuid import UUID

from flask import current_app
from flask.blueprints import BlueprintSetupState
from flask_sock import Sock
from pydantic import ValidationError
from simple_websocket import Server

from crisper.blueprints import Blueprint
from crisper.modules.events.hub import DATABASE_ERRORS, EventHub
from crisper.modules.events.schemas import ConnectionReadyEvent, SocketAuthentication
from crisper.modules.events.subscriber import CloseCode, Subscriber
from crisper.modules.sessions.caller import HouseholdRequiredError, UnauthenticatedError
from crisper.modules.sessions.guard import allow_anonymous
from crisper.modules.sessions.service import authenticate_session, decode_session_id

AUTHENTICATION_TIMEOUT_SECONDS = 10
SEND_TIMEOUT_SECONDS = 10
DISCONNECT_POLL_SECONDS = 10
SOCKET_OPTIONS = {
    "ping_interval": 25,
    "max_message_size": 4096,
    # Sockets authenticate by token, not by cookie, so another origin gains nothing.
    "cors_allowed_origins": "*",
}

logger = logging.getLogger(__name__)
blueprint = Blueprint("events", __name__, enable_openapi=False)


@blueprint.record_once
def configure_sockets(state: BlueprintSetupState) -> None:
    state.app.config["SOCK_SERVER_OPTIONS"] = SOCKET_OPTIONS
    state.app.extensions["event_hub"] = EventHub()


@allow_anonymous
def handle_socket(socket: Server) -> None:
    """Authenticate by the first message, which keeps the token out of URLs and access logs."""
    try:
        socket.sock.settimeout(SEND_TIMEOUT_SECONDS)
        stream_events(socket, receive_session_id(socket))
    except UnauthenticatedError:
        socket.close(CloseCode.UNAUTHENTICATED)
    except HouseholdRequiredError:
        socket.close(CloseCode.NOT_A_MEMBER)
    except DATABASE_ERRORS as error:
        logger.error("Cannot subscribe a socket: %s", error)
        socket.close(CloseCode.TRY_AGAIN_LATER)
    except OSError as error:
        logger.info("Dropped a socket that stopped receiving: %r", error)


# Called as a function, because flask-sock's untyped decorator would erase the view's type.
Sock().route("/events", bp=blueprint)(handle_socket)


def receive_session_id(socket: Server) -> UUID:
    message = socket.receive(timeout=AUTHENTICATION_TIMEOUT_SECONDS)
    # Later messages would be buffered without limit. Any size exceeds -1, which closes the socket.
    socket.max_message_size = -1
    try:
        authentication = SocketAuthentication.model_validate_json(message or "")
    except ValidationError as error:
        raise UnauthenticatedError from error
    return decode_session_id(authentication.token)


def load_household_id(session_id: UUID) -> UUID:
    return authenticate_session(session_id, datetime.now(UTC)).require_member().household_id


def stream_events(socket: Server, session_id: UUID) -> None:
    hub: EventHub = current_app.extensions["event_hub"]
    subscriber = Subscriber(session_id, load_household_id(session_id))
    hub.add_subscriber(subscriber)
    try:
        # The hub does not see a revocation that committed before add_subscriber.
        if load_household_id(session_id) != subscriber.household_id:
            raise HouseholdRequiredError
        socket.send(ConnectionReadyEvent().model_dump_json())
        forward_messages(subscriber, socket)
    finally:
        hub.remove_subscriber(subscriber)


def forward_messages(subscriber: Subscriber, socket: Server) -> None:
    while socket.connected:
        try:
            pending = subscriber.outbox.get(timeout=DISCONNECT_POLL_SECONDS)
        except Empty:
            continue
        if isinstance(pending, CloseCode):
            socket.close(pending)
            return
        for message in pending:
            socket.send(message)
