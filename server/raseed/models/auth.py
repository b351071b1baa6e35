from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field

from raseed.models.base import Table


class SignInState(Table, table=True):
    """An employee's outstanding code and sign-in counters, shared by email and phone."""

    __tablename__ = "sign_in_state"

    employee_id: UUID = Field(primary_key=True, foreign_key="employee.id")
    code_hash: str | None = None
    code_sent_at: datetime | None = None
    wrong_code_count: int = 0
    locked_until: datetime | None = None
    daily_code_count: int = 0
    daily_count_resets_at: datetime | None = None


class EmployeeSession(Table, table=True):
    """The row that a session token names. Deleting it revokes the token."""

    __tablename__ = "employee_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    employee_id: UUID = Field(foreign_key="employee.id", index=True)
    created_at: datetime
    expires_at: datetime


class ApiKey(Table, table=True):
    __tablename__ = "api_key"
    __table_args__ = (
        Index(None, "name", unique=True, postgresql_where=text("revoked_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    key_hash: str = Field(unique=True)
    created_at: datetime
    revoked_at: datetime | None = None
