import contextlib
import threading
from typing import Any
from urllib.parse import urlsplit

from django.conf import settings
from django.core.management.base import BaseCommand

from dev.object_store import start_object_store


class Command(BaseCommand):
    help = "Runs an in-memory S3 server at OBJECT_STORE_URL until it is interrupted."
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        start_object_store(port=urlsplit(settings.AWS_S3_ENDPOINT_URL).port or 80)
        self.stdout.write(f"Object store is ready at {settings.AWS_S3_ENDPOINT_URL}")
        with contextlib.suppress(KeyboardInterrupt):
            threading.Event().wait()
