import csv
import json
from pathlib import Path

SEED_DIRECTORY = Path(__file__).parent


def read_csv_rows(file_name: str) -> list[dict[str, str]]:
    with (SEED_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_logins() -> dict[str, str]:
    logins: dict[str, str] = json.loads((SEED_DIRECTORY / "logins.json").read_bytes())
    return logins
