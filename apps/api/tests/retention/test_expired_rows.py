from datetime import timedelta

import pytest

from crisper.database import db
from crisper.modules.auth.models import EmailLink
from crisper.modules.retention.service import delete_expired_rows
from crisper.modules.sessions.models import UserSession
from crisper.modules.sync.models import IdempotencyRecord
from crisper.rate_limits import RateLimitCounter
from tests.factories import get_current_time, load_rows


@pytest.mark.parametrize(
    ("age", "expected_models"),
    [
        (timedelta(minutes=14), {EmailLink, RateLimitCounter, UserSession, IdempotencyRecord}),
        (timedelta(days=89), {UserSession, IdempotencyRecord}),
        (timedelta(days=91), set()),
    ],
)
def test_rows_are_kept_until_they_expire(
    app, member, member_client, item, request_link_token, age, expected_models
):
    request_link_token(member.email)
    member_client.delete(f"/items/{item.id}", headers={"Idempotency-Key": "delete"})

    with app.app_context(), db.session.begin():
        delete_expired_rows(get_current_time() + age)

    models = (EmailLink, RateLimitCounter, UserSession, IdempotencyRecord)
    assert {model for model in models if load_rows(model)} == expected_models
