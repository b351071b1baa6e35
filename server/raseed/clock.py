"""The current time, which tests replace, and calendar days in the company's time zone."""

from collections.abc import Callable
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_day_bounds(instant: datetime, time_zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the start of the day that contains `instant` in `time_zone`, and of the next day."""
    day_start = datetime.combine(instant.astimezone(time_zone).date(), time.min, time_zone)
    return day_start, day_start + timedelta(days=1)
