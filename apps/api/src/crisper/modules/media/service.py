from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from crisper.database import db
from crisper.errors import NotFoundError
from crisper.modules.media.images import reencode_image
from crisper.modules.media.models import Media
from crisper.modules.sessions.caller import HouseholdRequiredError
from crisper.thread_pool import run_in_thread_pool


def create_media(household_id: UUID, image_data: bytes, now: datetime) -> Media:
    """Store image_data as a JPEG. Call it outside a transaction: encoding can take a second."""
    jpeg_data = run_in_thread_pool(reencode_image, image_data)
    media = Media(household_id=household_id, jpeg_data=jpeg_data, created_at=now)
    db.session.add(media)
    try:
        db.session.flush()
    except IntegrityError as error:
        # The household was deleted while the image was being encoded.
        raise HouseholdRequiredError from error
    return media


def get_media(household_id: UUID, media_id: UUID) -> Media:
    statement = select(Media).where(Media.household_id == household_id, Media.id == media_id)
    media = db.session.scalar(statement)
    if media is None:
        raise NotFoundError("media_not_found", f"media_id={media_id} does not exist")
    return media
