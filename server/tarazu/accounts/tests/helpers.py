from django.test import TestCase
from rest_framework.test import APIClient

from tarazu.notifications.tests.fakes import RecordingSmsSender

PHONE = "+919876543210"


def request_code(phone=PHONE, *, headers=None, **body):
    """POST /auth/request-code, and run the task that sends the SMS."""
    with TestCase.captureOnCommitCallbacks(execute=True):
        return APIClient().post("/auth/request-code", {"phone": phone, **body}, headers=headers)


def verify_code(code, phone=PHONE, **body):
    return APIClient().post("/auth/verify", {"phone": phone, "code": code, **body})


def get_last_pin():
    return RecordingSmsSender.messages[-1].text[:6]


def get_wrong_pin():
    return f"{(int(get_last_pin()) + 1) % 1_000_000:06d}"


def submit_wrong_pins(count):
    """Submit `count` incorrect PINs, and return the last response."""
    return [verify_code(get_wrong_pin()) for _ in range(count)][-1]
