from datetime import UTC, datetime
from uuid import UUID

from apiflask.types import ResponsesObjectType
from flask import Response, request

from crisper.blueprints import Blueprint
from crisper.database import db
from crisper.modules.media import service
from crisper.modules.media.images import MAX_IMAGE_BYTES
from crisper.modules.media.models import MEDIA_PATH
from crisper.modules.media.schemas import MediaResponse, MediaUpload
from crisper.modules.sessions.guard import get_member, get_user_key
from crisper.rate_limits import limiter

UPLOAD_RATE_LIMIT = "20 per minute;200 per day"
MULTIPART_OVERHEAD_BYTES = 4096
IMAGE_RESPONSES: ResponsesObjectType = {
    200: {"description": "The image", "content": {"image/jpeg": {}}}
}

blueprint = Blueprint("media", __name__, url_prefix=MEDIA_PATH)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("")
@blueprint.input(MediaUpload, location="files")
@blueprint.output_object(MediaResponse, status_code=201)
@limiter.limit(UPLOAD_RATE_LIMIT, key_func=get_user_key)
def upload_media(files_data: MediaUpload) -> MediaResponse:
    household_id = get_member().household_id
    media = service.create_media(household_id, files_data.file.read(), datetime.now(UTC))
    db.session.commit()
    return MediaResponse(url=f"{MEDIA_PATH}/{media.id}")


@blueprint.get("/<uuid:media_id>")
@blueprint.doc(responses=IMAGE_RESPONSES)
def get_media(media_id: UUID) -> Response:
    media = service.get_media(get_member().household_id, media_id)
    return Response(media.jpeg_data, mimetype="image/jpeg")
