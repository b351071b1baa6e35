"""Races between the employee and the finance office. Each assertion holds in every interleaving."""

import asyncio
import random

import pytest

from tests.support.clients import read_json

pytestmark = pytest.mark.parametrize("seed", range(3))


@pytest.fixture
def send_concurrently(seed):
    generator = random.Random(seed)

    async def send_after_jitter(request):
        await asyncio.sleep(generator.uniform(0, 0.005))
        return await request

    return lambda *requests: asyncio.gather(*map(send_after_jitter, requests))


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


async def test_submit_and_budget_cut_exclude_each_other(
    finance, employee, advance, draft, send_concurrently
):
    responses = await send_concurrently(
        employee.submit_expense(draft, totalMinor=60_000),
        finance.update_advance(advance, budgetMinor=50_000),
    )

    assert get_status_codes(responses) == [200, 409]


async def test_submit_and_settlement_exclude_each_other(
    finance, employee, advance, draft, send_concurrently
):
    responses = await send_concurrently(
        employee.submit_expense(draft), finance.settle_advance(advance)
    )

    assert get_status_codes(responses) == [200, 409]


async def test_approval_and_rejection_exclude_each_other(
    finance, employee, advance, send_concurrently
):
    expense = await employee.create_submitted_expense(advance)

    responses = await send_concurrently(
        finance.approve_expense(expense), finance.reject_expense(expense)
    )

    assert get_status_codes(responses) == [200, 409]


async def test_acceptance_and_new_terms_exclude_each_other(finance, employee, send_concurrently):
    advance = await finance.create_advance(employee)

    responses = await send_concurrently(
        employee.accept_advance(advance), finance.update_advance(advance, termsText="New terms.")
    )

    assert get_status_codes(responses) == [200, 409]


async def test_mixed_traffic_never_exceeds_the_budget(
    finance, employee, advance, send_concurrently
):
    async def submit_and_decide(draft, decide_expense):
        response = await employee.submit_expense(draft, totalMinor=22_000)
        if response.status_code != 409:
            read_json(await decide_expense(read_json(response)["expense"]))

    async def cut_budget_and_settle():
        for budget_minor in (90_000, 70_000, 50_000, 30_000):
            await finance.update_advance(advance, budgetMinor=budget_minor)
        await finance.settle_advance(advance)

    decisions = [finance.approve_expense, finance.reject_expense] * 6
    drafts = [await employee.create_draft(advance) for _ in decisions]

    await send_concurrently(cut_budget_and_settle(), *map(submit_and_decide, drafts, decisions))

    events = read_json(await finance.get(f"/finance/advances/{advance['id']}/audit-events"))
    history = list(replay_available_amounts(events["items"]))
    record = await employee.pull_advance(advance)
    assert min(history) >= 0
    assert history[-1] == record["budgetMinor"] - record["approvedMinor"] - record["pendingMinor"]


def replay_available_amounts(audit_events):
    """Yield the available amount after each committed change."""
    budget_minor = spend_minor = 0
    for event in audit_events:
        budget_minor = event["after"].get("budgetMinor", budget_minor)
        if event["action"] == "expense_submitted":
            spend_minor += event["after"]["totalMinor"]
        elif event["action"] == "expense_rejected":
            spend_minor -= event["after"]["totalMinor"]
        yield budget_minor - spend_minor
