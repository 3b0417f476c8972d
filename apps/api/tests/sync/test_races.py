"""Each test blocks two authenticated requests on one row lock, so their order is deterministic."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlalchemy import select, text

from crisper.modules.accounts.models import User
from crisper.modules.auth.models import EmailLink
from crisper.modules.households.models import Household
from tests.factories import PASSWORD, HouseholdFactory, Session, UserFactory
from tests.helpers import (
    build_item_payload,
    change_password,
    join_household,
    log_in,
    split_item,
    wait_until,
)

COUNT_BLOCKED_QUERIES = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def has_blocked_queries(expected_count):
    with Session() as session:
        return session.scalar(COUNT_BLOCKED_QUERIES) == expected_count


def run_race(locked_model, *requests):
    """Queue requests, in order, behind a lock on locked_model's rows; return their statuses."""
    futures = []
    with ThreadPoolExecutor() as executor, Session() as session:
        session.execute(select(locked_model).with_for_update(key_share=True))
        for request in requests:
            futures.append(executor.submit(request))
            wait_until(lambda: has_blocked_queries(len(futures)))
    return [future.result().status_code for future in futures]


@pytest.fixture
def transfer_to_member(owner_client, member):
    return partial(
        owner_client.post, "/household/transfer-ownership", json={"member_id": member.id}
    )


@pytest.fixture
def build_redemption(request_link_token, redeem_token):
    return lambda email: partial(redeem_token, request_link_token(email))


def test_user_joins_only_one_of_two_households(invitee_client):
    households = HouseholdFactory.create_batch(2)
    joins = [partial(join_household, invitee_client, row.invite_code) for row in households]

    assert run_race(User, *joins) == [200, 409]


def test_only_one_of_two_users_becomes_the_twentieth_member(create_client, household):
    UserFactory.create_batch(18, household_id=household.id)
    clients = [create_client(user) for user in UserFactory.create_batch(2)]
    joins = [partial(join_household, client, household.invite_code) for client in clients]

    assert run_race(Household, *joins) == [200, 409]


def test_code_that_is_being_replaced_admits_nobody(owner_client, invitee_client, household):
    regenerate_code = partial(owner_client.post, "/household/regenerate-code")
    use_old_code = partial(join_household, invitee_client, household.invite_code)

    assert run_race(Household, regenerate_code, use_old_code) == [200, 404]


def test_ownership_cannot_pass_to_a_member_who_is_leaving(member_client, transfer_to_member):
    leave_household = partial(member_client.post, "/household/leave")

    assert run_race(Household, leave_household, transfer_to_member) == [204, 404]


def test_member_who_is_becoming_owner_cannot_leave(member_client, transfer_to_member):
    leave_household = partial(member_client.post, "/household/leave")

    assert run_race(Household, transfer_to_member, leave_household) == [200, 409]


def test_write_of_a_member_who_is_being_removed_is_refused(
    owner_client, member, member_client, item
):
    remove_member = partial(owner_client.delete, f"/household/members/{member.id}")
    delete_item = partial(member_client.delete, f"/items/{item.id}")

    assert run_race(Household, remove_member, delete_item) == [200, 403]


def test_member_who_is_being_removed_can_delete_their_account(owner_client, member, member_client):
    remove_member = partial(owner_client.delete, f"/household/members/{member.id}")
    delete_account = partial(member_client.delete, "/account")

    assert run_race(Household, remove_member, delete_account) == [200, 204]


def test_user_who_is_creating_a_household_can_delete_their_account(invitee_client):
    create_household = partial(invitee_client.post, "/household", json={"name": "Flat 4"})
    delete_account = partial(invitee_client.delete, "/account")

    assert run_race(User, create_household, delete_account) == [201, 204]


def test_account_that_is_being_deleted_cannot_create_a_household(invitee_client):
    create_household = partial(invitee_client.post, "/household", json={"name": "Flat 4"})
    delete_account = partial(invitee_client.delete, "/account")

    assert run_race(User, delete_account, create_household) == [204, 401]


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": "create"}])
def test_same_create_twice_at_once_stores_one_item(member_client, household, headers):
    create_item = partial(
        member_client.post, "/items", json=build_item_payload(household), headers=headers
    )

    statuses = run_race(Household, create_item, create_item)

    assert (statuses, len(member_client.get("/items").json)) == ([201, 201], 1)


def test_simultaneous_use_adds_up(owner_client, member_client, item):
    clients = (owner_client, member_client)

    run_race(
        Household, *(partial(split_item, client, item.id, 2, status="used") for client in clients)
    )

    assert member_client.get("/items").json[0]["quantity"] == 2


def test_email_link_redeemed_twice_at_once_starts_one_session(owner, build_redemption):
    redeem_link = build_redemption(owner.email)

    assert run_race(EmailLink, redeem_link, redeem_link) == [200, 400]


def test_password_that_is_being_revoked_starts_no_session(anonymous_client, build_redemption):
    user = UserFactory(email_verified_at=None)
    use_password = partial(log_in, anonymous_client, user.email, PASSWORD)

    assert run_race(User, build_redemption(user.email), use_password) == [200, 401]


def test_session_that_is_being_revoked_cannot_set_a_password(create_client, build_redemption):
    user = UserFactory(email_verified_at=None)
    set_password = partial(change_password, create_client(user), PASSWORD)

    assert run_race(User, build_redemption(user.email), set_password) == [200, 401]
