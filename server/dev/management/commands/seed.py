from django.core.management.base import BaseCommand
from django.db import transaction

from dev.seed.catalog import create_areas, create_categories, create_rates
from dev.seed.files import read_logins
from tarazu.accounts.models import User
from tarazu.areas.models import Area


class Command(BaseCommand):
    help = "Load sample data into an empty database, and print the test logins."

    def handle(self, *args: object, **options: object) -> None:
        logins = read_logins()
        if not Area.objects.exists():
            create_sample_data(logins)
        self.stdout.write(
            f"Test seller:   {logins['sellerPhone']} (the PIN appears in the preview's SMS panel)\n"
            f"Test operator: {logins['operatorUsername']} / {logins['operatorPassword']} at /admin/"
        )


@transaction.atomic
def create_sample_data(logins: dict[str, str]) -> None:
    operator = User.objects.create_user(
        logins["operatorUsername"], password=logins["operatorPassword"], is_staff=True
    )
    create_areas()
    create_categories()
    create_rates(operator)
