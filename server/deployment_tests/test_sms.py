from deployment_tests.sms_inbox import wait_for_pin, wait_for_text
from tarazu.notifications.models import SmsMessage
from tarazu.notifications.texts import render_stored_text, render_text


def test_pin_from_the_gateway_signs_in(stack, anonymous_client, phone):
    anonymous_client.request_pin(phone)

    response = anonymous_client.verify_pin(phone, wait_for_pin(stack, phone))

    assert response.json()["user"]["phone"] == phone


def test_hindi_pin_arrives_intact(stack, anonymous_client, phone):
    anonymous_client.request_pin(phone, language="hi")

    variables = {"pin": wait_for_pin(stack, phone)}
    expected_text = render_text(template="pin", language="hi", variables=variables)
    assert wait_for_text(stack, phone) == expected_text


def test_multipart_hindi_quote_keeps_its_rupee_sign(stack, api_client, operator_client, order):
    api_client.request("PATCH", "/me", json={"language": "hi"})

    operator_client.confirm_order(order, quoted_inr="120000")

    text = wait_for_text(stack, order.user.phone)
    assert "₹1,20,000" in text
    assert text == render_stored_text(SmsMessage.objects.get(phone=order.user.phone))
