from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.factories import PASSWORD, get_current_time
from tests.helpers import build_authorization, get_error, join_household, log_in

VERIFY_PATH = "/auth/email-link/verify"


@pytest.fixture
def throttled_email(anonymous_client, owner):
    for _ in range(10):
        log_in(anonymous_client, owner.email.upper(), "wrong password")
    return owner.email


def test_ten_wrong_passwords_block_the_next_attempt(anonymous_client, throttled_email):
    assert get_error(log_in(anonymous_client, throttled_email, PASSWORD)) == (429, "rate_limited")


def test_refusal_says_when_to_retry(anonymous_client, throttled_email):
    response = log_in(anonymous_client, throttled_email, PASSWORD)

    assert 0 < int(response.headers["Retry-After"]) <= 901


def test_wrong_passwords_do_not_block_another_account(anonymous_client, throttled_email, member):
    assert log_in(anonymous_client, member.email, PASSWORD).status_code == 200


def test_limit_ends_with_its_window(anonymous_client, throttled_email, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    statuses = {log_in(anonymous_client, throttled_email, "wrong").status_code for _ in range(2)}

    assert statuses == {401}


def test_successful_logins_do_not_count_against_the_account(anonymous_client, owner):
    assert {log_in(anonymous_client, owner.email, PASSWORD).status_code for _ in range(11)} == {200}


def test_one_address_receives_at_most_five_links(anonymous_client, mailer):
    for _ in range(6):
        anonymous_client.post("/auth/email-link", json={"email": "sam@example.com"})

    assert len(mailer.messages) == 5


def test_user_can_try_ten_invite_codes(invitee_client):
    statuses = [join_household(invitee_client, "AAAAAAAA").status_code for _ in range(11)]

    assert statuses == [404] * 10 + [429]


@pytest.mark.parametrize("path", ["/auth/signup", "/auth/login", "/auth/email-link", VERIFY_PATH])
def test_anonymous_route_is_limited_by_client_address(create_configured_client, path):
    client = create_configured_client(address_rate_limit="1 per minute")
    profile = {"display_name": "Sam", "timezone": "UTC"}
    payload = {"email": "sam@example.com", "password": PASSWORD, "token": "unknown", **profile}
    client.post(path, json=payload)

    assert get_error(client.post(path, json=payload)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("trusted_proxy_count", "second_header", "expected_status"),
    [(0, "192.0.2.2", 429), (1, "192.0.2.2", 400), (1, "192.0.2.2, 192.0.2.1", 429)],
)
def test_only_trusted_proxies_name_the_client_address(
    create_configured_client, trusted_proxy_count, second_header, expected_status
):
    client = create_configured_client(
        address_rate_limit="1 per minute", trusted_proxy_count=trusted_proxy_count
    )
    client.post(VERIFY_PATH, json={"token": "unknown"}, headers={"X-Forwarded-For": "192.0.2.1"})

    response = client.post(
        VERIFY_PATH, json={"token": "unknown"}, headers={"X-Forwarded-For": second_header}
    )

    assert response.status_code == expected_status


def send_wrong_invite_code(live_server, token):
    request = {"json": {"invite_code": "AAAAAAAA"}, "headers": build_authorization(token)}
    return live_server.send_request("POST", "/household/join", **request).status_code


def test_limit_holds_across_workers(live_server, invitee_client):
    with live_server.route_to_worker(0):
        for _ in range(10):
            send_wrong_invite_code(live_server, invitee_client.token)

    with live_server.route_to_worker(1):
        assert send_wrong_invite_code(live_server, invitee_client.token) == 429


def test_limit_holds_with_more_requests_than_pooled_connections(live_server, invitee_client):
    with ThreadPoolExecutor(max_workers=25) as executor:
        statuses = executor.map(
            send_wrong_invite_code, [live_server] * 25, [invitee_client.token] * 25
        )

    assert Counter(statuses) == {404: 10, 429: 15}
