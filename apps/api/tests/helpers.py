import time
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete

from crisper.rate_limits import RateLimitCounter
from tests.factories import Session, get_category_id, get_current_time

TIMEOUT_SECONDS = 30
LIVE_SERVER_POOL_SIZE = 3
NEW_PASSWORD = "a completely new password"


def get_error(response):
    """Return the status and the error code of a refusal."""
    return response.status_code, response.json["error"]["code"]


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed")
    return list(response.json["error"]["fields"])


def get_names(response):
    return [row["name"] for row in response.json]


def build_timestamp(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def build_item_payload(household, **overrides):
    payload = {"id": str(uuid4()), "name": "Milk", "location": "fridge", **overrides}
    if "category_id" not in payload:
        payload["category_id"] = str(get_category_id(household.id))
    return payload


def build_entry_payload(**overrides):
    return {"id": str(uuid4()), "name": "Rice", **overrides}


def patch_item(client, item_id, **changes):
    return client.patch(f"/items/{item_id}", json={"updated_at": build_timestamp(), **changes})


def split_item(client, item_id, quantity, **changes):
    payload = {"id": uuid4(), "quantity": quantity, "changes": changes}
    return client.post(f"/items/{item_id}/split", json={**payload, "updated_at": build_timestamp()})


def merge_item(client, item_id, part_id, **options):
    return client.post(f"/items/{item_id}/merge", json={"part_id": part_id}, **options)


def create_entry(client, headers=None, **fields):
    return client.post("/shopping-entries", json=build_entry_payload(**fields), headers=headers)


def change_password(client, current_password, **options):
    payload = {"new_password": NEW_PASSWORD, "current_password": current_password}
    return client.put("/account/password", json=payload, **options)


def log_in(client, email, password):
    return client.post("/auth/login", json={"email": email, "password": password})


def build_authorization(token):
    return {"Authorization": f"Bearer {token}"}


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {TIMEOUT_SECONDS} seconds"


def join_household(client, invite_code):
    return client.post("/household/join", json={"invite_code": invite_code})


def reset_rate_limits():
    with Session.begin() as session:
        session.execute(delete(RateLimitCounter))
