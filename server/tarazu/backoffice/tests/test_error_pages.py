from unittest.mock import patch

import pytest
from django.test import Client

from tarazu.backoffice.tests.helpers import QUEUE_URL

START_PAGE_LINK = 'href="/admin/">Go to the start page'


@pytest.mark.parametrize(
    ("url", "expected_status", "expected_heading"),
    [
        ("/admin/catalog/rateitem/?category__name=Paper", 400, "That request is not valid"),
        ("/admin/backoffice/staffaccount/", 403, "No access"),
        ("/admin/unknown/", 404, "Page not found"),
    ],
)
def test_error_page_links_to_the_start_page(
    operator_client, url, expected_status, expected_heading
):
    response = operator_client.get(url)

    assert response.status_code == expected_status
    assert f"<h1>{expected_heading}</h1>" in response.text
    assert START_PAGE_LINK in response.text


def test_expired_form_links_to_the_start_page():
    page = Client(enforce_csrf_checks=True).post("/admin/login/").text

    assert "This page has expired" in page
    assert START_PAGE_LINK in page


def test_public_error_page_links_to_the_notice_and_not_to_the_operator_site(client):
    page = client.get("/privacy/unknown").text

    assert 'href="/privacy"' in page
    assert "/admin" not in page


def test_unknown_host_gets_the_400_page(client):
    response = client.get("/admin/", headers={"Host": "other.example"})

    assert "That request is not valid" in response.text


def test_server_error_offers_a_retry(operator_client):
    operator_client.raise_request_exception = False

    with patch("tarazu.backoffice.orders.selectors.load_rows", side_effect=RuntimeError):
        response = operator_client.get(QUEUE_URL)

    assert response.status_code == 500
    assert 'href="">Try again' in response.text
