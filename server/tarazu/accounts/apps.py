from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "tarazu.accounts"

    def ready(self) -> None:
        from tarazu.accounts.pins import generate_pin_variables
        from tarazu.notifications.delivery import register_secret_provider
        from tarazu.notifications.models import SmsTemplate

        register_secret_provider(SmsTemplate.PIN, generate_pin_variables)
