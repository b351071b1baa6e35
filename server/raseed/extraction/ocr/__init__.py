"""Reads the text lines of a page image."""

import os

# ONNX Runtime reads this when it is imported. Its `disable_telemetry_events` comes too late to
# stop the uploader from starting.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
