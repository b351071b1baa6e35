from typing import Annotated

from pydantic import Field, StrictBool

from raseed.auth.schemas import Employee
from raseed.schemas import NaturalKey, Schema, SingleLineText


class EmployeeSaveRequest(Schema):
    full_name: Annotated[SingleLineText, Field(min_length=1, max_length=200)]
    email: Annotated[SingleLineText, Field(min_length=1, max_length=320)]
    phone: Annotated[SingleLineText, Field(max_length=64)] | None = Field(
        default=None, description="International, or national in `PHONE_REGION`. Omitted: none."
    )
    is_active: StrictBool | None = Field(
        default=None, description="Omitted: unchanged, or true for a new employee."
    )


class EmployeeRecord(EmployeeSaveRequest):
    """An employee to store. Its email and phone are in canonical form."""

    employee_no: NaturalKey

    @property
    def lookup_key(self) -> str:
        """Employee numbers match without letter case."""
        return self.employee_no.lower()


class FinanceEmployee(Employee):
    is_active: bool


class ImportResult(Schema):
    created_count: int
    updated_count: int = Field(description="Rows of existing employees, changed or not.")
