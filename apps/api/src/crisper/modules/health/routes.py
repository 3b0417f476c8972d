from typing import Literal

from sqlalchemy import select

from crisper.blueprints import Blueprint
from crisper.database import db
from crisper.modules.sessions.guard import allow_anonymous
from crisper.schemas import ResponseSchema

blueprint = Blueprint("health", __name__)


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@allow_anonymous
@blueprint.output_object(HealthResponse)
def check_health() -> HealthResponse:
    """Answer 200 while the database is reachable."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
