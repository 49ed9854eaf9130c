"""The stack that Playwright drives, with its own database, object store and Redis keys."""

from dev.environment import set_default_environment

set_default_environment(stack_name="tarazu_e2e", object_store_port=9001)

from dev.settings import *

DATABASES["default"]["NAME"] += "_e2e"
ROOT_URLCONF = "dev.e2e.urls"
