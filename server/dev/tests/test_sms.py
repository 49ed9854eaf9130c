import pytest

from dev.sms import ConsoleSmsSender, get_messages_key, get_redis


@pytest.fixture(autouse=True)
def _send_messages():
    get_redis().delete(get_messages_key())
    for phone, text in [("+919000000001", "a"), ("+919000000002", "b"), ("+919000000001", "c")]:
        ConsoleSmsSender().send(phone=phone, text=text, dlt_template_id=None)


def list_texts(client, query):
    return [message["text"] for message in client.get(f"/dev/sms{query}").json()]


def test_lists_one_numbers_messages_newest_first(client):
    assert list_texts(client, "?phone=%2B919000000001") == ["c", "a"]


def test_lists_all_numbers_without_a_phone(client):
    assert list_texts(client, "") == ["c", "b", "a"]
