import pytest

from tarazu.accounts.models import User
from tarazu.accounts.tests.factories import SellerFactory
from tarazu.accounts.tests.helpers import (
    PHONE,
    get_last_pin,
    get_wrong_pin,
    request_code,
    submit_wrong_pins,
)
from tarazu.privacy.models import DeletionRequest
from tarazu.privacy.page_texts import ENGLISH_TEXTS, HINDI_TEXTS

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]


@pytest.fixture
def submit_phone(client, django_capture_on_commit_callbacks):
    def submit(phone=PHONE, language="en"):
        with django_capture_on_commit_callbacks(execute=True):
            return client.post(f"/privacy/delete?language={language}", {"phone": phone}).text

    return submit


def submit_pin(client, pin):
    return client.post("/privacy/delete/confirm", {"phone": PHONE, "pin": pin}).text


def test_config_links_to_the_notice_of_the_business(client, settings):
    settings.BUSINESS_NAME = "Sample Scrap Traders"

    notice_url = client.get("/config").json()["privacyPolicyUrl"]

    assert "Sample Scrap Traders runs Tarazu" in client.get(notice_url).text


@pytest.mark.parametrize(
    ("query", "browser_language", "expected"),
    [("?language=hi", "en", "hi"), ("", "hi-IN", "hi"), ("?language=../x", "fr", "en")],
)
def test_language_follows_the_parameter_then_the_browser(query, browser_language, expected, client):
    page = client.get(f"/privacy{query}", headers={"Accept-Language": browser_language}).text

    assert f'<html lang="{expected}">' in page


def test_every_text_has_a_hindi_version():
    assert HINDI_TEXTS.keys() == ENGLISH_TEXTS.keys()


def test_correct_pin_requests_deletion(client, submit_phone):
    seller = SellerFactory(phone=PHONE)
    submit_phone("98765 43210")

    assert "Request received" in submit_pin(client, get_last_pin())
    assert DeletionRequest.objects.get().id == seller.id


def test_wrong_pin_requests_nothing(client, submit_phone):
    SellerFactory(phone=PHONE)
    submit_phone()

    assert "Tries left: 4" in submit_pin(client, get_wrong_pin())
    assert not DeletionRequest.objects.exists()


def test_unknown_number_is_revealed_only_after_its_pin(client, submit_phone):
    assert "Enter your PIN" in submit_phone()
    assert "No account found" in submit_pin(client, get_last_pin())
    assert not User.objects.exists()


def test_sms_is_in_the_pages_language(submit_phone, sent_sms):
    submit_phone(language="hi")

    assert "OTP" in sent_sms[0].text


def test_invalid_number_stays_in_the_field_as_text(submit_phone):
    page = submit_phone('"><script>')

    assert "Enter a 10-digit mobile number" in page
    assert 'value="&quot;&gt;&lt;script&gt;"' in page


def test_shares_the_resend_limit_with_the_api(submit_phone, sent_sms):
    request_code()

    assert "You can ask for a new PIN in 1 min" in submit_phone()
    assert len(sent_sms) == 1


def test_shares_the_attempt_count_with_the_api(client):
    request_code()
    submit_wrong_pins(4)

    assert "Try again in 15 min" in submit_pin(client, get_wrong_pin())


def test_pin_step_without_a_number_returns_to_the_start(client):
    assert client.get("/privacy/delete/confirm")["Location"] == "/privacy/delete"


def test_return_to_the_start_keeps_the_language(client):
    page = client.get("/privacy/delete/confirm?language=hi", follow=True).text

    assert '<html lang="hi">' in page
