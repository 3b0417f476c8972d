"""Creates and drops databases on the server that DATABASE_URL names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///crisper_development"
TERMINATE_OWN_CONNECTIONS = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = %s AND usename = current_user
"""


class DatabaseSetupError(Exception):
    """The message is one line that tells a developer what to do."""


def get_configured_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    maintenance_url = replace_database_name(database_url, "postgres")
    try:
        with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        raise DatabaseSetupError(
            "Start PostgreSQL, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST/NAME with a"
            f" role that can create databases ({reason})"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise DatabaseSetupError("End DATABASE_URL with a database name, such as /crisper")
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, uniquely named database, and drop it afterwards."""
    name = f"{name_prefix}_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_configured_url(), name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            # DROP DATABASE (FORCE) needs a superuser whenever autovacuum is running in it.
            connection.execute(TERMINATE_OWN_CONNECTIONS, [name])
            connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(name)))
