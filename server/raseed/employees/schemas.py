from typing import Annotated

from pydantic import BeforeValidator, Field, StrictBool

from raseed.auth.schemas import Employee
from raseed.employees.identifiers import normalize_characters
from raseed.schemas import Schema, SingleLineText


def _normalize_code(value: object) -> object:
    return normalize_characters(value) if isinstance(value, str) else value


# An employee number or an advance reference. Equal codes match whichever digits they are typed in.
Code = Annotated[
    SingleLineText, Field(min_length=1, max_length=64), BeforeValidator(_normalize_code)
]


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

    employee_no: Code


class FinanceEmployee(Employee):
    is_active: bool


class ImportResult(Schema):
    created_count: int
    updated_count: int = Field(description="Rows of existing employees, changed or not.")
