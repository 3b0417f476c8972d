import io

from PIL import ExifTags, Image, ImageOps

from crisper.errors import PayloadTooLargeError, ValidationFailedError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
# Keeps the print of a long receipt legible.
MAX_STORED_SIDE_PIXELS = 3000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 80


class TooManyPixelsError(PayloadTooLargeError):
    def __init__(self) -> None:
        super().__init__(f"The image exceeds {MAX_IMAGE_PIXELS} pixels")


def reencode_image(data: bytes) -> bytes:
    """Return data as an upright JPEG without metadata, or raise an ApiError if it is invalid."""
    if len(data) > MAX_IMAGE_BYTES:
        raise PayloadTooLargeError(f"The image exceeds {MAX_IMAGE_BYTES} bytes")
    output = io.BytesIO()
    decode_image(data).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_image(data: bytes) -> Image.Image:
    try:
        with Image.open(io.BytesIO(data), formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise TooManyPixelsError
            image.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS), reducing_gap=1)
            return copy_upright_pixels(image)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    # Pillow reports a corrupt PNG chunk as SyntaxError and a corrupt orientation as IndexError.
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        message = f"Input should be a complete image in one of {', '.join(ACCEPTED_FORMATS)}"
        raise ValidationFailedError({"file": [message]}) from error


def copy_upright_pixels(image: Image.Image) -> Image.Image:
    """Return image on a white canvas, which inherits no EXIF, XMP or comment."""
    pixels = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(pixels, mask=pixels)
    # exif_transpose serializes the other tags of its argument, and raises if one is malformed.
    canvas.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation)
    return ImageOps.exif_transpose(canvas)
