from datetime import datetime
from enum import StrEnum
from typing import ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import CheckConstraint, Connection, DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}
# libpq parameters, in seconds. By default a lost database machine goes unnoticed for hours.
CONNECTION_TIMEOUTS = {"connect_timeout": 5, "keepalives_idle": 15, "keepalives_interval": 2}


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Store the values, which the API uses, in place of the member names.
        StrEnum: Enum(StrEnum, values_callable=lambda members: [str(member) for member in members]),
    }


# Views serialize rows after committing; expiring the rows would load each of them again.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_length_check(column_name: str, max_length: int) -> CheckConstraint:
    return CheckConstraint(
        f"char_length({column_name}) BETWEEN 1 AND {max_length}", name=f"{column_name}_length"
    )


def connect_with_autocommit() -> Connection:
    """Check out a pooled connection that skips the BEGIN and ROLLBACK round trips.

    Call it only while db.session holds no connection: two per request can exhaust the pool.
    """
    return db.engine.connect().execution_options(isolation_level="AUTOCOMMIT")
