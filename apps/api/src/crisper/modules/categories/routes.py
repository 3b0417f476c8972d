from uuid import UUID

from flask import Response

from crisper.blueprints import Blueprint
from crisper.database import db
from crisper.modules.categories import service
from crisper.modules.categories.models import Category
from crisper.modules.categories.schemas import CategoryCreate, CategoryResponse, CategoryUpdate
from crisper.modules.sessions.guard import get_member
from crisper.modules.sync.responses import build_list_response
from crisper.modules.sync.service import begin_owner_write

blueprint = Blueprint("categories", __name__, url_prefix="/categories")


@blueprint.get("")
@blueprint.output_list(CategoryResponse)
def list_categories() -> Response:
    return build_list_response(get_member(), service.SELECT_CATEGORIES_JSON)


@blueprint.post("")
@blueprint.input(CategoryCreate)
@blueprint.output_object(CategoryResponse, status_code=201)
def create_category(json_data: CategoryCreate) -> Category:
    category = service.create_category(begin_owner_write(get_member()), json_data)
    db.session.commit()
    return category


@blueprint.patch("/<uuid:category_id>")
@blueprint.input(CategoryUpdate)
@blueprint.output_object(CategoryResponse)
def update_category(category_id: UUID, json_data: CategoryUpdate) -> Category:
    category = service.update_category(begin_owner_write(get_member()), category_id, json_data)
    db.session.commit()
    return category


@blueprint.delete("/<uuid:category_id>")
@blueprint.output_no_content()
def delete_category(category_id: UUID) -> None:
    service.delete_category(begin_owner_write(get_member()), category_id)
    db.session.commit()
