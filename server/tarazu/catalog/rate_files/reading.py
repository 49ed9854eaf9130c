"""Turns an uploaded file into a table of text cells under the standard column names."""

import csv
import io
import re
import zipfile
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from pathlib import PurePath

import openpyxl
from openpyxl.worksheet.worksheet import Worksheet
from tablib import Dataset

from tarazu.catalog.rate_files.cells import clean_text, normalize_name
from tarazu.catalog.rate_files.errors import RateFileError

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_UNZIPPED_BYTES = 20 * 1024 * 1024
MAX_ROW_COUNT = 5000
MAX_COLUMN_COUNT = 50
MAX_HEADER_ROW_NUMBER = 30
# Excel's own limit. A damaged workbook can claim a far larger row number.
MAX_SHEET_ROW_NUMBER = 1_048_576
CSV_DELIMITERS = ",;\t|"

REQUIRED_COLUMNS = ("category", "item", "unit", "rate")
OPTIONAL_COLUMNS = ("item_hi", "search_terms")
ROW_NUMBER_COLUMN = "row_number"
# Keys are headings in lower case, with only their letters and digits.
COLUMNS_BY_HEADING = {
    "category": "category",
    **dict.fromkeys(("item", "itemname"), "item"),
    "unit": "unit",
    **dict.fromkeys(("rate", "rateinr", "raters", "price"), "rate"),
    **dict.fromkeys(("itemhi", "hindiname"), "item_hi"),
    "searchterms": "search_terms",
}

Row = Sequence[object]


def read_rate_file(file_name: str, content: bytes) -> Dataset:
    """Return the non-empty rows below the header, each with its row number in the file."""
    if len(content) > MAX_FILE_BYTES:
        raise RateFileError("The file is larger than 2 MB. Split it into smaller files.")
    suffix = PurePath(file_name).suffix.lower()
    if suffix == ".xlsx":
        return _read_xlsx(content)
    if suffix in (".csv", ".tsv", ".txt"):
        return _read_csv(content)
    raise RateFileError("This is not a CSV or XLSX file. Save it as one of these and try again.")


def _read_csv(content: bytes) -> Dataset:
    try:
        lines = io.StringIO(content.decode("utf-8-sig"), newline="").readlines()
    except UnicodeDecodeError as error:
        raise RateFileError(
            "The file is not in the UTF-8 encoding. Save it as “CSV UTF-8” or as XLSX."
        ) from error

    # Only the header is sniffed, since a title row or a decimal comma would mislead the sniffer.
    header_line = next(filter(_is_header_line, lines[:MAX_HEADER_ROW_NUMBER]), "")
    return _create_dataset(_iterate_csv_rows(lines, _sniff_delimiter(header_line)))


def _iterate_csv_rows(lines: list[str], delimiter: str) -> Iterator[Row]:
    # The added blank line is read as an empty row, unless an unclosed quoted cell includes it.
    # `strict=True` would detect that too, but it also refuses a space after a closing quote.
    reader = csv.reader([*lines, "\n"], delimiter=delimiter, skipinitialspace=True)
    row_count = 0
    row: Row = []
    try:
        for row in reader:
            row_count += 1
            yield row
    except csv.Error as error:
        raise RateFileError(
            f"Row {row_count + 1} cannot be read. Look for a quotation mark that is not closed."
        ) from error
    if row:
        raise RateFileError(f"Row {row_count}: A quotation mark is not closed.")


def _sniff_delimiter(line: str) -> str:
    try:
        return csv.Sniffer().sniff(line[:1000], delimiters=CSV_DELIMITERS).delimiter
    except csv.Error:
        return ","


def _is_header_line(line: str) -> bool:
    return _is_header_row(re.split(f"[{CSV_DELIMITERS}]", line, maxsplit=MAX_COLUMN_COUNT))


def _read_xlsx(content: bytes) -> Dataset:
    try:
        return _create_dataset(_iterate_sheet_rows(content))
    except RateFileError:
        raise
    # openpyxl has no error class of its own: a damaged file raises zip, XML, key and type errors.
    except Exception as error:
        raise RateFileError(
            "The file cannot be opened as an Excel workbook. It may be damaged or have a password."
        ) from error


def _iterate_sheet_rows(content: bytes) -> Iterable[Row]:
    members = zipfile.ZipFile(io.BytesIO(content)).infolist()
    if sum(member.file_size for member in members) > MAX_UNZIPPED_BYTES:
        raise RateFileError("The workbook holds too much data. Copy the rates into a new one.")

    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    rate_sheets = [
        sheet
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
        and any(map(_is_header_row, islice(_iterate_values(sheet), MAX_HEADER_ROW_NUMBER)))
    ]
    if len(rate_sheets) > 1:
        titles = ", ".join(f"“{sheet.title}”" for sheet in rate_sheets)
        raise RateFileError(f"Several sheets have rates: {titles}. Keep only the one to import.")
    return _iterate_values(rate_sheets[0]) if rate_sheets else []


def _iterate_values(sheet: Worksheet) -> Iterator[Row]:
    yield from sheet.iter_rows(
        max_row=MAX_SHEET_ROW_NUMBER, max_col=MAX_COLUMN_COUNT, values_only=True
    )


def _get_column(heading: object) -> str | None:
    return COLUMNS_BY_HEADING.get(re.sub(r"[\W_]", "", normalize_name(str(heading))))


def _is_header_row(row: Row) -> bool:
    return len({_get_column(heading) for heading in row} - {None}) > 1


def _find_column_indexes(header: Row) -> dict[str, int]:
    columns = [_get_column(heading) for heading in header]
    problems = [
        f"The column “{column}” is missing." for column in REQUIRED_COLUMNS if column not in columns
    ] + [
        f"More than one column holds the “{column}”. Keep only the one to import."
        for column, count in Counter(columns).items()
        if column and count > 1
    ]
    if problems:
        raise RateFileError(*problems)
    return {column: index for index, column in enumerate(columns) if column}


def _create_dataset(rows: Iterable[Row]) -> Dataset:
    numbered_rows = enumerate(rows, start=1)
    leading_rows = islice(numbered_rows, MAX_HEADER_ROW_NUMBER)
    header = next((row for _, row in leading_rows if _is_header_row(row)), None)
    if header is None:
        raise RateFileError(
            "No header row was found. The file needs the columns category, item, unit and rate, "
            "and a CSV file needs the UTF-8 encoding."
        )
    column_indexes = _find_column_indexes(header)

    records = []
    problems = []
    for row_number, row in numbered_rows:
        if not any(row):
            continue
        cells = [clean_text(value) for value in row] + [""] * (len(header) - len(row))
        values = [cells[index] for index in column_indexes.values()]
        if not any(values):
            continue
        if _has_shifted_cells(cells, len(header), column_indexes["rate"]):
            problems.append(
                f"Row {row_number}: There are more cells than columns. "
                "Put a value that has a comma, such as 1,200, in quotation marks."
            )
        records.append([row_number, *values])
        if len(records) > MAX_ROW_COUNT:
            raise RateFileError("The file has more than 5,000 rows. Split it into smaller files.")
    if problems:
        raise RateFileError(*problems)
    if not records:
        raise RateFileError("The file has no rates below its header row.")
    return Dataset(*records, headers=[ROW_NUMBER_COLUMN, *column_indexes])


def _has_shifted_cells(cells: list[str], column_count: int, rate_index: int) -> bool:
    """Detect an unquoted separator, which would turn a rate of 1,200 into 1."""
    surplus_cells = cells[column_count:]
    return any(surplus_cells) or (bool(surplus_cells) and cells[rate_index + 1][:1].isdigit())
