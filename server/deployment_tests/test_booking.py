from io import BytesIO

from PIL import Image

from deployment_tests.clients import receive_event


def test_booking_reaches_the_sellers_websocket(api_client, booking_body):
    with api_client.subscribe_to_updates() as websocket:
        order_id = api_client.post("/orders", booking_body).json()["id"]

        assert receive_event(websocket) == {"type": "order.changed", "orderId": order_id}


def test_operators_confirmation_reaches_the_seller(api_client, operator_client, order):
    with api_client.subscribe_to_updates() as websocket:
        operator_client.confirm_order(order, quoted_inr="310")
        order_id = receive_event(websocket)["orderId"]

    assert api_client.get(f"/orders/{order_id}").json()["quotedInr"] == 310


def test_photo_loads_from_its_signed_https_url(stack, api_client, anonymous_client, order):
    url = api_client.get(f"/orders/{order.id}").json()["photos"][0]["url"]

    assert url.startswith(f"{stack.url}/photos/")
    assert Image.open(BytesIO(anonymous_client.get(url).content)).size == (64, 48)
