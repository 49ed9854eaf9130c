from collections import Counter
from unittest import mock

import pytest

from tarazu.accounts.models import Token
from tarazu.accounts.pins import PinHasher
from tarazu.accounts.tests.helpers import get_last_pin, get_wrong_pin, request_code, verify_code
from tarazu.common.tests.helpers import run_in_parallel

pytestmark = pytest.mark.django_db(transaction=True)

REQUEST_COUNT = 12


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_parallel_requests_send_one_pin(sent_sms):
    responses = run_in_parallel([request_code] * REQUEST_COUNT)

    assert count_statuses(responses) == {202: 1, 429: REQUEST_COUNT - 1}
    assert len(sent_sms) == 1


def test_only_five_parallel_wrong_pins_are_checked():
    request_code()

    with mock.patch.object(PinHasher, "verify", wraps=PinHasher().verify) as verify_hash:
        responses = run_in_parallel([lambda: verify_code(get_wrong_pin())] * REQUEST_COUNT)

    assert verify_hash.call_count == 5
    assert count_statuses(responses) == {422: 4, 423: REQUEST_COUNT - 4}


def test_parallel_correct_pins_issue_one_token():
    request_code()

    responses = run_in_parallel([lambda: verify_code(get_last_pin())] * REQUEST_COUNT)

    assert count_statuses(responses) == {200: 1, 422: REQUEST_COUNT - 1}
    assert Token.objects.count() == 1
