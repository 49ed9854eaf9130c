import io
import sys
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from tarazu.catalog.rate_files.errors import RateFileError
from tarazu.catalog.rate_files.preview import ImportedRate, summarize_import
from tarazu.catalog.rate_files.reading import MAX_FILE_BYTES
from tarazu.catalog.rate_files.services import import_rate_file, preview_rate_file
from tarazu.catalog.selectors import describe_wide_rate_spreads


class Command(BaseCommand):
    help = "Import rates from a CSV or XLSX file: every row, or none if any row is invalid."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--dry-run", action="store_true", help="Print changes; save nothing.")

    def handle(self, *args: object, **options: Any) -> None:
        if isinstance(sys.stdout, io.TextIOWrapper):
            # The report has ₹ and Hindi, which the locale of a cron job may be unable to encode.
            sys.stdout.reconfigure(encoding="utf-8")
        path: Path = options["file"]
        try:
            with path.open("rb") as file:
                # One byte past the limit is enough for the reader to refuse the file.
                content = file.read(MAX_FILE_BYTES + 1)
            if options["dry_run"]:
                rates = preview_rate_file(file_name=path.name, content=content)
            else:
                rates = import_rate_file(file_name=path.name, content=content, author=None)
        except OSError as error:
            raise CommandError(f"Cannot read {path}: {error.strerror}.") from error
        except RateFileError as error:
            raise CommandError(f"Nothing was imported.\n{error}") from error

        for rate in rates:
            if not rate.is_unchanged:
                self.stdout.write(describe_imported_rate(rate))
        if options["dry_run"]:
            self.stdout.write(f"Dry run, nothing saved: {summarize_import(rates)}.")
            return
        self.stdout.write(f"Imported: {summarize_import(rates)}.")
        for warning in describe_wide_rate_spreads():
            self.stderr.write(warning, self.style.WARNING)


def describe_imported_rate(rate: ImportedRate) -> str:
    remarks = [rate.describe_rate_change(), *rate.list_notes()]
    if rate.is_large_change:
        remarks.insert(1, "LARGE CHANGE")
    old_rate = f"{rate.format_old_rate()} → " if rate.old else ""
    return (
        f"{rate.item.category} › {rate.item}: {old_rate}{rate.format_new_rate()} "
        f"({'; '.join(remarks)})"
    )
