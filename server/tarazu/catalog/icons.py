import io
from typing import IO
from uuid import UUID

from django.core.exceptions import ValidationError
from django.urls import reverse
from PIL import Image, ImageOps

ICON_SIZE_PX = 128
MAX_SOURCE_SIZE_PX = 2000


def get_icon_path(icon_id: UUID) -> str:
    return reverse("category-icon", args=[icon_id])


def convert_icon_to_png(file: IO[bytes]) -> bytes:
    """Fit a PNG into a transparent square of `ICON_SIZE_PX`, or raise `ValidationError`."""
    try:
        with Image.open(file, formats=["PNG"]) as image:
            if max(image.size) > MAX_SOURCE_SIZE_PX:
                raise ValidationError("The icon is larger than 2,000 px. Choose a smaller one.")
            size = (ICON_SIZE_PX, ICON_SIZE_PX)
            icon = ImageOps.pad(image.convert("RGBA"), size, color=(0, 0, 0, 0))
    # Pillow reports a damaged PNG chunk as a SyntaxError.
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ValidationError("This file cannot be read as a PNG image.") from error
    icon.info.clear()
    output = io.BytesIO()
    icon.save(output, "PNG", optimize=True)
    return output.getvalue()
