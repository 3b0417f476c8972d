from uuid import uuid4

import pytest

from crisper.changes import Change, ChangeType, publish_change
from crisper.database import db
from crisper.modules.events.subscriber import MAX_PENDING_CHANGES, CloseCode, Subscriber
from tests.helpers import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def add_subscriber(app, household):
    def add_subscriber_with(pending_count):
        subscriber = Subscriber(uuid4(), household.id)
        for _ in range(pending_count):
            subscriber.outbox.put([])
        app.extensions["event_hub"].add_subscriber(subscriber)
        return subscriber

    with app.app_context():
        yield add_subscriber_with


def publish_deletion(household):
    publish_change(Change(type=ChangeType.ITEMS, household_id=household.id, deleted_id=uuid4()))
    db.session.commit()


def test_stalled_subscriber_delays_no_other_subscriber(add_subscriber, household):
    add_subscriber(pending_count=MAX_PENDING_CHANGES - 1)
    subscriber = add_subscriber(pending_count=0)

    for _ in range(3):
        publish_deletion(household)

    assert all(subscriber.outbox.get(timeout=TIMEOUT_SECONDS) for _ in range(3))


def test_subscriber_with_a_full_outbox_is_closed(add_subscriber, household):
    subscriber = add_subscriber(pending_count=MAX_PENDING_CHANGES)

    publish_deletion(household)

    wait_until(lambda: subscriber.outbox.qsize() > MAX_PENDING_CHANGES)
    assert subscriber.outbox.queue[-1] == CloseCode.TRY_AGAIN_LATER
