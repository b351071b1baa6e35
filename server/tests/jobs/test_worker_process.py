"""Extraction through real Celery worker processes and a Redis of their own."""

import pytest

from tests.support.clients import read_json
from tests.support.extractions import RECEIPT_LINES
from tests.support.files import create_pdf
from tests.support.network import wait_until
from tests.support.processes import GatedWorkerProcess, WorkerProcess


@pytest.fixture
def redis_url(redis_process):
    return redis_process.url


async def extract_until_finished(employee, expense):
    """Repeat the call after each 202 or 503, as the app's outbox does."""

    async def get_final_response():
        response = await employee.extract_expense(expense)
        return None if response.status_code in (202, 503) else response

    return await wait_until(get_final_response)


async def wait_for_outcome(employee, expense):
    """Only pull, so that the worker has to recover the job by itself."""

    async def pull_outcome():
        record = await employee.pull_expense(expense)
        return record["extraction"] or record["extractionError"]

    return await wait_until(pull_outcome)


async def test_worker_reads_a_receipt(employee, advance):
    draft = await employee.create_draft(advance, create_pdf(RECEIPT_LINES))

    async with WorkerProcess():
        extraction = read_json(await extract_until_finished(employee, draft))

    assert (extraction["tax"], extraction["total"]) == ("15.00", "115.00")


async def test_job_of_a_killed_worker_is_finished_by_the_next(
    employee, draft, enqueue_job, tmp_path
):
    await enqueue_job(draft)
    async with GatedWorkerProcess(tmp_path) as worker:
        await worker.wait_for_extraction_start()

        worker.kill()
        worker.release_extractions()
        await worker.start()

        assert (await wait_for_outcome(employee, draft))["total"] == "115.00"


async def test_running_and_queued_jobs_survive_a_redis_restart(
    employee, advance, enqueue_job, redis_process, tmp_path
):
    drafts = [await employee.create_draft(advance) for _ in range(3)]
    for draft in drafts:
        await enqueue_job(draft)
    async with GatedWorkerProcess(tmp_path) as worker:
        await worker.wait_for_extraction_start()

        redis_process.kill()
        await redis_process.start()
        worker.release_extractions()

        extractions = [await wait_for_outcome(employee, draft) for draft in drafts]
    assert [extraction["total"] for extraction in extractions] == ["115.00"] * 3


async def test_job_fails_when_its_last_attempt_exceeds_the_time_limit(
    employee, draft, enqueue_job, database, tmp_path
):
    await enqueue_job(draft)
    database.execute("UPDATE extraction_job SET attempt_count = 2")

    async with GatedWorkerProcess(tmp_path, TIME_LIMIT="1"):
        assert await wait_for_outcome(employee, draft) == "extraction_failed"
