"""Flat drawings that stand in for sellers' photos."""

import io
from collections.abc import Callable

from PIL import Image, ImageDraw

PHOTO_SIZE = (1200, 900)
FLOOR_Y = 700
FLOOR_COLOR = "#7C6A58"

Canvas = ImageDraw.ImageDraw


def draw_newspapers(canvas: Canvas) -> None:
    for index, offset in enumerate((0, 24, -14, 18, -6, 14)):
        bottom = FLOOR_Y + 50 - index * 76
        sheet = (300 + offset, bottom - 70, 900 + offset, bottom)
        canvas.rounded_rectangle(sheet, 16, "#FFFFFF" if index % 2 else "#DFE4DF")
    canvas.rectangle((580, 296, 620, FLOOR_Y + 52), "#C8703A")


def draw_boxes(canvas: Canvas) -> None:
    for left, top, width, height in (
        (240, 450, 350, 300),
        (604, 480, 356, 270),
        (410, 190, 300, 256),
    ):
        box = (left, top, left + width, top + height)
        canvas.rounded_rectangle(box, 12, "#C8915A", outline="#B37D48", width=4)
        center = left + width // 2
        canvas.rectangle((center - 32, top, center + 32, top + 100), "#EBCFA3")
        label = (left + 36, top + height - 64, left + 130, top + height - 44)
        canvas.rounded_rectangle(label, 10, "#8A5A2B")


def draw_bottles(canvas: Canvas) -> None:
    colors = ("#8FD0CB", "#B9DDF2", "#7CC49A", "#B9DDF2")
    for index, (top, color) in enumerate(zip((360, 250, 320, 400), colors, strict=True)):
        left = 250 + index * 180
        canvas.rectangle((left + 52, top - 60, left + 108, top + 20), color)
        canvas.rounded_rectangle((left + 44, top - 96, left + 116, top - 56), 8, "#2F6FDE")
        canvas.rounded_rectangle((left, top, left + 160, FLOOR_Y + 50), 52, color)
        canvas.rectangle((left, top + 140, left + 160, top + 240), "#FFFFFF")


def draw_fridge(canvas: Canvas) -> None:
    canvas.rounded_rectangle((420, 110, 780, FLOOR_Y + 50), 36, "#D0543A")
    canvas.rectangle((420, 326, 780, 338), "#A63F2A")
    canvas.rounded_rectangle((456, 200, 476, 296), 10, "#F2F4F1")
    canvas.rounded_rectangle((456, 372, 476, 520), 10, "#F2F4F1")
    canvas.rounded_rectangle((650, 400, 730, 490), 6, "#F2C14E")


# The wall's colour and the drawing, by category name.
SCENES: dict[str, tuple[str, Callable[[Canvas], None]]] = {
    "Paper": ("#9DB0A5", draw_newspapers),
    "Cardboard": ("#D9CDB8", draw_boxes),
    "Plastic": ("#E4D9C8", draw_bottles),
    "Appliances": ("#B8C7D3", draw_fridge),
}


def draw_photo(category_name: str) -> bytes:
    """Return a JPEG of the category's scrap, on a floor in front of a wall."""
    wall_color, draw_scrap = SCENES[category_name]
    image = Image.new("RGB", PHOTO_SIZE, wall_color)
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, FLOOR_Y, *PHOTO_SIZE), FLOOR_COLOR)
    draw_scrap(canvas)
    output = io.BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()
