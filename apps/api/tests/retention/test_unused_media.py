from datetime import timedelta

import pytest

from crisper.database import db
from crisper.modules.retention.service import delete_expired_rows
from tests.factories import ItemFactory, MediaFactory, get_current_time


@pytest.fixture
def media_url(household):
    return f"/media/{MediaFactory(household_id=household.id).id}"


def purge_after(app, day_count):
    with app.app_context(), db.session.begin():
        delete_expired_rows(get_current_time() + timedelta(days=day_count))


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (31, 404)])
def test_unused_photo_is_kept_for_30_days(
    app, member_client, item, media_url, day_count, expected_status
):
    purge_after(app, day_count)

    assert member_client.get(media_url).status_code == expected_status


@pytest.mark.parametrize("status", ["active", "used"])
def test_photo_of_an_item_is_kept(app, member_client, household, media_url, status):
    ItemFactory(household_id=household.id, receipt_image_url=media_url, status=status)

    purge_after(app, 31)

    assert member_client.get(media_url).status_code == 200
