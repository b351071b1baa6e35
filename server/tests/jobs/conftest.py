import pytest

from raseed.jobs import requests


@pytest.fixture
def enqueue_job(employee, database, monkeypatch):
    """A function that calls the extract route without waiting, and returns the job's id."""

    async def enqueue_expense(expense):
        with monkeypatch.context() as patch:
            patch.setattr(requests, "MAX_WAIT_SECONDS", 0)
            assert (await employee.extract_expense(expense)).status_code == 202
        query = "SELECT id FROM extraction_job WHERE expense_id = %s"
        return database.execute(query, [expense["id"]]).fetchone()[0]

    return enqueue_expense
