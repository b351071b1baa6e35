"""Bytes in, invoice fields out. Imports no database, HTTP or Celery code."""
