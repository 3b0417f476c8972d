from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    JSON,
    CheckConstraint,
    Connection,
    DateTime,
    Enum,
    MetaData,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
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


def build_json_insert(model: type[Base], column_names: Sequence[str]) -> Insert:
    """Insert the objects of the `rows` parameter, which is a serialized JSON array.

    This is several times faster than executemany, and every batch size shares one query plan.
    """
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*column_names)
    return insert(model).from_select(column_names, select(rows))


def connect_with_autocommit() -> Connection:
    """Check out a pooled connection that skips the BEGIN and ROLLBACK round trips.

    Call it only while db.session holds no connection: two per request can exhaust the pool.
    """
    return db.engine.connect().execution_options(isolation_level="AUTOCOMMIT")
