"""Rolling-hour limits, counted on a locked row so that they hold across parallel requests."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from tarazu.accounts.models import RateLimitCounter

WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    min_interval: timedelta = timedelta(0)

    def get_wait_seconds(self, request_times: list[datetime], now: datetime) -> int:
        """Return the seconds until the next request is allowed, given sorted `request_times`."""
        allowed_at = now
        if request_times:
            allowed_at = max(allowed_at, request_times[-1] + self.min_interval)
        if len(request_times) >= self.max_count:
            allowed_at = max(allowed_at, request_times[-self.max_count] + WINDOW)
        return math.ceil((allowed_at - now).total_seconds())


def get_counter_key(client: str) -> str:
    """Return a keyed digest of `client`, so that no phone number or IP address is stored."""
    return salted_hmac(__name__, client, algorithm="sha256").hexdigest()


@transaction.atomic
def count_request(*, client: str, limit: RateLimit) -> int:
    """Count a request and return 0, or refuse it uncounted and return the seconds to wait."""
    counters = RateLimitCounter.objects.select_for_update()
    counter, _ = counters.get_or_create(key=get_counter_key(client))
    now = timezone.now()
    wait_seconds = limit.get_wait_seconds(counter.request_times, now)
    if wait_seconds == 0:
        counter.request_times = [time for time in counter.request_times if time > now - WINDOW]
        counter.request_times.append(now)
        counter.save()
    return wait_seconds


def get_wait_seconds(*, client: str, limit: RateLimit) -> int:
    counter = RateLimitCounter.objects.filter(key=get_counter_key(client)).first()
    return limit.get_wait_seconds(counter.request_times if counter else [], timezone.now())


def purge_idle_counters() -> None:
    RateLimitCounter.objects.filter(updated_at__lt=timezone.now() - WINDOW).delete()
