import re

import pytest

from tarazu.accounts.tests.helpers import PHONE, get_last_pin


@pytest.fixture
def export_response(seller_with_history, create_api_client):
    return create_api_client(seller_with_history).get("/me/export")


def test_has_every_personal_text(export_response):
    expected = {"label", "street", "landmark", "notes", "reason", "problem", "resolution"}

    assert set(re.findall(r"private (\w+)", export_response.text)) == expected


def test_has_the_receipt(export_response):
    assert export_response.json()["orders"][2]["receiptLines"][0]["quantity"] == 10


def test_photo_links_work(export_response, anonymous_client):
    export = export_response.json()
    photos = export["orders"][2]["photos"] + export["draftPhotos"]

    assert [anonymous_client.get(photo["url"]).status_code for photo in photos] == [200, 200]


def test_has_sms_texts_without_the_pin(export_response):
    texts = [message["text"] for message in export_response.json()["smsMessages"]]

    assert len(texts) == 2
    assert get_last_pin() not in "".join(texts)


def test_has_nothing_of_another_seller(seller_with_history, api_client):
    text = api_client.get("/me/export").text

    assert "private" not in text
    assert PHONE not in text
