"""Clients that use the stack as the app and an operator's browser do: through nginx, over TLS."""

import contextlib
import json
import ssl
from concurrent.futures import ThreadPoolExecutor
from urllib.parse import urljoin

import requests
from websockets.sync.client import connect

from deployment_tests.stack.processes import WAIT_TIMEOUT_SECONDS
from tarazu.orders.tests.helpers import create_jpeg

# Above nginx's longest timeout, so that reaching it means that a request hung.
RESPONSE_TIMEOUT_SECONDS = 70


class ApiClient:
    def __init__(self, stack, token=None):
        self.stack = stack
        self.token = token

    def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        return requests.request(
            method,
            urljoin(self.stack.url, path),
            headers={**authorization, **(headers or {})},
            verify=self.stack.certificate_path,
            timeout=RESPONSE_TIMEOUT_SECONDS,
            allow_redirects=False,
            **options,
        )

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, body=None, **options):
        return self.request("POST", path, json=body, **options)

    def request_pin(self, phone, language="en"):
        return self.post("/auth/request-code", {"phone": phone, "language": language})

    def verify_pin(self, phone, pin):
        return self.post("/auth/verify", {"phone": phone, "code": pin})

    def create_draft(self):
        return self.post("/orders/drafts").json()["id"]

    def upload_photo(self, draft_id, content=None):
        files = {"photo": ("photo.jpg", content or create_jpeg())}
        return self.post(f"/orders/{draft_id}/photos", files=files)

    def connect_websocket(self):
        context = ssl.create_default_context(cafile=self.stack.certificate_path)
        url = self.stack.url.replace("https://", "wss://") + "/ws"
        return connect(url, ssl=context, proxy=None, open_timeout=RESPONSE_TIMEOUT_SECONDS)

    @contextlib.contextmanager
    def subscribe_to_updates(self):
        with self.connect_websocket() as websocket:
            websocket.send(json.dumps({"type": "authenticate", "token": self.token}))
            assert receive_event(websocket) == {"type": "authenticated"}
            yield websocket


class OperatorClient(ApiClient):
    def __init__(self, stack):
        super().__init__(stack)
        self.cookies = {}

    def request(self, method, path, **options):
        headers = {"Origin": self.stack.url}
        response = super().request(method, path, headers, cookies=self.cookies, **options)
        self.cookies.update(response.cookies)
        return response

    def submit_form(self, path, fields, **options):
        data = {**fields, "csrfmiddlewaretoken": self.cookies["csrftoken"]}
        return self.post(path, data=data, **options)

    def sign_in(self, username, password):
        self.get("/admin/login/")
        return self.submit_form("/admin/login/", {"username": username, "password": password})

    def confirm_order(self, order, quoted_inr):
        fields = {"version": order.version, "quoted_inr": quoted_inr}
        response = self.submit_form(f"/admin/orders/order/{order.id}/confirm/", fields)
        assert response.status_code == 302


def receive_event(websocket):
    return json.loads(websocket.recv(timeout=WAIT_TIMEOUT_SECONDS))


def send_in_parallel(send_request, arguments):
    """Call `send_request` with each of `arguments`, each on its own thread and connection."""
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(send_request, arguments))
