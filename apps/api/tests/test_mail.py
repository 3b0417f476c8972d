import socket
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.live_server import LOOPBACK_HOST, find_free_port
from dev.smtp_inbox import extract_link_token
from tests.helpers import TIMEOUT_SECONDS, get_error, get_invalid_fields

MAIL_SETTINGS = {
    "mail_server": LOOPBACK_HOST,
    "mail_default_sender": "Crisper <hello@example.com>",
    "mail_timeout_seconds": TIMEOUT_SECONDS,
}
TRUSTED_AUTHORITY = trustme.CA()


def authenticate_sender(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"crisper", b"smtp-secret"), handled=False)


@pytest.fixture
def start_smtp_server(inbox, monkeypatch):
    """Return a function that starts a server that requires TLS, and returns its settings."""
    with ExitStack() as stack:
        monkeypatch.setenv(
            "SSL_CERT_FILE", stack.enter_context(TRUSTED_AUTHORITY.cert_pem.tempfile())
        )

        def start_server(
            use_ssl=False, authority=TRUSTED_AUTHORITY, hostname=LOOPBACK_HOST, **options
        ):
            context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
            authority.issue_cert(hostname).configure_cert(context)
            starttls_options = {"tls_context": context, "require_starttls": True}
            options |= {"ssl_context": context} if use_ssl else starttls_options
            controller = Controller(
                inbox, LOOPBACK_HOST, find_free_port(), ready_timeout=TIMEOUT_SECONDS, **options
            )
            controller.start()
            stack.callback(controller.stop)
            return {"mail_port": controller.port, "mail_use_ssl": use_ssl}

        yield start_server


@pytest.fixture
def request_link(create_configured_client, owner):
    def request_link_with(email=owner.email, **settings):
        client = create_configured_client(**MAIL_SETTINGS | settings)
        return client.post("/auth/email-link", json={"email": email})

    return request_link_with


@pytest.mark.parametrize("use_ssl", [False, True])
def test_link_delivered_over_tls_signs_in(
    start_smtp_server, request_link, inbox, redeem_token, use_ssl
):
    request_link(**start_smtp_server(use_ssl))

    assert redeem_token(extract_link_token(inbox.messages[0].get_payload())).status_code == 200


def test_mail_goes_only_to_the_requested_address(start_smtp_server, request_link, inbox, owner):
    request_link(**start_smtp_server())

    assert [message["X-RcptTo"] for message in inbox.messages] == [owner.email]


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("sam@müller.example.com", "sam@xn--mller-kva.example.com"),
        ("sam@straße.example.com", "sam@xn--strae-oqa.example.com"),
    ],
)
def test_international_domain_receives_its_mail(
    start_smtp_server, request_link, inbox, email, expected_recipient
):
    request_link(email, **start_smtp_server())

    assert [message["X-RcptTo"] for message in inbox.messages] == [expected_recipient]


def test_address_that_needs_smtputf8_is_refused(start_smtp_server, request_link):
    response = request_link("josé@example.com", **start_smtp_server())

    assert get_invalid_fields(response) == ["email"]


@pytest.mark.parametrize(("password", "expected_status"), [("smtp-secret", 204), ("wrong", 503)])
def test_sender_authenticates(start_smtp_server, request_link, password, expected_status):
    settings = start_smtp_server(auth_required=True, authenticator=authenticate_sender)

    response = request_link(**settings, mail_username="crisper", mail_password=password)

    assert response.status_code == expected_status


@pytest.mark.parametrize("use_ssl", [False, True])
@pytest.mark.parametrize("certificate", [{"authority": trustme.CA()}, {"hostname": "example.com"}])
def test_invalid_certificate_is_refused(start_smtp_server, request_link, use_ssl, certificate):
    response = request_link(**start_smtp_server(use_ssl, **certificate))

    assert get_error(response) == (503, "mail_unavailable")


def test_unresponsive_server_times_out(request_link):
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        response = request_link(mail_port=listener.getsockname()[1], mail_timeout_seconds=0.1)

    assert get_error(response) == (503, "mail_unavailable")


def test_debug_mode_does_not_print_the_link(
    start_smtp_server, request_link, inbox, monkeypatch, capfd
):
    monkeypatch.setenv("FLASK_DEBUG", "1")

    request_link(**start_smtp_server())

    assert extract_link_token(inbox.messages[0].get_payload()) not in "".join(capfd.readouterr())


@pytest.mark.parametrize("setting", ["public_url", "mail_server", "mail_default_sender"])
def test_missing_setting_is_reported_by_name(start_smtp_server, request_link, setting):
    response = request_link(**start_smtp_server(), **{setting: None})

    assert response.json["error"] == {
        "code": "mail_unavailable",
        "message": f"{setting.upper()} is not set",
    }
