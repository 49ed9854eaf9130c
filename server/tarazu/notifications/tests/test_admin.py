import pytest
from django.urls import reverse

from tarazu.common.tests.helpers import count_queries
from tarazu.notifications.models import SmsTemplate
from tarazu.notifications.tests.factories import SmsMessageFactory

pytestmark = pytest.mark.django_db


def test_list_query_count_is_constant(admin_client):
    url = reverse("admin:notifications_smsmessage_changelist")
    SmsMessageFactory()
    expected_query_count = count_queries(admin_client, url)

    SmsMessageFactory.create_batch(49)

    assert count_queries(admin_client, url) == expected_query_count


def test_pin_message_shows_its_text_without_the_pin(admin_client):
    message = SmsMessageFactory(template=SmsTemplate.PIN, variables={})

    response = admin_client.get(reverse("admin:notifications_smsmessage_change", args=[message.id]))

    assert "•••••• is your Tarazu PIN" in response.text


def test_message_is_found_by_a_number_as_people_type_it(admin_client):
    message = SmsMessageFactory(phone="+919876543210")
    SmsMessageFactory(phone="+919876543211")
    url = reverse("admin:notifications_smsmessage_changelist")

    response = admin_client.get(url, {"q": "098765-43210"})

    assert list(response.context["cl"].result_list) == [message]
