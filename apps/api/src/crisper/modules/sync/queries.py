from pydantic import BaseModel
from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    select,
)

from crisper.database import Base


def build_json_list_query(
    model: type[Base],
    schema: type[BaseModel],
    *conditions: ColumnElement[bool],
    order_by: SQLColumnExpression[object],
) -> Select[str]:
    """Select the rows of the `household_id` parameter as one JSON array of schema's fields.

    PostgreSQL serializes a long list several times faster than the ORM and pydantic do.
    """
    columns = model.__table__.columns
    rows = (
        select(*(columns[field] for field in schema.model_fields))
        .where(columns.household_id == bindparam("household_id"), *conditions)
        .order_by(order_by)
        .subquery()
    )
    return select(func.coalesce(cast(func.json_agg(rows.table_valued()), Text), "[]"))
