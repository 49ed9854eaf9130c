"""The production settings, on plain HTTP at loopback addresses and with the dev tools added."""

from dev.environment import add_instance_suffix, set_default_environment

set_default_environment(stack_name="tarazu_dev", object_store_port=9000)

from config.settings import *

# DEBUG stays off: its HTML error pages would replace the JSON errors that the app expects.
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"

DATABASES["default"]["NAME"] = add_instance_suffix(DATABASES["default"]["NAME"])

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

LOGGING["formatters"]["plain"] = {"format": "{levelname} {name} {message}", "style": "{"}
LOGGING["handlers"]["console"]["formatter"] = "plain"
LOGGING["loggers"]["celery"] = {"level": "WARNING"}
# The preview polls /dev/sms each second, and static files would bury the API's lines.
LOGGING["loggers"]["tarazu.request"] = {
    "filters": [lambda record: not record.route.startswith(("/dev/sms", "/static/"))]
}
