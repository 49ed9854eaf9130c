from django.urls import reverse

QUEUE_URL = "/admin/orders/order/"


def get_order_url(order, action="change"):
    return reverse(f"admin:orders_order_{action}", args=[order.id])


def post_action(client, order, action, **data):
    """Submit an action from a page that showed `order`, then reload `order`."""
    data = {"version": order.version, **data}
    response = client.post(get_order_url(order, action), data, follow=True)
    order.refresh_from_db()
    return response


def list_queue(client, **filters):
    return client.get(QUEUE_URL, filters).context["orders"]


def list_rows(client, url, **filters):
    return list(client.get(url, filters).context["cl"].result_list)
