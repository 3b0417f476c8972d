import io

from PIL import Image, ImageOps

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
    image = decode_image(data)
    # A new image inherits no EXIF, XMP or comment, and turns transparent areas white.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_image(data: bytes) -> Image.Image:
    try:
        with Image.open(io.BytesIO(data), formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise TooManyPixelsError
            image.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS), reducing_gap=1)
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    # Pillow reports a corrupt PNG chunk as a SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        message = f"Input should be a complete image in one of {', '.join(ACCEPTED_FORMATS)}"
        raise ValidationFailedError({"file": [message]}) from error
