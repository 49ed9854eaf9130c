import io
from datetime import timedelta

import openpyxl
import pytest
from django.core.management import CommandError, call_command
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from tarazu.catalog.models import RateChange, RateItem
from tarazu.catalog.rate_files import services
from tarazu.catalog.rate_files.errors import RateFileError
from tarazu.catalog.tests.factories import RateItemFactory

HEADER = "category,item,unit,rate,item_hi\n"


@pytest.fixture(autouse=True)
def newspaper(db):
    return RateItemFactory(
        category__name="Paper",
        name="Newspaper",
        name_hi="अख़बार",
        rate_inr=10,
        updated_at=timezone.now() - timedelta(days=9),
    )


def import_rows(*rows):
    content = (HEADER + "\n".join(rows)).encode()
    return services.import_rate_file(file_name="rates.csv", content=content, author=None)


def get_stored_rates():
    return dict(RateItem.objects.values_list("name", "rate_inr"))


def test_item_is_matched_whatever_its_case():
    import_rows("PAPER,newspaper,kg,12")

    assert get_stored_rates() == {"Newspaper": 12}


def test_new_item_is_added_beside_those_left_out():
    import_rows("Paper,Books,kg,8")

    assert get_stored_rates() == {"Newspaper": 10, "Books": 8}


def test_each_new_rate_enters_the_history():
    import_rows("Paper,Newspaper,kg,12", "Paper,Books,kg,8")

    assert set(RateChange.objects.values_list("previous_rate_inr", "rate_inr")) == {
        (10, 12),
        (None, 8),
    }


def test_unchanged_rate_is_marked_as_checked_without_history(newspaper):
    import_rows("Paper,Newspaper,kg,10.00")

    assert RateItem.objects.get().updated_at > newspaper.updated_at
    assert not RateChange.objects.exists()


def test_empty_optional_cell_keeps_the_stored_value():
    import_rows("Paper,Newspaper,kg,12,")

    assert RateItem.objects.get().name_hi == "अख़बार"


def test_retired_item_stays_retired():
    RateItem.objects.update(is_active=False)

    [rate] = import_rows("Paper,Newspaper,kg,12")

    assert not RateItem.objects.get().is_active
    assert rate.list_notes() == ["Retired: stays hidden from sellers"]


def test_one_bad_row_applies_nothing():
    with pytest.raises(RateFileError):
        import_rows("Paper,Newspaper,kg,12", "Paper,Books,kg,free")

    assert get_stored_rates() == {"Newspaper": 10}


def test_each_bad_row_is_named_with_its_cause():
    with pytest.raises(RateFileError) as refusal:
        import_rows(
            "Paper,Newspaper,kg,12",
            "",
            "Papr,Books,kg,8",
            "Paper,Books,ton,",
            "Paper,NEWSPAPER,kg,13",
            f"Paper,{'x' * 101},kg,8",
        )

    assert refusal.value.problems == (
        "Row 4: There is no category “Papr”. Did you mean “Paper”?",
        "Row 5: The unit “ton” is not kg or piece. The rate is empty.",
        "Row 6: “NEWSPAPER” is already in row 2.",
        f"Row 7: “{'x' * 30}…” is longer than 100 characters.",
    )


@pytest.mark.parametrize(
    ("unit_and_rate", "is_large_change"),
    [("kg,15", False), ("kg,15.01", True), ("kg,5", False), ("kg,4.99", True), ("piece,10", True)],
)
def test_change_above_half_is_large(unit_and_rate, is_large_change):
    [rate] = import_rows(f"Paper,Newspaper,{unit_and_rate}")

    assert rate.is_large_change == is_large_change


def test_query_count_is_the_same_for_1_and_50_rows(django_assert_num_queries):
    with CaptureQueriesContext(connection) as one_row_queries:
        import_rows("Paper,Books,kg,8")

    with django_assert_num_queries(len(one_row_queries)):
        import_rows(*(f"Paper,Item {index},kg,8" for index in range(50)))


@pytest.mark.parametrize(
    ("file_name", "export_rates"),
    [("rates.csv", services.export_rates_as_csv), ("rates.xlsx", services.export_rates_as_xlsx)],
)
def test_export_imports_back_unchanged(file_name, export_rates):
    RateItemFactory(category__name="+Metal", name='=SUM(A1), "x"', rate_inr="120000.55")
    RateItemFactory(name="007", search_terms="two  spaces", name_hi="'=quoted")

    rates = services.import_rate_file(file_name=file_name, content=export_rates(), author=None)

    assert [rate.is_unchanged for rate in rates] == [True] * 3


def test_exported_formula_stays_text():
    RateItem.objects.update(name="=SUM(A1)")

    sheet = openpyxl.load_workbook(io.BytesIO(services.export_rates_as_xlsx())).active

    assert (sheet["B2"].value, sheet["D2"].value) == ("'=SUM(A1)", 10)


class TestCommand:
    @pytest.fixture
    def rate_file(self, tmp_path):
        path = tmp_path / "rates.csv"
        path.write_text(HEADER + "Paper,Newspaper,kg,20")
        return path

    def test_file_is_imported(self, rate_file):
        call_command("import_rates", rate_file)

        assert get_stored_rates() == {"Newspaper": 20}

    def test_dry_run_prints_the_changes_and_saves_nothing(self, rate_file, capsys):
        call_command("import_rates", rate_file, "--dry-run")

        assert "₹10 / kg → ₹20 / kg (+100.0%; LARGE CHANGE)" in capsys.readouterr().out
        assert get_stored_rates() == {"Newspaper": 10}

    def test_refused_file_fails(self, rate_file):
        rate_file.write_text(HEADER + "Paper,Newspaper,kg,")

        with pytest.raises(CommandError, match="Row 2: The rate is empty"):
            call_command("import_rates", rate_file)

    def test_missing_file_fails(self, tmp_path):
        with pytest.raises(CommandError, match="Cannot read"):
            call_command("import_rates", tmp_path / "missing.csv")
