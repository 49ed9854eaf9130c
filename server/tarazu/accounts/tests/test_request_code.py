from datetime import timedelta

import pytest

from tarazu.accounts.models import User
from tarazu.accounts.tests.factories import SellerFactory
from tarazu.accounts.tests.helpers import PHONE, get_last_pin, request_code, verify_code

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]


def request_four_codes(clock):
    """Request a PIN at 0, 1, 2 and 3 minutes, and return the last response."""
    response = request_code()
    for _ in range(3):
        clock.shift(timedelta(minutes=1))
        response = request_code()
    return response


def test_sends_the_pin_to_the_normalized_number(sent_sms):
    response = request_code("098765 43210")

    assert (response.status_code, response.json()) == (202, {"resendAfterSeconds": 30})
    assert [message.phone for message in sent_sms] == [PHONE]


def test_known_and_unknown_numbers_get_the_same_response(seller):
    assert request_code(seller.phone).content == request_code(PHONE).content


def test_creates_no_account():
    request_code()

    assert not User.objects.exists()


@pytest.mark.parametrize("phone", ["5876543210", "+9198242565487", "", None, ["9"], "98765\x00"])
def test_refuses_an_invalid_number(phone, sent_sms):
    response = request_code(phone)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["phone"])
    assert sent_sms == []


def test_ignores_a_stale_token():
    assert request_code(headers={"Authorization": "Bearer revoked"}).status_code == 202


def test_other_methods_do_not_count_as_a_request(anonymous_client):
    assert anonymous_client.put("/auth/request-code", {"phone": PHONE}).status_code == 405
    assert request_code().status_code == 202


def test_sms_is_in_the_language_of_the_request(sent_sms):
    request_code(language="hi")

    assert "OTP है" in sent_sms[0].text


def test_sms_falls_back_to_the_saved_language(sent_sms):
    SellerFactory(phone=PHONE, language="hi")

    request_code()

    assert "OTP है" in sent_sms[0].text


def test_resend_is_refused_before_30_seconds(clock):
    request_code()
    clock.shift(timedelta(seconds=29))

    response = request_code()

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert (response.json()["retryAfterSeconds"], response["Retry-After"]) == (1, "1")


def test_resend_is_allowed_at_30_seconds(clock):
    request_code()
    clock.shift(timedelta(seconds=30))

    assert request_code().status_code == 202


def test_refused_resend_keeps_the_live_pin():
    request_code()

    assert request_code().json()["hasLivePin"] is True
    assert verify_code(get_last_pin()).status_code == 200


def test_third_resend_reports_the_wait_until_the_hour_rolls(clock):
    assert request_four_codes(clock).json() == {"resendAfterSeconds": 57 * 60}


def test_fourth_resend_within_an_hour_is_refused(clock):
    request_four_codes(clock)
    clock.shift(timedelta(minutes=56, seconds=59))

    body = request_code().json()

    assert (body["retryAfterSeconds"], body["hasLivePin"]) == (1, False)


def test_resend_is_allowed_an_hour_after_the_first_pin(clock):
    request_four_codes(clock)
    clock.shift(timedelta(minutes=57))

    assert request_code().status_code == 202


def test_spellings_of_a_number_share_one_limit():
    request_code("9876543210")

    assert request_code("+91 ९८७६५-४३२१०").status_code == 429


def test_signing_in_does_not_reset_the_limit():
    request_code()
    verify_code(get_last_pin())

    assert request_code().status_code == 429


def test_forged_forwarded_address_does_not_lift_the_ip_limit(settings):
    settings.PIN_REQUESTS_PER_IP_PER_HOUR = 2
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}

    responses = [
        request_code(
            f"987654321{index}", headers={"X-Forwarded-For": f"192.0.2.{index}, 192.0.2.9"}
        )
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [202, 202, 429]
