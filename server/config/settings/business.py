from config.settings.environment import env

BUSINESS_NAME = env.str("BUSINESS_NAME")
SUPPORT_PHONE = env.str("SUPPORT_PHONE")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

DEFAULT_SLOT_CAPACITY = env.int("DEFAULT_SLOT_CAPACITY", default=8)
