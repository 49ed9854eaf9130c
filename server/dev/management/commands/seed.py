import time

from botocore.exceptions import BotoCoreError, ClientError
from django.contrib.auth.models import Group
from django.core.files.storage import default_storage
from django.core.management.base import BaseCommand, CommandError
from django.db import transaction

from dev.seed.catalog import create_areas, create_categories, create_rates
from dev.seed.files import read_logins
from dev.seed.orders import create_orders, create_seller, restore_photos
from tarazu.accounts.models import User
from tarazu.areas.models import Area
from tarazu.backoffice.permissions import OPERATORS_GROUP_NAME

OBJECT_STORE_TIMEOUT_SECONDS = 60


class Command(BaseCommand):
    help = "Load sample data into an empty database, restore its photos, and print the test logins."

    def handle(self, *args: object, **options: object) -> None:
        logins = read_logins()
        wait_for_object_store()
        if Area.objects.exists():
            restore_photos()
        else:
            create_sample_data(logins)
        self.stdout.write(
            f"Test seller:   {logins['sellerPhone']} (the PIN appears in the preview's SMS panel)\n"
            f"Test operator: {logins['operatorUsername']} / {logins['operatorPassword']} at /admin/"
        )


def wait_for_object_store() -> None:
    """Wait for the bucket, since `npm run dev` starts the store alongside this command."""
    deadline = time.monotonic() + OBJECT_STORE_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        try:
            default_storage.listdir("")
            return
        except (BotoCoreError, ClientError):
            time.sleep(0.25)
    raise CommandError("The object store is not running: `npm run manage -- run_object_store`.")


@transaction.atomic
def create_sample_data(logins: dict[str, str]) -> None:
    operator = User.objects.create_user(
        logins["operatorUsername"], password=logins["operatorPassword"], is_staff=True
    )
    operator.groups.add(Group.objects.get(name=OPERATORS_GROUP_NAME))
    create_areas()
    create_categories()
    create_rates(operator)
    create_orders(create_seller(f"+91{logins['sellerPhone']}"), operator)
