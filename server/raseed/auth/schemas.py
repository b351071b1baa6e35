from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from raseed import models
from raseed.models import Language, Locale
from raseed.schemas import Schema, SingleLineText, Timestamp

SignInIdentifier = Annotated[
    SingleLineText,
    Field(min_length=1, max_length=320, description="A work email address or a phone number."),
]


class Employee(Schema):
    id: UUID
    employee_no: str
    full_name: str
    email: str
    phone: str | None
    locale: Locale
    biometric_enabled: bool


class SignInCodeRequest(Schema):
    identifier: SignInIdentifier
    locale: Language | None = Field(default=None, description="The language that the app shows.")


class SignInCodeDelivery(Schema):
    channel: Literal["email", "sms"]
    resend_after_seconds: int


class VerifyCodeRequest(Schema):
    identifier: SignInIdentifier
    code: SingleLineText = Field(min_length=1, max_length=32)


class Session(Schema):
    token: str
    expires_at: Timestamp
    employee: Employee


class PreferencesRequest(Schema):
    """An omitted or null field keeps its value."""

    locale: Locale | None = None
    biometric_enabled: StrictBool | None = None


def build_employee(employee: models.Employee) -> Employee:
    return Employee(**employee.model_dump())
