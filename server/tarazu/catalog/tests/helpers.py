import io
from decimal import Decimal

import openpyxl
from PIL import Image

from tarazu.catalog.services import save_rate_items


def change_rate(item, rate_inr, author=None):
    item.rate_inr = Decimal(rate_inr)
    save_rate_items(items=[item], author=author, is_checked=False)


def create_png(size=(64, 32)):
    output = io.BytesIO()
    Image.new("RGBA", size, "white").save(output, "PNG")
    return output.getvalue()


def create_xlsx(*sheets):
    """Return a workbook with one sheet for each list of rows."""
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
