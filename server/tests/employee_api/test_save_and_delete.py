import json

import pytest

from tests.support.clients import EmployeeClient, get_error, read_json
from tests.support.extractions import store_extraction
from tests.support.files import list_stored_files

SAVE, SUBMIT = EmployeeClient.save_expense, EmployeeClient.submit_expense
DELETE, EXTRACT = EmployeeClient.delete_expense, EmployeeClient.extract_expense


@pytest.fixture
async def rejected_expense(finance, employee, advance):
    return read_json(await finance.reject_expense(await employee.create_submitted_expense(advance)))


async def test_save_keeps_values_that_a_submit_would_refuse(employee, draft):
    fields = {"vendorName": "م", "invoiceDate": "2001-03-01", "taxMinor": 900, "totalMinor": 0}

    await employee.save_expense(draft, **fields)

    assert fields.items() <= (await employee.pull_expense(draft)).items()


async def test_save_distinguishes_cleared_text_from_unset_text(employee, draft):
    expense = read_json(await employee.save_expense(draft, vendorTaxNo="", invoiceNo=None))

    assert (expense["vendorTaxNo"], expense["invoiceNo"]) == ("", None)


async def test_numbers_are_stored_in_western_digits(employee, draft):
    expense = read_json(await employee.save_expense(draft, vendorTaxNo="٣٠٠", invoiceNo="INV-۱۲"))

    assert (expense["vendorTaxNo"], expense["invoiceNo"]) == ("300", "INV-12")


async def test_note_keeps_its_tabs_and_line_breaks(employee, draft):
    expense = read_json(await employee.save_expense(draft, correctionNote="a\tb\r\nc"))

    assert expense["correctionNote"] == "a\tb\r\nc"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("vendorName", "v" * 121, "too_long"),
        ("vendorTaxNo", "3" * 65, "too_long"),
        ("invoiceNo", "7" * 65, "too_long"),
        ("correctionNote", "n" * 501, "too_long"),
        ("totalMinor", 10**13 + 1, "out_of_range"),
        ("totalMinor", 12.5, "invalid"),
        ("totalMinor", True, "invalid"),
        ("invoiceDate", "2027-02-30", "invalid"),
        ("invoiceDate", "2027-03-01T00:00:00-08:00", "invalid"),
        ("invoiceDate", 0, "invalid"),
        ("category", "gifts", "invalid"),
        ("vendorName", "a\x00b", "invalid"),
        ("vendorName", "a\nb", "invalid"),
        ("correctionNote", "a\x1bb", "invalid"),
        ("advanceId", None, "required"),
    ],
    ids=lambda value: ascii(value)[:20],
)
async def test_save_checks_types_and_maximums(employee, draft, field, value, expected_code):
    response = await employee.save_expense(draft, **{field: value})

    assert read_json(response, 422)["fields"] == {field: expected_code}


async def test_lone_surrogate_is_invalid(employee, draft):
    response = await employee.put(
        f"/expenses/{draft['id']}",
        content=json.dumps({"advanceId": draft["advanceId"], "vendorName": "a\ud83d"}),
        headers={"Content-Type": "application/json"},
    )

    assert read_json(response, 422)["fields"] == {"vendorName": "invalid"}


async def test_save_marks_only_the_prefilled_fields_that_it_changes(employee, draft, database):
    store_extraction(database, draft)

    expense = read_json(await employee.save_expense(draft, totalMinor=12_000, invoiceNo="7"))

    assert expense["editedFields"] == ["totalMinor"]


async def test_saved_rejected_expense_stays_rejected(employee, rejected_expense):
    expense = read_json(await employee.save_expense(rejected_expense, totalMinor=5))

    assert expense["status"] == "rejected"


async def test_draft_of_a_settled_advance_cannot_be_saved_there(finance, employee, advance, draft):
    await finance.settle_advance(advance)

    assert get_error(await employee.save_expense(draft)) == (409, "advance_not_active")


async def test_draft_of_a_settled_advance_moves_to_an_active_one(finance, employee, advance, draft):
    await finance.settle_advance(advance)
    target_advance = await finance.create_active_advance(employee)

    expense = read_json(await employee.save_expense(draft, advanceId=target_advance["id"]))

    assert expense["advanceId"] == target_advance["id"]


@pytest.mark.parametrize("send_request", [SAVE, SUBMIT])
async def test_expense_cannot_move_to_another_employees_advance(
    finance, employee, other_employee, draft, send_request
):
    other_advance = await finance.create_active_advance(other_employee)

    response = await send_request(employee, draft, advanceId=other_advance["id"])

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("send_request", [SAVE, SUBMIT, DELETE, EXTRACT])
async def test_another_employees_expense_is_not_found(finance, other_employee, draft, send_request):
    own_advance = await finance.create_active_advance(other_employee)

    response = await send_request(other_employee, draft | {"advanceId": own_advance["id"]})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("send_request", [SAVE, SUBMIT, DELETE])
async def test_submitted_expense_is_locked(employee, advance, send_request):
    expense = await employee.create_submitted_expense(advance)

    assert get_error(await send_request(employee, expense)) == (409, "expense_locked")


@pytest.mark.parametrize("send_request", [SAVE, SUBMIT, DELETE])
async def test_approved_expense_is_locked(finance, employee, advance, send_request):
    expense = await employee.create_submitted_expense(advance)
    read_json(await finance.approve_expense(expense))

    assert get_error(await send_request(employee, expense)) == (409, "expense_locked")


@pytest.mark.parametrize("send_request", [SAVE, SUBMIT, EXTRACT])
async def test_deleted_expense_refuses_other_writes(employee, draft, send_request):
    await employee.delete_expense(draft)

    assert get_error(await send_request(employee, draft)) == (410, "expense_deleted")


async def test_replayed_delete_changes_nothing(employee, draft):
    await employee.delete_expense(draft)
    tombstone = await employee.pull_expense(draft)

    assert (await employee.delete_expense(draft)).status_code == 204
    assert await employee.pull_expense(draft) == tombstone


async def test_deleting_a_draft_leaves_the_advance_unchanged(employee, advance, draft):
    await employee.delete_expense(draft)

    assert await employee.pull_advance(advance) == advance


async def test_deleting_a_draft_removes_its_file(employee, draft, settings):
    await employee.delete_expense(draft)

    assert list_stored_files(settings) == []


async def test_deleting_a_rejected_expense_keeps_its_file(employee, rejected_expense, settings):
    assert (await employee.delete_expense(rejected_expense)).status_code == 204

    assert len(list_stored_files(settings)) == 1


async def test_deleted_drafts_file_is_not_found(employee, draft):
    await employee.delete_expense(draft)

    response = await employee.get(f"/documents/{draft['documentId']}/file")

    assert get_error(response) == (404, "not_found")
