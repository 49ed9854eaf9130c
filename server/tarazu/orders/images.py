"""Turns an upload into an upright JPEG and a thumbnail, both without metadata."""

import struct
from io import BytesIO
from typing import IO, NamedTuple

from PIL import Image, ImageOps

from tarazu.common.errors import ErrorCode, ServiceError

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 20_000_000
# "JPEG" also opens the multi-picture (MPO) files that many phones write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_LONG_SIDE = 1600
THUMBNAIL_LONG_SIDE = 320
JPEG_QUALITY = 82

# What Pillow raises for a damaged file, depending on the format and on where the damage is.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, struct.error, Image.DecompressionBombError)


class ProcessedPhoto(NamedTuple):
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def process_photo(upload: IO[bytes]) -> ProcessedPhoto:
    """Decode `upload` fully and encode it anew, or raise `photo_invalid`."""
    try:
        image = _decode_image(upload)
    except DECODING_ERRORS as error:
        raise ServiceError(
            ErrorCode.PHOTO_INVALID, "photo is not a complete JPEG, PNG or WebP image."
        ) from error
    width, height = image.size
    content = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_LONG_SIDE, THUMBNAIL_LONG_SIDE), reducing_gap=1)
    return ProcessedPhoto(content, _encode_jpeg(image), width, height)


def _decode_image(upload: IO[bytes]) -> Image.Image:
    image: Image.Image = Image.open(upload, formats=ACCEPTED_FORMATS)
    # Only the header has been read so far.
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ServiceError(
            ErrorCode.PHOTO_INVALID,
            f"photo is {image.width}x{image.height}, above the limit of {MAX_PIXEL_COUNT} pixels.",
        )
    image = _convert_to_rgb(image)
    image.thumbnail((PHOTO_LONG_SIDE, PHOTO_LONG_SIDE), reducing_gap=1)
    image.load()
    ImageOps.exif_transpose(image, in_place=True)
    # The JPEG encoder would copy entries such as the comment.
    image.info.clear()
    return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return `image` in RGB, with transparent pixels on white and its EXIF orientation kept."""
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    foreground = image if image.mode == "RGBA" else image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    background.info = image.info
    return background


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
