from tarazu.orders.models import Collector

COLLECTORS_URL = "/admin/orders/collector/"


def test_collectors_phone_is_normalized(operator_client):
    operator_client.post(f"{COLLECTORS_URL}add/", {"name": "Ravi", "phone": "+91 98765 43210"})

    assert Collector.objects.get().phone == "+919876543210"


def test_collectors_invalid_phone_is_refused(operator_client):
    response = operator_client.post(f"{COLLECTORS_URL}add/", {"name": "Ravi", "phone": "12345"})

    assert "Enter a 10-digit mobile number" in response.text
