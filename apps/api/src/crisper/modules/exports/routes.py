from datetime import UTC, datetime

from apiflask.types import ResponsesObjectType
from flask import Response

from crisper.blueprints import Blueprint
from crisper.modules.exports import service
from crisper.modules.exports.schemas import AccountExportResponse
from crisper.modules.sessions.guard import get_caller, get_member

CSV_RESPONSES: ResponsesObjectType = {
    200: {"description": "The active items", "content": {"text/csv": {}}}
}

blueprint = Blueprint("exports", __name__)


@blueprint.get("/items/export.csv")
@blueprint.doc(responses=CSV_RESPONSES)
def export_inventory() -> Response:
    body = service.export_inventory(get_member())
    return build_download_response(body, "text/csv", "crisper-inventory.csv")


@blueprint.get("/account/export")
@blueprint.output_object(AccountExportResponse)
def export_account() -> Response:
    body = service.export_account(get_caller(), datetime.now(UTC))
    return build_download_response(body, "application/json", "crisper-account.json")


def build_download_response(body: bytes | str, mimetype: str, filename: str) -> Response:
    response = Response(body, mimetype=mimetype)
    response.headers.set("Content-Disposition", "attachment", filename=filename)
    return response
