"""Every server process of the stack runs under the 512 MB limit of deploy/systemd."""

import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import psutil
import pytest
from PIL import Image
from websockets import CloseCode, ConnectionClosedError

from deployment_tests.clients import receive_event
from deployment_tests.stack.stack import UNIT_BY_PROCESS
from tarazu.addresses.tests.factories import AddressFactory, build_address_body
from tarazu.orders.tests.factories import OrderDraftFactory, OrderFactory, OrderPhotoFactory
from tarazu.orders.tests.helpers import create_jpeg, encode_image, get_refusal

MEGABYTE = 1024 * 1024
RATE_FILE_HEADER = "category,item,unit,rate\n"


def get_invalid_fields(response):
    assert get_refusal(response) == (422, "validation_failed")
    return list(response.json()["fields"])


def upload_rate_file(operator_client, name, content):
    files = {"rate_file": (name, content)}
    return operator_client.submit_form("/admin/catalog/rateitem/import/", {}, files=files)


@pytest.mark.parametrize("name", UNIT_BY_PROCESS)
def test_process_memory_is_capped(stack, name):
    process = psutil.Process(stack.processes[name].pid)

    assert process.rlimit(psutil.RLIMIT_DATA) == (512 * MEGABYTE, 512 * MEGABYTE)


def test_upload_of_10_mb_is_accepted(api_client):
    content = create_jpeg().ljust(10 * MEGABYTE, b"\0")

    assert api_client.upload_photo(api_client.create_draft(), content).status_code == 201


@pytest.mark.parametrize("byte_count", [10 * MEGABYTE + 1, 11 * MEGABYTE], ids=["api", "nginx"])
def test_upload_over_10_mb_is_refused(api_client, byte_count):
    response = api_client.upload_photo(api_client.create_draft(), bytes(byte_count))

    assert get_refusal(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("image_format", "mode", "options"),
    [
        ("JPEG", "CMYK", {"progressive": True}),
        ("PNG", "RGBA", {"compress_level": 1}),
        ("WEBP", "RGBA", {"lossless": True, "method": 0}),
    ],
)
def test_20_megapixels_fit_in_memory(api_client, image_format, mode, options):
    content = encode_image(Image.new(mode, (5000, 4000), (9, 9, 9, 9)), image_format, **options)

    assert api_client.upload_photo(api_client.create_draft(), content).status_code == 201


@pytest.mark.parametrize(
    ("size", "image_format"),
    [((5000, 4001), "PNG"), ((12_000, 12_000), "PNG"), ((64, 48), "GIF")],
    ids=["over 20 megapixels", "144 megapixels", "another format"],
)
def test_image_is_refused(api_client, size, image_format):
    content = encode_image(Image.new("1", size), image_format)

    response = api_client.upload_photo(api_client.create_draft(), content)

    assert get_refusal(response) == (422, "photo_invalid")


def test_31st_upload_is_refused(seller, api_client):
    draft = OrderDraftFactory(user=seller)
    OrderPhotoFactory.create_batch(30, draft=draft)

    assert get_refusal(api_client.upload_photo(draft.id)) == (409, "upload_limit_reached")


def test_31st_draft_is_refused(seller, api_client):
    OrderDraftFactory.create_batch(30, user=seller)

    assert get_refusal(api_client.post("/orders/drafts")) == (409, "upload_limit_reached")


def test_json_body_over_64_kb_is_refused(api_client):
    response = api_client.post("/orders", {"notes": "x" * 64 * 1024})

    assert get_refusal(response) == (413, "payload_too_large")


def test_chunked_json_body_over_64_kb_is_refused(api_client):
    response = api_client.post("/orders", data=iter([b" " * 1024] * 65))

    assert get_refusal(response) == (413, "payload_too_large")


def test_websocket_message_over_1_kb_closes_the_socket(api_client):
    with api_client.connect_websocket() as websocket:
        websocket.send(json.dumps({"type": "authenticate", "token": "x" * 1024}))

        with pytest.raises(ConnectionClosedError) as error:
            receive_event(websocket)

    assert error.value.rcvd.code == CloseCode.MESSAGE_TOO_BIG


def test_11th_open_order_is_refused(seller, api_client, booking_body, slot_start):
    OrderFactory.create_batch(10, user=seller, slot_start=slot_start)

    response = api_client.post("/orders", booking_body)

    assert get_refusal(response) == (409, "open_order_limit_reached")


def test_21st_address_is_refused(seller, api_client):
    addresses = AddressFactory.create_batch(20, user=seller)

    response = api_client.post("/addresses", build_address_body(addresses[0], label="Shop"))

    assert get_refusal(response) == (409, "address_limit_reached")


def test_notes_over_500_characters_are_refused(api_client, booking_body):
    response = api_client.post("/orders", {**booking_body, "notes": "क" * 501})

    assert get_invalid_fields(response) == ["notes"]


def test_reason_over_500_characters_is_refused(api_client, order):
    response = api_client.post(f"/orders/{order.id}/cancel", {"reason": "क" * 501})

    assert get_invalid_fields(response) == ["reason"]


@pytest.mark.parametrize("field", ["label", "line1", "landmark"])
def test_address_field_over_200_characters_is_refused(seller, api_client, field):
    body = build_address_body(AddressFactory(user=seller), **{field: "क" * 201})

    assert get_invalid_fields(api_client.post("/addresses", body)) == [field]


@pytest.mark.parametrize("weight_kg", [0, 10_000.01, 1.005, "1e999999999"])
def test_weight_is_refused(api_client, booking_body, weight_kg):
    booking_body["items"][0]["estWeightKg"] = weight_kg

    assert get_invalid_fields(api_client.post("/orders", booking_body)) == ["items.0.estWeightKg"]


def test_rate_file_over_2_mb_is_refused(operator_client):
    response = upload_rate_file(operator_client, "rates.csv", b"x" * (2 * MEGABYTE + 1))

    assert "larger than 2 MB" in response.text


def test_rate_file_over_5000_rows_is_refused(operator_client):
    rows = "".join(f"Paper,Item {index},kg,14\n" for index in range(5001))

    response = upload_rate_file(operator_client, "rates.csv", RATE_FILE_HEADER + rows)

    assert "more than 5,000 rows" in response.text


def test_workbook_that_unzips_past_the_limit_is_refused(operator_client):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(100 * MEGABYTE))

    response = upload_rate_file(operator_client, "rates.xlsx", buffer.getvalue())

    assert "holds too much data" in response.text


def test_file_over_the_nginx_limit_is_refused_in_words(operator_client):
    response = upload_rate_file(operator_client, "rates.csv", bytes(11 * MEGABYTE))

    assert response.status_code == 413
    assert "This file is too large" in response.text
