from uuid import UUID

from flask import Response

from crisper.blueprints import Blueprint
from crisper.changes import ChangeType
from crisper.modules.sessions.guard import get_member
from crisper.modules.shopping import service
from crisper.modules.shopping.models import ShoppingEntry
from crisper.modules.shopping.schemas import (
    ShoppingEntryCreate,
    ShoppingEntryResponse,
    ShoppingEntryUpdate,
)
from crisper.modules.sync.idempotency import make_idempotent
from crisper.modules.sync.responses import build_list_response
from crisper.modules.sync.schemas import RevisionHeaders
from crisper.modules.sync.service import HouseholdWrite

blueprint = Blueprint("shopping", __name__, url_prefix="/shopping-entries")


@blueprint.get("")
@blueprint.output_list(ShoppingEntryResponse, headers=RevisionHeaders)
def list_entries() -> Response:
    return build_list_response(get_member(), service.SELECT_ENTRIES_JSON)


@blueprint.post("")
@blueprint.input(ShoppingEntryCreate)
@make_idempotent(blueprint, ChangeType.SHOPPING)
@blueprint.output_object(ShoppingEntryResponse, status_code=201)
def create_entry(write: HouseholdWrite, json_data: ShoppingEntryCreate) -> ShoppingEntry:
    return service.create_entry(write, json_data)


@blueprint.patch("/<uuid:entry_id>")
@blueprint.input(ShoppingEntryUpdate)
@make_idempotent(blueprint, ChangeType.SHOPPING)
@blueprint.output_object(ShoppingEntryResponse)
def update_entry(
    write: HouseholdWrite, entry_id: UUID, json_data: ShoppingEntryUpdate
) -> ShoppingEntry:
    return service.update_entry(write, entry_id, json_data)


@blueprint.delete("/<uuid:entry_id>")
@make_idempotent(blueprint, ChangeType.SHOPPING)
@blueprint.output_no_content(headers=RevisionHeaders)
def delete_entry(write: HouseholdWrite, entry_id: UUID) -> None:
    service.delete_entry(write, entry_id)
