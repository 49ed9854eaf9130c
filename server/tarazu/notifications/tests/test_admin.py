import pytest
from django.urls import reverse

from tarazu.common.tests.helpers import count_queries
from tarazu.notifications.models import SmsTemplate
from tarazu.notifications.tests.factories import SmsMessageFactory

pytestmark = pytest.mark.django_db


def test_list_query_count_is_constant(admin_client):
    url = reverse("admin:notifications_smsmessage_changelist")
    SmsMessageFactory()
    count_for_one_row = count_queries(admin_client, url)

    SmsMessageFactory.create_batch(49)

    assert count_queries(admin_client, url) == count_for_one_row


def test_pin_message_shows_its_text_without_the_pin(admin_client):
    message = SmsMessageFactory(template=SmsTemplate.PIN, variables={})

    response = admin_client.get(reverse("admin:notifications_smsmessage_change", args=[message.id]))

    assert "•••••• is your Tarazu PIN" in response.text
