"""Decodes an uploaded picture and re-encodes it for phones."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageCms, ImageOps

from tidings.core.errors import FieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_MEGAPIXELS = 64
MAX_OUTPUT_SIZE = (1600, 1600)
WEBP_QUALITY = 82
UNREADABLE_IMAGE_MESSAGE = "This file can’t be read as a picture. Choose a JPEG, PNG, WebP or GIF."
PIXEL_LIMIT_MESSAGE = f"This picture is too large. Choose one of up to {MAX_MEGAPIXELS} megapixels."


def decode_image(stream: IO[bytes]) -> Image.Image:
    """Return the picture in `stream` upright, in sRGB and within MAX_OUTPUT_SIZE."""
    try:
        with Image.open(stream, formats=ACCEPTED_FORMATS) as source:
            # Image.open has read only the header.
            if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
                raise FieldError("file", PIXEL_LIMIT_MESSAGE)
            return _normalize_image(source)
    except Image.DecompressionBombError as error:
        raise FieldError("file", PIXEL_LIMIT_MESSAGE) from error
    # Pillow raises SyntaxError or ValueError for some damaged files.
    except (OSError, SyntaxError, ValueError, ImageCms.PyCMSError) as error:
        raise FieldError("file", UNREADABLE_IMAGE_MESSAGE) from error


def encode_webp(image: Image.Image) -> BytesIO:
    """Encode `image` without metadata, which the WebP encoder writes only on request."""
    buffer = BytesIO()
    image.save(buffer, "WEBP", quality=WEBP_QUALITY)
    buffer.seek(0)
    return buffer


def _normalize_image(source: Image.Image) -> Image.Image:
    # A JPEG then decodes at a reduced scale, in a fraction of the time and memory.
    source.draft(None, MAX_OUTPUT_SIZE)
    # convert() clips 16-bit grayscale to white instead of scaling it.
    if source.mode == "I;16":
        source = source.point(lambda value: value / 256)
    image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    image.thumbnail(MAX_OUTPUT_SIZE, Image.Resampling.LANCZOS)
    ImageOps.exif_transpose(image, in_place=True)
    # Phone photos are in Display P3, and look dull if the profile is only dropped.
    if source.mode in ("RGB", "RGBA") and (profile := source.info.get("icc_profile")):
        srgb_profile = ImageCms.createProfile("sRGB")
        ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile, inPlace=True)
    return image
