from django.apps import AppConfig

from tarazu.notifications.senders import create_sms_sender


class NotificationsConfig(AppConfig):
    name = "tarazu.notifications"

    def ready(self) -> None:
        # A wrong SMS_SENDER stops the process at start, not at the first sign-in.
        create_sms_sender()
