"""When slots start and which of them can be booked. Every date is in India Standard Time."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

INDIA_TIME_ZONE = ZoneInfo("Asia/Kolkata")
SLOT_START_TIMES = (time(9), time(11), time(13), time(15), time(17))
SLOT_DURATION = timedelta(hours=2)
MIN_LEAD_TIME = timedelta(hours=3)
BOOKING_WINDOW_DAYS = 7


def get_today() -> date:
    return timezone.localdate(timezone=INDIA_TIME_ZONE)


def list_slot_starts(from_date: date, day_count: int = 1) -> list[datetime]:
    return [
        datetime.combine(from_date + timedelta(days=day_index), start_time, INDIA_TIME_ZONE)
        for day_index in range(day_count)
        for start_time in SLOT_START_TIMES
    ]


def is_slot_start(moment: datetime) -> bool:
    return moment.astimezone(INDIA_TIME_ZONE).time() in SLOT_START_TIMES


def get_booking_window() -> tuple[datetime, datetime]:
    """Return the earliest and the latest `slot_start` that a seller can book now, inclusive."""
    now = timezone.now().astimezone(INDIA_TIME_ZONE)
    last_date = now.date() + timedelta(days=BOOKING_WINDOW_DAYS - 1)
    return now + MIN_LEAD_TIME, datetime.combine(last_date, SLOT_START_TIMES[-1], INDIA_TIME_ZONE)
