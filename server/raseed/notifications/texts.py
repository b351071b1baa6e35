"""Arabic and English templates of the messages that employees receive."""

from dataclasses import dataclass

from raseed.models import Language


@dataclass(frozen=True)
class MailTemplate:
    """A subject and body paragraphs with `str.format` placeholders."""

    subject: str
    paragraphs: tuple[str, ...]


SIGN_IN_CODE_SMS: dict[Language, str] = {
    Language.AR: "رمز الدخول: {code}\nلا تشاركه مع أحد.\n{company_name}",
    Language.EN: "Your sign-in code: {code}\nDo not share it with anyone.\n{company_name}",
}

SIGN_IN_CODE_MAIL: dict[Language, MailTemplate] = {
    Language.AR: MailTemplate(
        subject="رمز الدخول إلى {company_name}",
        paragraphs=(
            "رمز الدخول: {code}",
            "الرمز صالح لمدة 10 دقائق ولمرة واحدة. لا تشاركه مع أحد.",
            "إذا لم تطلب هذا الرمز فتجاهل هذه الرسالة.",
        ),
    ),
    Language.EN: MailTemplate(
        subject="Your {company_name} sign-in code",
        paragraphs=(
            "Your sign-in code: {code}",
            "It works once and expires in 10 minutes. Do not share it with anyone.",
            "If you did not ask for this code, ignore this message.",
        ),
    ),
}

ADVANCE_ASSIGNED_MAIL: dict[Language, MailTemplate] = {
    Language.AR: MailTemplate(
        subject="عهدة جديدة {reference}: {project_name}",
        paragraphs=(
            "مرحبًا {employee_name}،",
            "أُسندت إليك عهدة جديدة.",
            "المشروع: {project_name}\nرقم العهدة: {reference}\nالميزانية: {budget}",
            "افتح التطبيق واقرأ الشروط ووافق عليها لتبدأ بإضافة الإيصالات.",
            "الإدارة المالية، {company_name}",
        ),
    ),
    Language.EN: MailTemplate(
        subject="New advance {reference}: {project_name}",
        paragraphs=(
            "Hello {employee_name},",
            "A new cash advance has been assigned to you.",
            "Project: {project_name}\nReference: {reference}\nBudget: {budget}",
            "Open the app to read and accept its terms. You can then add receipts.",
            "Finance office, {company_name}",
        ),
    ),
}

EXPENSE_REJECTED_MAIL: dict[Language, MailTemplate] = {
    Language.AR: MailTemplate(
        subject="مصروف مرفوض: {vendor_name}",
        paragraphs=(
            "مرحبًا {employee_name}،",
            "رفضت الإدارة المالية أحد مصروفاتك.",
            "المورّد: {vendor_name}\nالإجمالي: {total}\nالمشروع: {project_name}\n"
            "رقم العهدة: {reference}",
            "السبب: {reason}",
            "افتح التطبيق لتصحيح المصروف وإعادة إرساله، أو لحذفه.",
            "الإدارة المالية، {company_name}",
        ),
    ),
    Language.EN: MailTemplate(
        subject="Expense rejected: {vendor_name}",
        paragraphs=(
            "Hello {employee_name},",
            "The finance office rejected one of your expenses.",
            "Vendor: {vendor_name}\nTotal: {total}\nProject: {project_name}\n"
            "Reference: {reference}",
            "Reason: {reason}",
            "Open the app to correct the expense and submit it again, or to delete it.",
            "Finance office, {company_name}",
        ),
    ),
}
