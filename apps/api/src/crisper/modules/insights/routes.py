from datetime import UTC, datetime

from crisper.blueprints import Blueprint
from crisper.modules.insights import service
from crisper.modules.insights.schemas import InsightsQuery, InsightsResponse
from crisper.modules.sessions.guard import get_member

blueprint = Blueprint("insights", __name__, url_prefix="/insights")


@blueprint.get("")
@blueprint.input(InsightsQuery, location="query")
@blueprint.output_object(InsightsResponse)
def get_insights(query_data: InsightsQuery) -> InsightsResponse:
    return service.calculate_insights(get_member(), query_data.days, datetime.now(UTC))
