from datetime import UTC, datetime, timedelta


class FakeClock:
    """Starts at the real time and moves one microsecond per reading, so that no two are equal."""

    def __init__(self):
        self.now = datetime.now(UTC)

    def __call__(self):
        self.now += timedelta(microseconds=1)
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
