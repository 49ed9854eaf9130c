import socket

import pytest
from django.db import transaction

from tarazu.common.live_updates import publish_rates_changed


@pytest.mark.django_db(transaction=True)
def test_frozen_redis_is_logged_and_not_raised(settings, caplog):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        layer = settings.CHANNEL_LAYERS["default"]
        address = f"redis://127.0.0.1:{silent_server.getsockname()[1]}"
        hosts = [{**layer["CONFIG"]["hosts"][0], "address": address}]
        settings.CHANNEL_LAYERS = {"default": {**layer, "CONFIG": {"hosts": hosts}}}

        with transaction.atomic():
            publish_rates_changed()

    assert "Timeout" in caplog.text
