from datetime import timedelta
from unittest import mock

import pytest

from tarazu.accounts.authentication import BearerTokenAuthentication
from tarazu.accounts.models import Token
from tarazu.accounts.tasks import purge_expired_credentials
from tarazu.accounts.tokens import issue_token

pytestmark = pytest.mark.usefixtures("clock")


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer unknown", "Bearer a b", "Token a", "Bearer é", "Bearer \x00"]
)
def test_refuses_a_missing_or_unknown_token(header, anonymous_client):
    response = anonymous_client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_stored_digest_is_not_a_key(seller, anonymous_client):
    issue_token(user=seller)

    headers = {"Authorization": f"Bearer {Token.objects.get().digest}"}

    assert anonymous_client.get("/me", headers=headers).status_code == 401


def test_authentication_is_one_query(seller, django_assert_num_queries):
    key = issue_token(user=seller)

    with django_assert_num_queries(1):
        user, _ = BearerTokenAuthentication().authenticate_credentials(key)

    assert user == seller


def test_profile_fields_load_in_one_more_query(api_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        api_client.get("/me")


def test_user_erased_during_the_request_gets_a_401(api_client, seller):
    with mock.patch("tarazu.accounts.authentication.record_token_use") as record_use:
        record_use.side_effect = lambda token: seller.delete()

        assert api_client.get("/me").status_code == 401


def test_sign_out_revokes_the_token(api_client):
    assert api_client.post("/auth/sign-out").status_code == 204
    assert api_client.get("/me").status_code == 401


def test_sign_out_keeps_other_devices(api_client, create_api_client, seller):
    other_device = create_api_client(seller)

    api_client.post("/auth/sign-out")

    assert other_device.get("/me").status_code == 200


def test_token_expires_after_30_days_without_use(api_client, clock):
    clock.shift(timedelta(days=30))

    assert api_client.get("/me").status_code == 401


def test_use_renews_the_token(api_client, clock):
    clock.shift(timedelta(days=29))
    api_client.get("/me")
    clock.shift(timedelta(days=29))

    assert api_client.get("/me").status_code == 200


def test_purge_deletes_only_expired_tokens(seller, clock, create_api_client):
    issue_token(user=seller)
    clock.shift(timedelta(days=30))
    recent_device = create_api_client(seller)

    purge_expired_credentials()

    assert Token.objects.count() == 1
    assert recent_device.get("/me").status_code == 200
