"""The messages that the server sends, each in the employee's language."""

import logging
from dataclasses import dataclass
from typing import Literal

from raseed.advances.currencies import convert_to_major_units
from raseed.advances.schemas import Advance
from raseed.expenses.finance_schemas import FinanceExpense
from raseed.models import Employee, Language
from raseed.notifications import texts
from raseed.notifications.mail import build_mail
from raseed.notifications.texts import MailTemplate
from raseed.notifications.transports import (
    DeliveryError,
    HttpSmsGateway,
    MailSender,
    SmsGateway,
    SmtpMailSender,
)
from raseed.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Notifier:
    """`send_sign_in_code` raises `DeliveryError`. The `notify_*` methods only log it."""

    mail_sender: MailSender
    sms_gateway: SmsGateway | None
    mail_from: str
    company_name: str

    async def send_sign_in_code(
        self, employee: Employee, code: str, *, prefers_sms: bool
    ) -> Literal["email", "sms"]:
        """Send `code` and return the channel, which is email when there is no SMS gateway."""
        if prefers_sms and self.sms_gateway and employee.phone:
            template = texts.SIGN_IN_CODE_SMS[employee.language]
            text = template.format(code=code, company_name=self.company_name)
            await self.sms_gateway.send_sms(employee.phone, text)
            return "sms"
        await self._send_mail(employee, texts.SIGN_IN_CODE_MAIL, {"code": code})
        return "email"

    async def notify_advance_assigned(self, employee: Employee, advance: Advance) -> None:
        values = {
            "reference": advance.reference,
            "project_name": advance.project_name,
            "budget": _format_amount(advance.budget_minor, advance),
        }
        await self._send_notification(employee, texts.ADVANCE_ASSIGNED_MAIL, values)

    async def notify_expense_rejected(self, employee: Employee, expense: FinanceExpense) -> None:
        values = {
            "reference": expense.advance_reference,
            "project_name": expense.project_name,
            "vendor_name": expense.vendor_name,
            "total": _format_amount(expense.total_minor, expense),
            "reason": expense.rejection_reason or "",
        }
        await self._send_notification(employee, texts.EXPENSE_REJECTED_MAIL, values)

    async def _send_notification(
        self, employee: Employee, templates: dict[Language, MailTemplate], values: dict[str, str]
    ) -> None:
        try:
            await self._send_mail(employee, templates, values)
        except DeliveryError as error:
            logger.warning("Cannot notify employee %s: %s", employee.id, error)

    async def _send_mail(
        self, employee: Employee, templates: dict[Language, MailTemplate], values: dict[str, str]
    ) -> None:
        message = build_mail(
            templates[employee.language],
            {"employee_name": employee.full_name, "company_name": self.company_name} | values,
            language=employee.language,
            sender=self.mail_from,
            recipient=employee.email,
        )
        await self.mail_sender.send_mail(message)


def create_notifier(settings: Settings) -> Notifier:
    sms_gateway = None
    if settings.sms_gateway_url:
        sms_gateway = HttpSmsGateway(str(settings.sms_gateway_url), settings.sms_gateway_token)
    return Notifier(
        SmtpMailSender(settings), sms_gateway, settings.mail_from, settings.company_name
    )


def _format_amount(amount_minor: int, record: Advance | FinanceExpense) -> str:
    return f"{convert_to_major_units(amount_minor, record.currency_exponent):,} {record.currency}"
