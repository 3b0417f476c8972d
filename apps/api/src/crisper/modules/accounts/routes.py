from datetime import UTC, datetime

from crisper.blueprints import Blueprint
from crisper.database import db
from crisper.modules.accounts import service
from crisper.modules.accounts.models import User
from crisper.modules.accounts.schemas import PasswordUpdate, ProfileResponse, ProfileUpdate
from crisper.modules.sessions.guard import get_caller, get_user_key
from crisper.rate_limits import limiter

CREDENTIAL_CHANGE_RATE_LIMIT = "10 per 15 minutes"

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/profile")
@blueprint.output_object(ProfileResponse)
def get_profile() -> User:
    return service.get_user(get_caller().user_id)


@blueprint.patch("/profile")
@blueprint.input(ProfileUpdate)
@blueprint.output_object(ProfileResponse)
def update_profile(json_data: ProfileUpdate) -> User:
    user = service.update_profile(get_caller().user_id, json_data)
    db.session.commit()
    return user


@blueprint.put("/account/password")
@blueprint.input(PasswordUpdate)
@blueprint.output_no_content()
@limiter.limit(CREDENTIAL_CHANGE_RATE_LIMIT, key_func=get_user_key)
def change_password(json_data: PasswordUpdate) -> None:
    service.change_password(get_caller(), json_data, datetime.now(UTC))
    db.session.commit()


@blueprint.delete("/account")
@blueprint.output_no_content()
def delete_account() -> None:
    service.delete_account(get_caller())
    db.session.commit()
