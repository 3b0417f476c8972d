from sqlalchemy import select

from crisper.blueprints import Blueprint
from crisper.database import db
from crisper.modules.health.schemas import HealthResponse
from crisper.modules.sessions.guard import allow_anonymous

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@blueprint.output_object(HealthResponse)
def check_health() -> HealthResponse:
    """Answer 200 while the database is reachable."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
