from datetime import UTC, datetime
from http import HTTPStatus

from flask import Response, render_template, request

from crisper.blueprints import Blueprint
from crisper.database import db
from crisper.mail import get_mailer, require_mail_setting
from crisper.modules.auth import email_links, service
from crisper.modules.auth.messages import compose_link_message
from crisper.modules.auth.schemas import (
    EmailLinkRequest,
    EmailLinkSessionResponse,
    EmailLinkVerification,
    EmailRequest,
    LoginRequest,
    SignUpRequest,
    TokenResponse,
)
from crisper.modules.sessions.guard import allow_anonymous, get_caller
from crisper.modules.sessions.service import end_current_session
from crisper.rate_limits import limit_by_address, limiter
from crisper.settings import get_settings

FAILED_LOGIN_RATE_LIMIT = "10 per 15 minutes"
EMAIL_LINK_RATE_LIMIT = "5 per 15 minutes"
LINK_PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; img-src 'self'",
    "Referrer-Policy": "no-referrer",
    "X-Frame-Options": "DENY",
}

blueprint = Blueprint("auth", __name__, url_prefix="/auth", template_folder="templates")


def get_email_key() -> str:
    """Return the normalized address in a request body that has passed validation."""
    return EmailRequest.model_validate(request.get_json(force=True)).email


def is_failed_login(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNAUTHORIZED


@blueprint.post("/signup")
@allow_anonymous
@blueprint.input(SignUpRequest)
@blueprint.output_object(TokenResponse, status_code=201)
@limit_by_address
def sign_up(json_data: SignUpRequest) -> TokenResponse:
    token = service.sign_up(json_data, datetime.now(UTC))
    db.session.commit()
    return TokenResponse(token=token)


@blueprint.post("/login")
@allow_anonymous
@blueprint.input(LoginRequest)
@blueprint.output_object(TokenResponse)
@limit_by_address
@limiter.limit(FAILED_LOGIN_RATE_LIMIT, key_func=get_email_key, deduct_when=is_failed_login)
def log_in(json_data: LoginRequest) -> TokenResponse:
    token = service.log_in(json_data, datetime.now(UTC))
    db.session.commit()
    return TokenResponse(token=token)


@blueprint.post("/logout")
@blueprint.output_no_content()
def log_out() -> None:
    end_current_session(get_caller())
    db.session.commit()


@blueprint.post("/email-link")
@allow_anonymous
@blueprint.input(EmailLinkRequest)
@blueprint.output_no_content()
@limit_by_address
@limiter.limit(EMAIL_LINK_RATE_LIMIT, key_func=get_email_key)
def send_email_link(json_data: EmailLinkRequest) -> None:
    public_url = require_mail_setting("PUBLIC_URL", get_settings().public_url)
    token = email_links.create_email_link(json_data, datetime.now(UTC))
    db.session.commit()
    get_mailer().send(compose_link_message(json_data, token, public_url))


@blueprint.get("/email-link")
@allow_anonymous
@blueprint.doc(hide=True)
def show_email_link_page() -> Response:
    """Hand the token to the app. Mail scanners load this page too, so it redeems nothing."""
    token = request.args.get("token", "")
    link = email_links.find_email_link(token, datetime.now(UTC))
    page = render_template("auth/email_link.html", link=link, token=token)
    return Response(page, HTTPStatus.OK if link else HTTPStatus.GONE, LINK_PAGE_HEADERS)


@blueprint.post("/email-link/verify")
@allow_anonymous
@blueprint.input(EmailLinkVerification)
@blueprint.output_object(EmailLinkSessionResponse)
@limit_by_address
def verify_email_link(json_data: EmailLinkVerification) -> EmailLinkSessionResponse:
    session = email_links.redeem_email_link(json_data.token, datetime.now(UTC))
    db.session.commit()
    return session
