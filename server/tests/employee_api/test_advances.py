from tests.support.clients import get_error, read_json


async def test_list_has_only_the_employees_own_advances(finance, employee, other_employee, advance):
    await finance.create_advance(other_employee)

    assert read_json(await employee.get("/advances")) == [advance]


async def test_accepting_the_terms_activates_the_advance(finance, employee):
    assigned_advance = await finance.create_advance(employee)

    advance = read_json(await employee.accept_advance(assigned_advance))

    assert advance["status"] == "active"
    assert advance["acceptedAt"] is not None
    assert advance["updatedAt"] > assigned_advance["updatedAt"]


async def test_replayed_acceptance_changes_nothing(employee, advance):
    assert read_json(await employee.accept_advance(advance)) == advance


async def test_outdated_terms_cannot_be_accepted(finance, employee):
    advance = await finance.create_advance(employee)
    await finance.update_advance(advance, termsText="Receipts are due within a week.")

    assert get_error(await employee.accept_advance(advance)) == (409, "stale_terms")


async def test_withdrawn_advance_cannot_be_accepted(finance, employee):
    advance = await finance.create_advance(employee)
    await finance.settle_advance(advance)

    assert get_error(await employee.accept_advance(advance)) == (409, "advance_not_active")


async def test_another_employees_advance_cannot_be_accepted(finance, employee, other_employee):
    advance = await finance.create_advance(employee)

    assert get_error(await other_employee.accept_advance(advance)) == (404, "not_found")
