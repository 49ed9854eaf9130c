"""Fills in the environment that the production settings require, for a local stack."""

import os

# Instance n shifts every port by 10 * n and has its own databases and Redis keys, so that several
# checkouts can run side by side.
INSTANCE = int(os.environ.get("TARAZU_INSTANCE", "0"))


def add_instance_suffix(name: str) -> str:
    return f"{name}_{INSTANCE}" if INSTANCE else name


def set_default_environment(*, stack_name: str, object_store_port: int) -> None:
    """Set each variable that is unset, so the first call in a process decides."""
    defaults = {
        "SECRET_KEY": "development-only-secret-key",
        "ALLOWED_HOSTS": "127.0.0.1,localhost",
        "PROXY_COUNT": "0",
        "PIN_REQUESTS_PER_IP_PER_HOUR": "100000",
        "BUSINESS_NAME": "Tarazu Recycling",
        "SUPPORT_PHONE": "+918000000000",
        "SUPPORT_EMAIL": "support@tarazu.example",
        "DATABASE_URL": "postgres://127.0.0.1:5432/tarazu",
        "REDIS_URL": "redis://127.0.0.1:6379/0",
        "REDIS_KEY_PREFIX": add_instance_suffix(stack_name),
        "OBJECT_STORE_URL": f"http://127.0.0.1:{object_store_port + 10 * INSTANCE}",
        "OBJECT_STORE_BUCKET": "tarazu",
        "OBJECT_STORE_ACCESS_KEY": "development",
        "OBJECT_STORE_SECRET_KEY": "development",
        "SMS_SENDER": "dev.sms.ConsoleSmsSender",
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
