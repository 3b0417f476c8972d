"""The development server: prepares a database, then runs gunicorn with dev/app.py."""

import os
import signal
import subprocess
import sys

import click
import flask_migrate

from crisper.app import create_app
from crisper.database import db
from crisper.settings import load_settings
from dev import databases
from dev.live_server import API_DIRECTORY, GUNICORN_COMMAND
from dev.seeding import seed_database_once

DEVELOPMENT_SECRET_KEY = "crisper-development-key-that-is-not-secret"


@click.command()
@click.option("--host", default="0.0.0.0", help="The default lets a phone on the LAN connect.")
@click.option("--port", default=8000)
@click.option("--temporary-database", is_flag=True, help="Use a new database and drop it on exit.")
def run_development_server(host: str, port: int, temporary_database: bool) -> None:
    os.environ.setdefault("SECRET_KEY", DEVELOPMENT_SECRET_KEY)
    os.environ.setdefault("PUBLIC_URL", f"http://localhost:{port}")
    # SIGTERM unwinds the stack as Ctrl-C does, so a temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        if temporary_database:
            # End-to-end tests create hundreds of accounts from one address.
            os.environ.setdefault("ADDRESS_RATE_LIMIT", "10000 per minute")
            with databases.create_temporary_database("crisper_temporary") as database_url:
                exit_code = serve_database(database_url, f"{host}:{port}")
        else:
            databases.create_database_if_missing(databases.get_configured_url())
            exit_code = serve_database(databases.get_configured_url(), f"{host}:{port}")
    except databases.DatabaseSetupError as error:
        raise click.ClickException(str(error)) from error
    sys.exit(exit_code)


def serve_database(database_url: str, address: str) -> int:
    os.environ["DATABASE_URL"] = database_url
    with create_app(load_settings()).app_context():
        flask_migrate.upgrade()
        seed_database_once()
        db.session.commit()
        db.engine.dispose()
    return run_gunicorn(address)


def run_gunicorn(address: str) -> int:
    """Serve until SIGINT or SIGTERM, with one worker because the stand-ins live in its memory."""
    options = [f"--bind={address}", "--workers=1"]
    command = [*GUNICORN_COMMAND, *options, "dev.app:create_development_app()"]
    server = subprocess.Popen(command, cwd=API_DIRECTORY)
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: server.terminate())
    return server.wait()


if __name__ == "__main__":
    run_development_server()
