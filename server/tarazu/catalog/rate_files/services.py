"""The entry points of the operator site and of `manage.py import_rates`."""

from uuid import UUID

from django.db import transaction
from import_export.formats.base_formats import CSV, XLSX
from tablib import Dataset

from tarazu.accounts.models import User
from tarazu.accounts.services import lock_user
from tarazu.catalog.models import PendingRateFile, RateItem
from tarazu.catalog.rate_files.errors import RateFileError
from tarazu.catalog.rate_files.preview import ImportedRate
from tarazu.catalog.rate_files.reading import ROW_NUMBER_COLUMN, read_rate_file
from tarazu.catalog.rate_files.resources import RateItemResource
from tarazu.catalog.revisions import advance_catalog_revision
from tarazu.catalog.services import save_rate_items


def preview_rate_file(*, file_name: str, content: bytes) -> list[ImportedRate]:
    """Return what importing the file would do, or raise `RateFileError`."""
    return _match_rows(read_rate_file(file_name, content))


def import_rate_file(*, file_name: str, content: bytes, author: User | None) -> list[ImportedRate]:
    """Apply every row of the file, or raise `RateFileError` and apply none."""
    dataset = read_rate_file(file_name, content)
    with transaction.atomic():
        # Takes the catalog's write lock, so that the items cannot change once they are read.
        advance_catalog_revision()
        rates = _match_rows(dataset)
        save_rate_items(items=[rate.item for rate in rates], author=author, is_checked=True)
    return rates


@transaction.atomic
def save_pending_file(*, uploader: User, file_name: str, content: bytes) -> PendingRateFile:
    """Replace the uploader's pending file. Its new id keeps an older preview from applying it."""
    # Without this lock, two parallel uploads would both insert a row for `uploader`.
    lock_user(user_id=uploader.id)
    PendingRateFile.objects.filter(uploader=uploader).delete()
    return PendingRateFile.objects.create(uploader=uploader, name=file_name, content=content)


@transaction.atomic
def import_pending_file(*, uploader: User, file_id: UUID) -> tuple[str, list[ImportedRate]]:
    """Import and delete a pending file, and return its name and its rates.

    Raises `PendingRateFile.DoesNotExist` if it was already imported or replaced.
    """
    file = PendingRateFile.objects.select_for_update().get(id=file_id, uploader=uploader)
    rates = import_rate_file(file_name=file.name, content=bytes(file.content), author=uploader)
    file.delete()
    return file.name, rates


def export_rates_as_csv() -> bytes:
    # Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
    text: str = CSV().export_data(_export_dataset())
    return text.encode("utf-8-sig")


def export_rates_as_xlsx() -> bytes:
    content: bytes = XLSX().export_data(_export_dataset())
    return content


def _export_dataset() -> Dataset:
    return RateItemResource().export(RateItem.objects.filter_published().select_related("category"))


def _match_rows(dataset: Dataset) -> list[ImportedRate]:
    resource = RateItemResource()
    result = resource.import_data(dataset)
    # The library also catches programming and database errors, which are not the file's fault.
    unexpected_errors = result.base_errors + [row.errors[0] for row in result.error_rows]
    if unexpected_errors:
        raise unexpected_errors[0].error

    row_numbers = dataset[ROW_NUMBER_COLUMN]
    problems = [
        f"Row {row_numbers[row.number - 1]}: {' '.join(row.error.messages)}"
        for row in result.invalid_rows
    ]
    if problems:
        raise RateFileError(*problems)
    return resource.imported_rates
