from datetime import UTC, datetime, timedelta


class FakeClock:
    """Starts at 09:00 UTC today, far from any midnight.

    Each reading adds a microsecond, so that no two are equal.
    """

    def __init__(self):
        self.now = datetime.now(UTC).replace(hour=9, minute=0, second=0, microsecond=0)

    def __call__(self):
        self.now += timedelta(microseconds=1)
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
