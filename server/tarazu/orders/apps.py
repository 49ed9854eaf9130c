from django.apps import AppConfig


class OrdersConfig(AppConfig):
    name = "tarazu.orders"

    def ready(self) -> None:
        from tarazu.addresses.signals import address_updated
        from tarazu.orders.services.seller_actions import follow_address_update

        address_updated.connect(follow_address_update)
