import pytest


@pytest.fixture
async def expense(employee, advance):
    """A submitted expense of SAR 100.00 on `advance`."""
    return await employee.create_submitted_expense(advance)
