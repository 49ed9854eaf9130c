import pytest
from django.test import Client

pytestmark = pytest.mark.django_db


def test_api_request_skips_sessions(client):
    assert not hasattr(client.get("/health").wsgi_request, "session")


@pytest.mark.parametrize("path", ["/admin/login/", "/privacy/delete"])
def test_page_refuses_a_post_without_a_csrf_token(path):
    assert Client(enforce_csrf_checks=True).post(path).status_code == 403


@pytest.mark.parametrize("path", ["/admin/login/", "/privacy/delete"])
def test_page_cannot_be_framed(path, client):
    assert client.get(path)["X-Frame-Options"] == "DENY"


def test_personal_data_is_not_cached(api_client):
    assert api_client.get("/me")["Cache-Control"] == "no-store"


def test_staff_session_does_not_authenticate_the_api(admin_client):
    assert admin_client.get("/me").status_code == 401


def test_response_echoes_the_proxys_request_id(client):
    response = client.get("/health", headers={"X-Request-ID": "0123456789abcdef"})

    assert response["X-Request-ID"] == "0123456789abcdef"


def test_malformed_request_id_is_replaced(client):
    response = client.get("/health", headers={"X-Request-ID": '"}{ forged'})

    assert response["X-Request-ID"].isalnum()
