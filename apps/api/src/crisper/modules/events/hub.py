import logging
from threading import RLock, Thread
from uuid import UUID

import psycopg
from flask import current_app
from flask.ctx import AppContext
from psycopg.conninfo import make_conninfo
from sqlalchemy.exc import SQLAlchemyError

from crisper.changes import CHANGE_CHANNEL, Change, ChangeType
from crisper.database import CONNECTION_TIMEOUTS, db
from crisper.modules.events.service import load_events, load_session_households
from crisper.modules.events.subscriber import CloseCode, Subscriber

DATABASE_ERRORS = (psycopg.Error, SQLAlchemyError)

logger = logging.getLogger(__name__)


class EventHub:
    """Fans the changes from one LISTEN connection out to the sockets of this process."""

    def __init__(self) -> None:
        self._lock = RLock()
        self._subscribers: dict[UUID, set[Subscriber]] = {}
        self._is_listening = False

    def add_subscriber(self, subscriber: Subscriber) -> None:
        """Deliver to subscriber every change that commits after this call returns."""
        with self._lock:
            if not self._is_listening:
                arguments = (open_listen_connection(), current_app.app_context())
                Thread(target=self._run_listener, args=arguments, daemon=True).start()
                self._is_listening = True
            self._subscribers.setdefault(subscriber.household_id, set()).add(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        with self._lock:
            subscribers = self._subscribers.get(subscriber.household_id, set())
            subscribers.discard(subscriber)
            if not subscribers:
                self._subscribers.pop(subscriber.household_id, None)

    def _get_subscribers(self, household_id: UUID) -> list[Subscriber]:
        with self._lock:
            return list(self._subscribers.get(household_id, ()))

    def _close_subscriber(self, subscriber: Subscriber, close_code: CloseCode) -> None:
        self.remove_subscriber(subscriber)
        subscriber.outbox.put(close_code)

    def _run_listener(self, connection: psycopg.Connection, app_context: AppContext) -> None:
        try:
            with connection, app_context:
                for notification in connection.notifies():
                    self._dispatch_change(Change.model_validate_json(notification.payload))
        except DATABASE_ERRORS as error:
            logger.error("The change listener lost its database connection: %s", error)
        finally:
            self._close_all_subscribers()

    def _close_all_subscribers(self) -> None:
        """Changes are missed while nothing listens, so clients must reconnect and refetch."""
        with self._lock:
            self._is_listening = False
            for household_id in list(self._subscribers):
                for subscriber in self._get_subscribers(household_id):
                    self._close_subscriber(subscriber, CloseCode.TRY_AGAIN_LATER)

    def _dispatch_change(self, change: Change) -> None:
        subscribers = self._get_subscribers(change.household_id)
        if not subscribers:
            return
        if change.type in (ChangeType.HOUSEHOLD, ChangeType.SESSIONS):
            self._close_revoked_subscribers(subscribers)
        messages = [event.model_dump_json() for event in load_events(change)]
        for subscriber in self._get_subscribers(change.household_id):
            if subscriber.is_overloaded:
                self._close_subscriber(subscriber, CloseCode.TRY_AGAIN_LATER)
            else:
                subscriber.outbox.put(messages)

    def _close_revoked_subscribers(self, subscribers: list[Subscriber]) -> None:
        household_ids = load_session_households(
            {subscriber.session_id for subscriber in subscribers}
        )
        for subscriber in subscribers:
            if subscriber.session_id not in household_ids:
                self._close_subscriber(subscriber, CloseCode.UNAUTHENTICATED)
            elif household_ids[subscriber.session_id] != subscriber.household_id:
                self._close_subscriber(subscriber, CloseCode.NOT_A_MEMBER)


def open_listen_connection() -> psycopg.Connection:
    url = db.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
    connection = psycopg.connect(make_conninfo(url, **CONNECTION_TIMEOUTS), autocommit=True)
    connection.execute(f"LISTEN {CHANGE_CHANNEL}")
    return connection
