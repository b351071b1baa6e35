from typing import Annotated

from fastapi import APIRouter, Path, Query, UploadFile

from raseed.body_limit import check_file_size
from raseed.dependencies import PublisherDep, SessionDep, SettingsDep
from raseed.employees import service
from raseed.employees.schemas import Code, EmployeeSaveRequest, FinanceEmployee, ImportResult
from raseed.errors import ErrorCode, declare_errors
from raseed.pagination import Page, PageQuery

router = APIRouter()


@router.get("/finance/employees", summary="List employees by number")
async def list_employees(
    session: SessionDep, query: Annotated[PageQuery, Query()]
) -> Page[FinanceEmployee]:
    return await service.list_employees(session, query)


@router.post(
    "/finance/employees/import",
    summary="Create or update employees from a CSV or XLSX file",
    responses=declare_errors(ErrorCode.INVALID_IMPORT),
)
async def import_employees(
    file: UploadFile, session: SessionDep, publisher: PublisherDep, settings: SettingsDep
) -> ImportResult:
    content = await file.read()
    check_file_size(len(content))
    return await service.import_employees(session, publisher, content, settings.phone_region)


@router.put(
    # The `path` converter admits employee numbers with a slash, such as 2024/017.
    "/finance/employees/{employeeNo:path}",
    summary="Create or update an employee",
    responses=declare_errors(ErrorCode.DUPLICATE_IDENTIFIER, ErrorCode.NOT_FOUND),
)
async def save_employee(
    employee_no: Annotated[Code, Path(alias="employeeNo")],
    body: EmployeeSaveRequest,
    session: SessionDep,
    publisher: PublisherDep,
    settings: SettingsDep,
) -> FinanceEmployee:
    return await service.save_employee(session, publisher, employee_no, body, settings.phone_region)
