from collections.abc import Sequence
from uuid import UUID

from flask import Response

from crisper.blueprints import Blueprint
from crisper.changes import ChangeType
from crisper.modules.items import history, service, splitting
from crisper.modules.items.models import Item
from crisper.modules.items.schemas import (
    NEXT_CURSOR_HEADER,
    HistoryHeaders,
    HistoryQuery,
    ItemBatchCreate,
    ItemCreate,
    ItemMerge,
    ItemResponse,
    ItemSplit,
    ItemUpdate,
)
from crisper.modules.sessions.guard import get_member
from crisper.modules.sync.idempotency import make_idempotent
from crisper.modules.sync.responses import build_list_response
from crisper.modules.sync.schemas import RevisionHeaders
from crisper.modules.sync.service import HouseholdWrite

blueprint = Blueprint("items", __name__, url_prefix="/items")


@blueprint.get("")
@blueprint.output_list(ItemResponse, headers=RevisionHeaders)
def list_active_items() -> Response:
    return build_list_response(get_member(), service.SELECT_ACTIVE_ITEMS_JSON)


@blueprint.get("/history")
@blueprint.input(HistoryQuery, location="query")
@blueprint.output_list(ItemResponse, headers=HistoryHeaders)
def list_closed_items(query_data: HistoryQuery) -> tuple[Sequence[Item], dict[str, str]]:
    page = history.list_closed_items(get_member().household_id, query_data)
    return page.items, {NEXT_CURSOR_HEADER: page.next_cursor} if page.next_cursor else {}


@blueprint.post("")
@blueprint.input(ItemCreate)
@make_idempotent(blueprint, ChangeType.ITEMS)
@blueprint.output_object(ItemResponse, status_code=201)
def create_item(write: HouseholdWrite, json_data: ItemCreate) -> Item:
    return service.create_items(write, [json_data])[0]


@blueprint.post("/batch")
@blueprint.input(ItemBatchCreate)
@make_idempotent(blueprint, ChangeType.ITEMS)
@blueprint.output_list(ItemResponse, status_code=201)
def create_items(write: HouseholdWrite, json_data: ItemBatchCreate) -> list[Item]:
    return service.create_items(write, json_data.items)


@blueprint.patch("/<uuid:item_id>")
@blueprint.input(ItemUpdate)
@make_idempotent(blueprint, ChangeType.ITEMS)
@blueprint.output_object(ItemResponse)
def update_item(write: HouseholdWrite, item_id: UUID, json_data: ItemUpdate) -> Item:
    return service.update_item(write, item_id, json_data)


@blueprint.delete("/<uuid:item_id>")
@make_idempotent(blueprint, ChangeType.ITEMS)
@blueprint.output_no_content(headers=RevisionHeaders)
def delete_item(write: HouseholdWrite, item_id: UUID) -> None:
    service.delete_item(write, item_id)


@blueprint.post("/<uuid:item_id>/split")
@blueprint.input(ItemSplit)
@make_idempotent(blueprint, ChangeType.ITEMS)
@blueprint.output_list(ItemResponse)
def split_item(write: HouseholdWrite, item_id: UUID, json_data: ItemSplit) -> list[Item]:
    return splitting.split_item(write, item_id, json_data)


@blueprint.post("/<uuid:item_id>/merge")
@blueprint.input(ItemMerge)
@make_idempotent(blueprint, ChangeType.ITEMS)
@blueprint.output_list(ItemResponse)
def merge_item(write: HouseholdWrite, item_id: UUID, json_data: ItemMerge) -> list[Item]:
    return [splitting.merge_item(write, item_id, json_data.part_id)]
