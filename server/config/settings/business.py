import re

from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import env

BUSINESS_NAME = env.str("BUSINESS_NAME")
SUPPORT_PHONE = env.str("SUPPORT_PHONE")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

if not re.fullmatch(r"\+[0-9]{8,15}", SUPPORT_PHONE):
    raise ImproperlyConfigured(f"SUPPORT_PHONE must be an E.164 number, not {SUPPORT_PHONE!r}.")

DEFAULT_SLOT_CAPACITY = env.int("DEFAULT_SLOT_CAPACITY", default=8)
