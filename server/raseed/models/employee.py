from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, false, func, text, true
from sqlmodel import Field

from raseed.models.base import Table, create_enum_column


class Language(StrEnum):
    AR = "ar"
    EN = "en"


class Locale(StrEnum):
    AR = "ar"
    EN = "en"
    SYSTEM = "system"


class Employee(Table, table=True):
    __tablename__ = "employee"
    __table_args__ = (
        Index("uq_employee_lower_employee_no", text("lower(employee_no)"), unique=True),
        # Checked at the end of a statement, so that one import can swap two identifiers.
        UniqueConstraint("email", deferrable=True),
        UniqueConstraint("phone", deferrable=True),
    )

    id: UUID = Field(
        default_factory=uuid4,
        primary_key=True,
        sa_column_kwargs={"server_default": func.gen_random_uuid()},
    )
    employee_no: str = Field(unique=True)
    full_name: str
    email: str
    phone: str | None = None
    locale: Locale = Field(
        default=Locale.SYSTEM, sa_column=create_enum_column(Locale, server_default="system")
    )
    # The `locale` last sent to POST /auth/code.
    device_language: Language | None = Field(
        default=None, sa_column=create_enum_column(Language, nullable=True)
    )
    biometric_enabled: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    is_active: bool = Field(default=True, sa_column_kwargs={"server_default": true()})
    # Written only by `raseed.changes.lock_employee`.
    last_change_at: datetime | None = None

    @property
    def language(self) -> Language:
        """The language of the employee's mail and SMS."""
        if self.locale == Locale.SYSTEM:
            return self.device_language or Language.AR
        return Language(self.locale)
