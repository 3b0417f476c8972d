from datetime import UTC, datetime
from uuid import UUID

from crisper.blueprints import Blueprint
from crisper.changes import ChangeType
from crisper.database import db
from crisper.modules.households import membership, service
from crisper.modules.households.models import Household
from crisper.modules.households.schemas import (
    HouseholdCreate,
    HouseholdJoin,
    HouseholdResponse,
    HouseholdUpdate,
    OwnershipTransfer,
)
from crisper.modules.sessions.guard import get_caller, get_member, get_user_key
from crisper.modules.sync.service import begin_owner_write, begin_write
from crisper.rate_limits import limit_by_address, limiter

JOIN_RATE_LIMIT = "10 per 15 minutes"

blueprint = Blueprint("households", __name__, url_prefix="/household")


@blueprint.get("")
@blueprint.output_object(HouseholdResponse)
def get_household() -> Household:
    return service.get_household(get_caller())


@blueprint.post("")
@blueprint.input(HouseholdCreate)
@blueprint.output_object(HouseholdResponse, status_code=201)
def create_household(json_data: HouseholdCreate) -> Household:
    household = service.create_household(get_caller().user_id, json_data, datetime.now(UTC))
    db.session.commit()
    return household


@blueprint.patch("")
@blueprint.input(HouseholdUpdate)
@blueprint.output_object(HouseholdResponse)
def update_household(json_data: HouseholdUpdate) -> Household:
    household = service.update_household(begin_owner_write(get_member()), json_data)
    db.session.commit()
    return household


@blueprint.post("/join")
@blueprint.input(HouseholdJoin)
@blueprint.output_object(HouseholdResponse)
@limit_by_address
@limiter.limit(JOIN_RATE_LIMIT, key_func=get_user_key)
def join_household(json_data: HouseholdJoin) -> Household:
    user_id = get_caller().user_id
    household = membership.join_household(user_id, json_data.invite_code, datetime.now(UTC))
    db.session.commit()
    return household


@blueprint.post("/regenerate-code")
@blueprint.output_object(HouseholdResponse)
def regenerate_invite_code() -> Household:
    household = service.regenerate_invite_code(begin_owner_write(get_member()))
    db.session.commit()
    return household


@blueprint.post("/transfer-ownership")
@blueprint.input(OwnershipTransfer)
@blueprint.output_object(HouseholdResponse)
def transfer_ownership(json_data: OwnershipTransfer) -> Household:
    household = membership.transfer_ownership(begin_owner_write(get_member()), json_data.member_id)
    db.session.commit()
    return household


@blueprint.delete("/members/<uuid:member_id>")
@blueprint.output_object(HouseholdResponse)
def remove_member(member_id: UUID) -> Household:
    household = membership.remove_member(begin_owner_write(get_member()), member_id)
    db.session.commit()
    return household


@blueprint.post("/leave")
@blueprint.output_no_content()
def leave_household() -> None:
    membership.leave_household(begin_write(get_member(), ChangeType.HOUSEHOLD))
    db.session.commit()
