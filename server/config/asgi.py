import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# ASGI runs each request in a new thread, so per-thread persistent connections would leak.
os.environ.setdefault("DATABASE_POOL_SIZE", "8")

http_application = get_asgi_application()

from tarazu.accounts.routing import websocket_urlpatterns  # noqa: E402 (needs loaded models)

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
