from django.urls import path

from tarazu.accounts.consumers import LiveUpdateConsumer

websocket_urlpatterns = [path("ws", LiveUpdateConsumer.as_asgi())]
