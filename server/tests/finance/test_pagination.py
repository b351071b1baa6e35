import base64
from uuid import uuid4

import pytest

from tests.support.clients import read_json


@pytest.mark.parametrize(
    "path", ["employees", "advances", "expenses", "advances/{id}/audit-events"]
)
async def test_pages_add_up_to_the_whole_list(finance, employee, advance, path):
    for _ in range(3):
        await finance.create_employee()
        await finance.create_advance(employee)
        await employee.create_submitted_expense(advance)
    url = f"/finance/{path.format(id=advance['id'])}"

    pages = [read_json(await finance.get(url, params={"limit": 2}))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(await finance.get(url, params={"limit": 2, "cursor": cursor})))

    assert len(pages[0]["items"]) == 2
    paged_items = [item for page in pages for item in page["items"]]
    assert paged_items == read_json(await finance.get(url))["items"]


async def test_deciding_a_page_skips_no_pending_expense(finance, employee, advance):
    expenses = [await employee.create_submitted_expense(advance) for _ in range(2)]
    query = {"status": "submitted", "limit": 1}
    cursor = read_json(await finance.get("/finance/expenses", params=query))["nextCursor"]
    read_json(await finance.approve_expense(expenses[0]))

    page = read_json(await finance.get("/finance/expenses", params=query | {"cursor": cursor}))

    assert [item["id"] for item in page["items"]] == [expenses[1]["id"]]


@pytest.mark.parametrize("cursor", ["%", "صفحة", base64.b64encode(rb'["\u0000"]').decode()])
async def test_malformed_cursor_is_refused(finance, cursor):
    response = await finance.get("/finance/employees", params={"cursor": cursor})

    assert read_json(response, 422)["fields"] == {"cursor": "invalid"}


@pytest.mark.parametrize("path", ["advances", "expenses"])
async def test_cursor_timestamp_outside_the_utc_range_is_refused(finance, path):
    cursor = base64.urlsafe_b64encode(f'["0001-01-01T00:00:00+03:00", "{uuid4()}"]'.encode())

    response = await finance.get(f"/finance/{path}", params={"cursor": cursor.decode()})

    assert read_json(response, 422)["fields"] == {"cursor": "invalid"}


async def test_limit_above_500_is_refused(finance):
    response = await finance.get("/finance/expenses", params={"limit": 501})

    assert read_json(response, 422)["fields"] == {"limit": "out_of_range"}
