"""Settings for pytest. conftest.py starts the object store."""

from dev.environment import set_default_environment

set_default_environment(stack_name="tarazu_test", object_store_port=9002)

from dev.settings import *

# Threads close their connections, so that the test database can be dropped.
DATABASES["default"]["CONN_MAX_AGE"] = 0

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
SMS_SENDER = "tarazu.notifications.tests.fakes.RecordingSmsSender"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
