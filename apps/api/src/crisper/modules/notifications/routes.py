from datetime import UTC, datetime

from crisper.blueprints import Blueprint
from crisper.database import db
from crisper.modules.notifications import service
from crisper.modules.notifications.scheduler import run_scheduler
from crisper.modules.notifications.schemas import PushTokenUpdate
from crisper.modules.sessions.guard import get_caller

blueprint = Blueprint("notifications", __name__, cli_group=None)
blueprint.cli.add_command(run_scheduler)


@blueprint.put("/push-token")
@blueprint.input(PushTokenUpdate)
@blueprint.output_no_content()
def register_push_token(json_data: PushTokenUpdate) -> None:
    now = datetime.now(UTC)
    service.register_token(json_data.token, json_data.platform, caller=get_caller(), now=now)
    db.session.commit()
