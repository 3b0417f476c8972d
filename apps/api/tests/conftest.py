from contextlib import ExitStack, closing

import flask_migrate
import pytest
from sqlalchemy import exists, select

from crisper.app import create_app
from crisper.database import db
from crisper.modules.sessions.service import start_session
from crisper.settings import Settings
from dev.databases import create_temporary_database
from dev.fake_mailer import FakeMailer
from dev.live_server import run_live_server
from dev.smtp_inbox import SmtpInbox, extract_link_token
from tests.factories import HouseholdFactory, ItemFactory, Session, UserFactory, get_current_time
from tests.helpers import LIVE_SERVER_POOL_SIZE


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database("crisper_test") as database_url:
        yield Settings(
            database_url=database_url,
            secret_key="test-secret-key-of-32-characters",
            public_url="https://crisper.example.com",
            mail_server=None,  # Overrides a real server in the developer's environment.
        )


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings, mailer=FakeMailer())
    with app.app_context():
        flask_migrate.upgrade()
        engine = db.engine
    Session.configure(bind=engine)
    yield app
    engine.dispose()


@pytest.fixture(scope="session")
def unseeded_tables(migrated_app):
    """The tables that the migrations leave empty, each before the tables that it references."""
    with migrated_app.app_context():
        tables = reversed(db.metadata.sorted_tables)
        return [table for table in tables if not db.session.scalar(select(exists(table)))]


@pytest.fixture
def app(migrated_app, unseeded_tables):
    yield migrated_app
    with Session.begin() as session:
        for table in unseeded_tables:
            session.execute(table.delete())


@pytest.fixture
def mailer(app):
    app.extensions["mailer"].messages.clear()
    return app.extensions["mailer"]


@pytest.fixture
def create_token(app):
    def create_token_for(user):
        with app.app_context(), db.session.begin():
            return start_session(user.id, get_current_time())

    return create_token_for


@pytest.fixture
def create_client(app, create_token):
    """Return a function that signs a user in and returns a client that sends their token."""

    def create_client_for(user):
        client = app.test_client()
        client.token = create_token(user)
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        return client

    return create_client_for


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_configured_client(app, settings):
    """Return a function that makes an anonymous client of a new app with changed settings."""
    with ExitStack() as stack:

        def create_client_with(**changes):
            configured_app = create_app(Settings(**settings.model_dump() | changes))
            with configured_app.app_context():
                stack.callback(db.engine.dispose)
            return configured_app.test_client()

        yield create_client_with


@pytest.fixture
def owner(app):
    return UserFactory(display_name="Alex")


@pytest.fixture
def household(owner):
    return HouseholdFactory(owner=owner)


@pytest.fixture
def member(household):
    return UserFactory(display_name="Sam", household_id=household.id)


@pytest.fixture
def owner_client(create_client, owner, household):
    return create_client(owner)


@pytest.fixture
def member_client(create_client, member):
    return create_client(member)


@pytest.fixture
def invitee_client(create_client):
    """A signed-in user who has no household."""
    return create_client(UserFactory())


@pytest.fixture
def item(household):
    return ItemFactory(household_id=household.id, name="Eggs", quantity=6)


@pytest.fixture
def request_link_token(anonymous_client, mailer):
    """Return a function that requests an email link and returns the token in its mail."""

    def request_token_for(email, **fields):
        anonymous_client.post("/auth/email-link", json={"email": email, **fields})
        return extract_link_token(mailer.messages[0].text)

    return request_token_for


@pytest.fixture
def redeem_token(anonymous_client):
    return lambda token: anonymous_client.post("/auth/email-link/verify", json={"token": token})


@pytest.fixture
def inbox():
    return SmtpInbox()


@pytest.fixture(scope="session")
def live_server(settings, migrated_app):
    """The production entry point with two gunicorn workers, on the same database as `app`."""
    live_settings = settings.model_copy(update={"database_pool_size": LIVE_SERVER_POOL_SIZE})
    with run_live_server(live_settings) as server:
        yield server


@pytest.fixture
def open_socket(app, live_server):
    """Return a function that opens a socket with a token and awaits connection.ready."""
    with ExitStack() as stack:
        yield lambda token: stack.enter_context(closing(live_server.open_ready_socket(token)))
