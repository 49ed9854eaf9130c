import requests

from deployment_tests.clients import RESPONSE_TIMEOUT_SECONDS
from deployment_tests.sms_inbox import list_texts, wait_for_pin
from deployment_tests.stack.processes import LOOPBACK, wait_until
from tarazu.notifications.models import SmsMessage, SmsStatus


def wait_for_failed_attempt(phone):
    wait_until(SmsMessage.objects.filter(phone=phone).exclude(last_error="").exists, "an error")


def wait_for_delivery(phone):
    wait_until(SmsMessage.objects.filter(phone=phone, status=SmsStatus.SENT).exists, "delivery")


def is_carrier_online(stack):
    url = f"http://{LOOPBACK}:{stack.ports['kannel-admin']}/status.txt"
    parameters = {"password": "REPLACE_ADMIN_PASSWORD"}
    return "(online" in requests.get(url, parameters, timeout=RESPONSE_TIMEOUT_SECONDS).text


def test_pin_arrives_after_a_gateway_outage(stack, create_outage, anonymous_client, phone):
    with create_outage("smsbox"):
        anonymous_client.request_pin(phone)
        wait_for_failed_attempt(phone)
    wait_for_delivery(phone)

    assert anonymous_client.verify_pin(phone, wait_for_pin(stack, phone)).status_code == 200


def test_pin_arrives_once_after_a_carrier_outage(stack, anonymous_client, phone):
    with stack.processes["fakesmsc"].stopped():
        wait_until(lambda: not is_carrier_online(stack), "Kannel to notice the outage")
        anonymous_client.request_pin(phone)
        wait_for_failed_attempt(phone)
    wait_for_delivery(phone)

    assert anonymous_client.verify_pin(phone, wait_for_pin(stack, phone)).status_code == 200
    assert len(list_texts(stack, phone)) == 1


def test_pin_arrives_after_the_worker_is_killed_while_sending_it(stack, anonymous_client, phone):
    claimed_messages = SmsMessage.objects.filter(phone=phone, attempt_count=1)
    # The frozen gateway holds the task in its request. Killing the gateway drops that request.
    with stack.processes["smsbox"].frozen():
        anonymous_client.request_pin(phone)
        wait_until(claimed_messages.exists, "the worker to claim the message")
        stack.processes["worker"].kill()
        stack.processes["smsbox"].kill()
    stack.start_processes()

    assert anonymous_client.verify_pin(phone, wait_for_pin(stack, phone)).status_code == 200
