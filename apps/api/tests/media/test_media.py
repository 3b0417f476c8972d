import io

import pytest
from PIL import ExifTags, Image

from crisper.database import db
from crisper.modules.media import service
from crisper.modules.media.images import MAX_IMAGE_BYTES, reencode_image
from crisper.modules.media.models import Media
from tests.factories import get_current_time, load_rows
from tests.helpers import get_error, get_invalid_fields


def encode_image(image_format="JPEG", size=(40, 20), mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_file(client, data):
    return client.post("/media", data={"file": (io.BytesIO(data), "receipt.jpg")})


@pytest.fixture
def store_image(member_client):
    """Return a function that uploads data and returns the image that the server then serves."""

    def store_image_from(data):
        url = upload_file(member_client, data).json["url"]
        return Image.open(io.BytesIO(member_client.get(url).data))

    return store_image_from


def test_another_member_can_read_an_upload(member_client, owner_client):
    url = upload_file(member_client, encode_image()).json["url"]

    response = owner_client.get(url)

    assert (response.status_code, response.mimetype) == (200, "image/jpeg")


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGBA")],
)
def test_image_is_stored_as_jpeg(store_image, image_format, mode):
    image = store_image(encode_image(image_format, mode=mode))

    assert (image.format, image.size) == ("JPEG", (40, 20))


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    jpeg_data = reencode_image(encode_image(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in jpeg_data


def test_exif_orientation_is_applied(store_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert store_image(encode_image(exif=exif)).size == (20, 40)


def test_malformed_exif_tag_is_ignored(store_image):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Sam"})
    text_tag, number_tag = ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)

    image = store_image(encode_image(exif=exif.tobytes().replace(text_tag, number_tag)))

    assert image.size == (20, 40)


def test_transparent_area_becomes_white(store_image):
    assert store_image(encode_image("PNG", mode="RGBA")).getpixel((0, 0)) == (255, 255, 255)


def test_large_image_is_downscaled(store_image):
    assert store_image(encode_image(size=(100, 6000))).size == (50, 3000)


@pytest.mark.parametrize(
    "data",
    [b"", b"<svg></svg>", encode_image("GIF"), encode_image(size=(400, 400))[:-1000]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_invalid_image_is_refused(member_client, data):
    response = upload_file(member_client, data)

    assert get_invalid_fields(response) == ["file"]


@pytest.mark.parametrize("form", [{}, {"file": "text"}])
def test_form_without_a_file_is_refused(member_client, form):
    response = member_client.post("/media", data=form, content_type="multipart/form-data")

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(MAX_IMAGE_BYTES, 201), (MAX_IMAGE_BYTES + 1, 413), (2 * MAX_IMAGE_BYTES, 413)],
)
def test_file_holds_at_most_10_mb(member_client, byte_count, expected_status):
    response = upload_file(member_client, encode_image().ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


@pytest.mark.parametrize("size", [(10_000, 5001), (20_000, 10_000)])
def test_image_over_50_megapixels_is_refused(member_client, size):
    response = upload_file(member_client, encode_image("PNG", size, mode="1"))

    assert get_error(response) == (413, "payload_too_large")


def test_no_connection_is_held_during_encoding(app, member_client, monkeypatch):
    with app.app_context():
        pool = db.engine.pool
    monkeypatch.setattr(service, "reencode_image", lambda _data: b"%d held" % pool.checkedout())

    url = upload_file(member_client, encode_image()).json["url"]

    assert member_client.get(url).data == b"0 held"


def test_upload_needs_a_household(invitee_client):
    assert upload_file(invitee_client, encode_image()).status_code == 403


def test_media_is_deleted_with_the_household(owner_client):
    assert upload_file(owner_client, encode_image()).status_code == 201

    owner_client.delete("/account")

    assert load_rows(Media) == []


def test_uploads_are_rate_limited(member_client, time_machine):
    time_machine.move_to(get_current_time(), tick=False)

    status_codes = [upload_file(member_client, encode_image()).status_code for _ in range(21)]

    assert status_codes == [201] * 20 + [429]
