"""The real worker, with a short lease and an extraction that waits until the test releases it."""

import os
import time
from datetime import timedelta
from pathlib import Path

from raseed.jobs import leases, recovery, runner
from raseed.worker import app, extract_document
from tests.support.extractions import EXTRACTION

__all__ = ["app"]


def extract_when_released(_content, **_company):
    gate_directory = Path(os.environ["GATE_DIRECTORY"])
    (gate_directory / f"started-{os.getpid()}").touch()
    while not (gate_directory / "released").exists():
        time.sleep(0.02)
    return EXTRACTION


runner.extract_fields = extract_when_released
runner.LEASE_RENEWAL_INTERVAL_SECONDS = 0.2
recovery.RECOVERY_INTERVAL_SECONDS = 1
leases.LEASE_DURATION = timedelta(seconds=1)
extract_document.time_limit = int(os.environ.get("TIME_LIMIT", extract_document.time_limit))
