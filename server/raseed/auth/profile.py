"""The signed-in employee's own record."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.auth import schemas
from raseed.models import Employee


async def get_profile(session: AsyncSession, employee_id: UUID) -> schemas.Employee:
    return schemas.build_employee(await session.get_one(Employee, employee_id))


async def update_preferences(
    session: AsyncSession, employee_id: UUID, preferences: schemas.PreferencesRequest
) -> schemas.Employee:
    employee = await session.get_one(Employee, employee_id)
    employee.sqlmodel_update(preferences.model_dump(exclude_none=True, by_alias=False))
    await session.commit()
    return schemas.build_employee(employee)
