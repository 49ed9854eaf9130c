from celery import shared_task

from tarazu.accounts import pins, rate_limits, tokens


@shared_task
def purge_expired_credentials() -> None:
    pins.purge_expired_pins()
    rate_limits.purge_idle_counters()
    tokens.purge_expired_tokens()
