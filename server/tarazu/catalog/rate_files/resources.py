"""The mapping between a file's columns and `RateItem`, for django-import-export."""

import difflib
import re
from collections.abc import Callable
from functools import cached_property, partial
from typing import Any

from django.core.exceptions import ValidationError
from import_export import fields, resources, widgets

from tarazu.catalog.models import Category, RateItem
from tarazu.catalog.rate_files.cells import clean_text, normalize_name, parse_rate, parse_unit
from tarazu.catalog.rate_files.preview import ImportedRate
from tarazu.catalog.rate_files.reading import OPTIONAL_COLUMNS, REQUIRED_COLUMNS, ROW_NUMBER_COLUMN
from tarazu.common.spreadsheets import escape_cell

CellRow = dict[str, Any]
ItemKey = tuple[str, str]


class CellWidget(widgets.Widget):
    """Parses a text cell. An empty optional cell gives None, which keeps the stored value."""

    def __init__(self, column: str, parse: Callable[[str], object]) -> None:
        super().__init__()
        self.column = column
        self.parse = parse

    def clean(self, value: str, row: CellRow | None = None, **kwargs: object) -> object:
        if value:
            return self.parse(value)
        if self.column in REQUIRED_COLUMNS:
            raise ValueError(f"The {self.column} is empty.")
        return None

    def render(self, value: object, obj: object = None, **kwargs: object) -> object:
        # A rate stays a number, so that a spreadsheet can calculate with it.
        return value if self.column == "rate" else escape_cell(str(value))


def create_field(column: str, attribute: str, parse: Callable[[str], object]) -> fields.Field:
    return fields.Field(attribute, column, CellWidget(column, parse), saves_null_values=False)


def parse_text(attribute: str, text: str) -> str:
    max_length = getattr(RateItem, attribute).field.max_length
    if len(text) > max_length:
        raise ValueError(f"“{text[:30]}…” is longer than {max_length} characters.")
    # Excel's plain "CSV" format writes a question mark for each Devanagari letter.
    if "??" in text:
        raise ValueError(f"“{text}” has lost its Hindi. Save the file as “CSV UTF-8” or as XLSX.")
    return text


def parse_hindi_name(text: str) -> str:
    # In a row that omits this cell, an unquoted rate of 1,200 puts its 200 here.
    if re.fullmatch(r"[0-9.]+", text):
        raise ValueError(
            f"“{text}” is not a Hindi name. "
            "Put a rate that has a comma, such as 1,200, in quotation marks."
        )
    return parse_text("name_hi", text)


class RateItemResource(resources.ModelResource):
    """Collects a file's rows in `imported_rates` and writes nothing. Use one per import."""

    category = create_field("category", "category", str)
    item = create_field("item", "name", partial(parse_text, "name"))
    unit = create_field("unit", "unit", parse_unit)
    rate = create_field("rate", "rate_inr", parse_rate)
    item_hi = create_field("item_hi", "name_hi", parse_hindi_name)
    search_terms = create_field("search_terms", "search_terms", partial(parse_text, "search_terms"))

    class Meta:
        model = RateItem
        fields = REQUIRED_COLUMNS + OPTIONAL_COLUMNS
        import_id_fields = ("category", "item")
        skip_diff = True
        use_transactions = False

    def __init__(self) -> None:
        super().__init__()
        self.fields["category"].widget = CellWidget("category", self.find_category)
        self.imported_rates: list[ImportedRate] = []
        self.first_row_numbers: dict[ItemKey, int] = {}

    @cached_property
    def categories_by_name(self) -> dict[str, Category]:
        return {normalize_name(category.name): category for category in Category.objects.all()}

    @cached_property
    def stored_items(self) -> dict[ItemKey, RateItem]:
        items = RateItem.objects.select_related("category").order_by()
        return {
            (normalize_name(item.category.name), normalize_name(item.name)): item for item in items
        }

    def find_category(self, name: str) -> Category:
        categories = self.categories_by_name
        key = normalize_name(name)
        if key in categories:
            return categories[key]
        similar_keys = difflib.get_close_matches(key[:100], categories, n=1)
        advice = (
            f"Did you mean “{categories[similar_keys[0]]}”?" if similar_keys else "Add it first."
        )
        raise ValueError(f"There is no category “{name}”. {advice}")

    def before_import_row(self, row: CellRow, **kwargs: object) -> None:
        key = get_item_key(row)
        first_row_number = self.first_row_numbers.setdefault(key, row[ROW_NUMBER_COLUMN])
        if all(key) and first_row_number != row[ROW_NUMBER_COLUMN]:
            raise ValidationError(f"“{row['item']}” is already in row {first_row_number}.")

    def get_instance(self, instance_loader: object, row: CellRow) -> RateItem | None:
        return self.stored_items.get(get_item_key(row))

    def after_init_instance(
        self, instance: RateItem, new: bool, row: CellRow, **kwargs: object
    ) -> None:
        if not new:
            # A difference in case or spacing alone is not an edit.
            row["item"] = instance.name
            for column in OPTIONAL_COLUMNS:
                stored_text = self.fields[column].get_value(instance)
                if row.get(column) == clean_text(stored_text):
                    row[column] = stored_text
        self.imported_rates.append(ImportedRate.capture(row[ROW_NUMBER_COLUMN], instance, new))

    def do_instance_save(self, instance: RateItem, is_create: bool) -> None:
        """Save nothing: `import_rate_file` saves all rows together, once every row is valid."""


def get_item_key(row: CellRow) -> ItemKey:
    return normalize_name(row["category"]), normalize_name(row["item"])
