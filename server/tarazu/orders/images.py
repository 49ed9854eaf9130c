"""Turns an upload into an upright JPEG and a thumbnail, both without metadata."""

import struct
from io import BytesIO
from typing import IO, NamedTuple

from PIL import ExifTags, Image

from tarazu.common.errors import ErrorCode, ServiceError

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 20_000_000
# Memory also grows with the number of rows, and time with the number of progressive JPEG scans.
MAX_SIDE_LENGTH = 20_000
MAX_SCAN_COUNT = 100
SCAN_MARKER = b"\xff\xda"
# "JPEG" also opens the multi-picture (MPO) files that many phones write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_LONG_SIDE = 1600
THUMBNAIL_LONG_SIDE = 320
JPEG_QUALITY = 82

# ImageOps.exif_transpose also rewrites the other EXIF tags, and fails if one is malformed.
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# What Pillow raises for a damaged file, depending on the format and on where the damage is.
DECODING_ERRORS = (
    OSError,
    SyntaxError,
    ValueError,
    IndexError,
    TypeError,
    struct.error,
    Image.DecompressionBombError,
)


class ProcessedPhoto(NamedTuple):
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def process_photo(upload: IO[bytes]) -> ProcessedPhoto:
    """Decode `upload` fully and encode it anew, or raise `photo_invalid`."""
    upload_content = upload.read()
    try:
        image = _decode_image(upload_content)
    except DECODING_ERRORS as error:
        raise ServiceError(
            ErrorCode.PHOTO_INVALID, "photo is not a complete JPEG, PNG or WebP image."
        ) from error
    width, height = image.size
    content = _encode_jpeg(image)
    _shrink_image(image, THUMBNAIL_LONG_SIDE)
    return ProcessedPhoto(content, _encode_jpeg(image), width, height)


def _decode_image(content: bytes) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    _validate_header(image, content)
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    image = _convert_to_8_bit(image)
    _shrink_image(image, PHOTO_LONG_SIDE)
    image = _convert_to_rgb(image)
    image.load()
    transposition = TRANSPOSITION_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def _validate_header(image: Image.Image, content: bytes) -> None:
    """Refuse a file that is too costly to decode, before its pixels are read."""
    if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_SIDE_LENGTH:
        raise ServiceError(
            ErrorCode.PHOTO_INVALID,
            f"photo is {image.width}x{image.height}; the limits are {MAX_PIXEL_COUNT} pixels "
            f"in all and {MAX_SIDE_LENGTH} on a side.",
        )
    if image.info.get("progressive") and content.count(SCAN_MARKER) > MAX_SCAN_COUNT:
        raise ServiceError(ErrorCode.PHOTO_INVALID, f"photo has over {MAX_SCAN_COUNT} scans.")


def _convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return `image` in a mode that Pillow resizes smoothly."""
    if image.mode == "I;16":
        # convert() alone clips 16-bit samples instead of scaling them.
        return image.point(lambda sample: sample / 256).convert("L")
    return image.convert("RGBA") if image.mode in {"1", "P"} else image


def _shrink_image(image: Image.Image, long_side: int) -> None:
    # With reducing_gap=1, a large JPEG is decoded at a fraction of its size.
    image.thumbnail((long_side, long_side), reducing_gap=1)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return `image` in RGB, with white for transparency."""
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    return image if image.mode == "RGB" else image.convert("RGB")


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    # The encoder writes no metadata unless asked to, except for the source's comment.
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return buffer.getvalue()
