import asyncio

import psycopg
import pytest

from tests.support.clients import get_error, read_json
from tests.support.database import count_blocked_connections
from tests.support.network import wait_until


@pytest.fixture
def assign_body(employee):
    return {
        "reference": "ADV-1",
        "employeeNo": employee.record["employeeNo"],
        "projectName": "North Ring Road",
        "budgetMinor": 500_000,
        "currency": "SAR",
        "termsText": "First clause.\nSecond clause.",
    }


async def test_assigned_advance_awaits_the_employees_acceptance(finance, employee):
    advance = await finance.create_advance(employee)

    record = await employee.pull_advance(advance)

    assert (record["status"], record["termsVersion"]) == ("pending_acceptance", 1)


@pytest.mark.parametrize(("currency", "exponent"), [("sar", 2), ("KWD", 3), ("JPY", 0)])
async def test_currency_exponent_follows_iso_4217(finance, employee, currency, exponent):
    advance = await finance.create_advance(employee, currency=currency)

    assert (advance["currency"], advance["currencyExponent"]) == (currency.upper(), exponent)


@pytest.mark.parametrize("reference", ["ADV-1", "adv-1", " ADV-١"])
async def test_repeated_reference_is_refused(finance, assign_body, reference):
    read_json(await finance.post("/finance/advances", json=assign_body), 201)

    response = await finance.post("/finance/advances", json=assign_body | {"reference": reference})

    assert get_error(response) == (409, "duplicate_reference")


async def test_each_invalid_field_of_an_assignment_is_named(finance, assign_body):
    fields = {
        "reference": " ",
        "projectName": "Road\r\nBcc: x@example.com",
        "budgetMinor": 10**13 + 1,
        "currency": "XAU",
        "termsText": "x" * 50_001,
    }

    response = await finance.post("/finance/advances", json=assign_body | fields)

    assert read_json(response, 422)["fields"] == {
        "reference": "required",
        "projectName": "invalid",
        "budgetMinor": "out_of_range",
        "currency": "invalid",
        "termsText": "too_long",
    }


async def test_assignment_finds_the_employee_number_in_another_letter_case(finance, employee):
    employee_no = employee.record["employeeNo"]

    advance = await finance.create_advance(employee, employeeNo=employee_no.lower())

    assert advance["employeeNo"] == employee_no


async def test_inactive_employee_gets_no_advance(finance, employee, assign_body):
    read_json(await finance.update_employee(employee.record, isActive=False))

    response = await finance.post("/finance/advances", json=assign_body)

    assert read_json(response, 422)["fields"] == {"employeeNo": "invalid"}


async def test_assignment_that_waits_for_a_deactivation_is_refused(
    finance, assign_body, database, database_url
):
    with psycopg.connect(database_url) as deactivating_connection:
        deactivating_connection.execute("UPDATE employee SET is_active = false")
        request_task = asyncio.create_task(finance.post("/finance/advances", json=assign_body))
        await wait_until(lambda: count_blocked_connections(database))

    assert read_json(await request_task, 422)["fields"] == {"employeeNo": "invalid"}


@pytest.mark.parametrize("filter_name", ["status", "employeeNo", "reference"])
async def test_list_applies_its_filter(finance, advance, other_employee, filter_name):
    other_advance = await finance.create_advance(other_employee)

    response = await finance.get(
        "/finance/advances", params={filter_name: other_advance[filter_name]}
    )

    assert read_json(response)["items"] == [other_advance]


@pytest.mark.parametrize("filter_name", ["employeeNo", "reference"])
async def test_filter_ignores_letter_case(finance, employee, filter_name):
    advance = await finance.create_advance(employee)
    query = {filter_name: advance[filter_name].lower()}

    assert read_json(await finance.get("/finance/advances", params=query))["items"] == [advance]


async def test_draft_count_excludes_submitted_and_deleted_expenses(finance, employee, advance):
    await employee.create_draft(advance)
    await employee.delete_expense(await employee.create_draft(advance))
    await employee.create_submitted_expense(advance)

    assert read_json(await finance.get(f"/finance/advances/{advance['id']}"))["draftCount"] == 1


@pytest.mark.parametrize(
    ("fields", "expected_version"),
    [
        ({"termsText": "New terms."}, 2),
        ({"budgetMinor": 200_000}, 2),
        ({"budgetMinor": 100_000}, 1),
        ({"projectName": "South Ring Road"}, 1),
    ],
)
async def test_only_new_terms_or_budget_raise_the_version_before_acceptance(
    finance, employee, fields, expected_version
):
    advance = await finance.create_advance(employee)

    updated_advance = read_json(await finance.update_advance(advance, **fields))

    assert updated_advance["termsVersion"] == expected_version


async def test_budget_change_after_acceptance_reaches_the_employee(finance, employee, advance):
    read_json(await finance.update_advance(advance, budgetMinor=250_000))

    [record] = read_json(await employee.get("/advances", params={"since": advance["updatedAt"]}))

    assert (record["budgetMinor"], record["termsVersion"]) == (250_000, 1)


async def test_accepted_terms_are_fixed(finance, advance):
    response = await finance.update_advance(advance, termsText="New terms.")

    assert get_error(response) == (409, "terms_accepted")


async def test_budget_can_fall_to_approved_plus_pending_but_not_below(finance, employee, advance):
    await finance.approve_expense(await employee.create_submitted_expense(advance))
    await employee.create_submitted_expense(advance)

    read_json(await finance.update_advance(advance, budgetMinor=20_000))
    response = await finance.update_advance(advance, budgetMinor=19_999)

    assert get_error(response) == (409, "budget_below_spend")


async def test_settled_advance_cannot_change(finance, advance):
    read_json(await finance.settle_advance(advance))

    response = await finance.update_advance(advance, projectName="South Ring Road")

    assert get_error(response) == (409, "advance_not_active")


async def test_settlement_shows_the_employee_the_amount_to_return(finance, employee, advance):
    expense = await employee.create_submitted_expense(advance, totalMinor=70_000)
    read_json(await finance.approve_expense(expense))

    read_json(await finance.settle_advance(advance))

    record = await employee.pull_advance(advance)
    assert (record["status"], record["refundDueMinor"]) == ("settled", 30_000)


async def test_pending_expense_blocks_settlement(finance, employee, advance):
    await employee.create_submitted_expense(advance)

    assert get_error(await finance.settle_advance(advance)) == (409, "pending_expenses")


async def test_replayed_settlement_changes_nothing(finance, advance):
    settled_advance = read_json(await finance.settle_advance(advance))

    assert read_json(await finance.settle_advance(advance)) == settled_advance


async def test_withdrawn_advance_has_no_refund(finance, employee):
    advance = read_json(await finance.settle_advance(await finance.create_advance(employee)))

    assert (advance["status"], advance["refundDueMinor"]) == ("settled", None)
