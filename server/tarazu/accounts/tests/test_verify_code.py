from datetime import timedelta

import pytest

from tarazu.accounts.models import User
from tarazu.accounts.tests.factories import SellerFactory
from tarazu.accounts.tests.helpers import (
    PHONE,
    get_last_pin,
    get_wrong_pin,
    request_code,
    submit_wrong_pins,
    verify_code,
)

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]


def fix_pins(monkeypatch, *pins):
    remaining_pins = iter(pins)
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(remaining_pins))


def test_first_sign_in_creates_a_seller_with_no_area():
    request_code()

    user = verify_code(get_last_pin(), language="hi").json()["user"]

    assert (user["phone"], user["areaId"], user["language"]) == (PHONE, None, "hi")


def test_seller_has_no_password_for_the_operator_site():
    request_code()
    verify_code(get_last_pin())

    assert not User.objects.get().has_usable_password()


def test_token_authenticates_the_existing_seller(anonymous_client):
    seller = SellerFactory(phone=PHONE)
    request_code()

    token = verify_code(get_last_pin()).json()["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert response.json()["id"] == str(seller.id)


@pytest.mark.parametrize("code", ["012345", "012 345", "०१२३४५"])
def test_accepts_a_pin_with_a_leading_zero_as_typed(code, monkeypatch):
    fix_pins(monkeypatch, 12345)
    request_code()

    assert verify_code(code).status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "abcdef", ""])
def test_malformed_pin_is_not_counted(code):
    request_code()

    assert list(verify_code(code).json()["fields"]) == ["code"]
    assert submit_wrong_pins(1).json()["attemptsRemaining"] == 4


def test_pin_works_once():
    request_code()
    verify_code(get_last_pin())

    assert verify_code(get_last_pin()).json()["code"] == "pin_expired"


def test_pin_does_not_work_for_another_number():
    request_code()

    assert verify_code(get_last_pin(), phone="9123456789").json()["code"] == "pin_expired"


def test_newer_pin_replaces_the_older_one(clock, monkeypatch):
    fix_pins(monkeypatch, 111111, 222222)
    request_code()
    clock.shift(timedelta(seconds=30))
    request_code()

    assert verify_code("111111").json()["code"] == "pin_incorrect"
    assert verify_code("222222").status_code == 200


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299, 200), (300, 422)])
def test_pin_expires_after_5_minutes(age_seconds, expected_status, clock):
    request_code()
    clock.shift(timedelta(seconds=age_seconds))

    assert verify_code(get_last_pin()).status_code == expected_status


def test_wrong_pins_count_down():
    request_code()

    bodies = [verify_code(get_wrong_pin()).json() for _ in range(4)]

    assert [body["attemptsRemaining"] for body in bodies] == [4, 3, 2, 1]


def test_fifth_wrong_pin_locks_the_number_for_15_minutes():
    request_code()

    response = submit_wrong_pins(5)

    assert (response.status_code, response.json()["retryAfterSeconds"]) == (423, 900)


def test_locked_number_refuses_the_correct_pin():
    request_code()
    submit_wrong_pins(5)

    assert verify_code(get_last_pin()).json()["code"] == "phone_locked"


@pytest.mark.parametrize("elapsed_seconds", [0, 899])
def test_locked_number_cannot_request_a_pin(elapsed_seconds, clock):
    request_code()
    submit_wrong_pins(5)
    clock.shift(timedelta(seconds=elapsed_seconds))

    response = request_code()

    assert response.status_code == 423
    assert response.json()["retryAfterSeconds"] == 900 - elapsed_seconds


def test_count_survives_a_resend(clock):
    request_code()
    submit_wrong_pins(4)
    clock.shift(timedelta(seconds=30))
    request_code()

    assert submit_wrong_pins(1).status_code == 423


def test_count_resets_when_the_lock_ends(clock):
    request_code()
    submit_wrong_pins(5)
    clock.shift(timedelta(minutes=15))
    request_code()

    assert submit_wrong_pins(1).json()["attemptsRemaining"] == 4


def test_count_resets_on_success(clock):
    request_code()
    submit_wrong_pins(4)
    verify_code(get_last_pin())
    clock.shift(timedelta(seconds=30))
    request_code()

    assert submit_wrong_pins(1).json()["attemptsRemaining"] == 4


def test_attempt_with_no_live_pin_is_not_counted(clock):
    request_code()
    clock.shift(timedelta(minutes=5))
    submit_wrong_pins(5)
    request_code()

    assert submit_wrong_pins(1).json()["attemptsRemaining"] == 4
