"""Files as people save them give the clean file's result, or a message that names the cause."""

import io
import zipfile

import pytest

from tarazu.catalog.rate_files.errors import RateFileError
from tarazu.catalog.rate_files.services import preview_rate_file
from tarazu.catalog.tests.factories import CategoryFactory
from tarazu.catalog.tests.helpers import create_xlsx

HEADER = "category,item,unit,rate\n"
CLEAN_CSV = HEADER + '"Iron, steel",Iron,kg,14\n"Iron, steel",Almirah,piece,1200\n'
CLEAN_ROWS = [
    ["category", "item", "unit", "rate"],
    ["Iron, steel", "Iron", "kg", 14],
    ["Iron, steel", "Almirah", "piece", 1200],
]
EXPECTED_RATES = [tuple(row) for row in CLEAN_ROWS[1:]]

CSV_VARIANTS = {
    "clean": CLEAN_CSV,
    "byte-order mark": "\ufeff" + CLEAN_CSV,
    "CRLF": CLEAN_CSV.replace("\n", "\r\n"),
    "CR": CLEAN_CSV.replace("\n", "\r"),
    "title row": "Rates by category and item, January\n\n" + CLEAN_CSV,
    "blank rows": CLEAN_CSV.replace("\n", "\n,,,\n\n"),
    "trailing separators": CLEAN_CSV.replace("\n", ",\n"),
    "space after a quoted cell": CLEAN_CSV.replace('",', '" ,'),
    "tabs": "".join("\t".join(map(str, row)) + "\n" for row in CLEAN_ROWS),
    "other header order, case and an extra column": (
        "Rate (₹),Notes, UNIT ,Item Name,Category\n"
        '14,rusty,kg,Iron,"iron,  STEEL"\n1200,,piece,Almirah,"Iron, steel"'
    ),
    "everything at once": (
        "\ufeffScrap rates, January;;;\r\n;;;\r\nCategory;Item;Unit;Rate\r\n"
        "Iron, steel;Iron;KG;Rs. 14\r\n\r\nIron, steel;Almirah;pcs;₹1,200\r\n"
    ),
}
XLSX_VARIANTS = {
    "clean": [CLEAN_ROWS],
    "title row and margin": [[["January"], [], *([None, *row] for row in CLEAN_ROWS)]],
    "cover sheet": [[["Read me"]], CLEAN_ROWS],
}


@pytest.fixture(autouse=True)
def create_category(db):
    CategoryFactory(name="Iron, steel")


def read_rates(file_name, content):
    items = [rate.item for rate in preview_rate_file(file_name=file_name, content=content)]
    return [(item.category.name, item.name, item.unit, item.rate_inr) for item in items]


def create_zip_bomb():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(21 * 1024 * 1024))
    return output.getvalue()


@pytest.mark.parametrize("variant", CSV_VARIANTS)
def test_csv_variant_reads_like_the_clean_file(variant):
    assert read_rates("rates.csv", CSV_VARIANTS[variant].encode()) == EXPECTED_RATES


@pytest.mark.parametrize("variant", XLSX_VARIANTS)
def test_xlsx_variant_reads_like_the_clean_file(variant):
    assert read_rates("RATES.XLSX", create_xlsx(*XLSX_VARIANTS[variant])) == EXPECTED_RATES


CSV_REFUSALS = {
    "not in the UTF-8 encoding": CLEAN_CSV.encode("utf-16"),
    "No header row": b"",
    "no rates below": HEADER.encode(),
    "column “unit” is missing": b"category,item,rate\nPaper,Books,12",
    "More than one column holds the “rate”": b"category,item,unit,rate,price\nPaper,Books,kg,1,2",
    "Row 2: There are more cells": f"{HEADER}Paper,Almirah,piece,1,200".encode(),
    "Row 3: There are more cells": b"category,item,unit,rate,item_hi\n\nPaper,Almirah,piece,1,200,",
    "has lost its Hindi": b'category,item,unit,rate,item_hi\n"Iron, steel",Iron,kg,14,????',
    "quotation mark that is not closed": f'{HEADER}Paper,"{"x" * 200_000}'.encode(),
    "Row 2: A quotation mark is not closed": (
        b'category,item,unit,rate,notes\n"Iron, steel",Iron,kg,14,"rusty\nPaper,Books,kg,12,\n'
    ),
    "“200” is not a Hindi name": (
        b'category,item,unit,rate,item_hi\n"Iron, steel",Almirah,piece,1,200'
    ),
    "more than 5,000 rows": (HEADER + "Paper,Books,kg,12\n" * 5001).encode(),
    "larger than 2 MB": bytes(2 * 1024 * 1024 + 1),
}
XLSX_REFUSALS = {
    "cannot be opened": CLEAN_CSV.encode(),
    "Several sheets have rates": create_xlsx(CLEAN_ROWS, CLEAN_ROWS),
    "too much data": create_zip_bomb(),
}


@pytest.mark.parametrize("cause", CSV_REFUSALS)
def test_csv_refusal_names_its_cause(cause):
    with pytest.raises(RateFileError, match=cause):
        read_rates("rates.csv", CSV_REFUSALS[cause])


@pytest.mark.parametrize("cause", XLSX_REFUSALS)
def test_xlsx_refusal_names_its_cause(cause):
    with pytest.raises(RateFileError, match=cause):
        read_rates("rates.xlsx", XLSX_REFUSALS[cause])


def test_other_file_type_is_refused():
    with pytest.raises(RateFileError, match="not a CSV or XLSX file"):
        read_rates("rates.xls", b"")
