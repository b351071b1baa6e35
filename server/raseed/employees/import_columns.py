"""The columns of an employee list, and the words that HR systems use for them."""

import re
from collections.abc import Sequence
from enum import StrEnum

from raseed.text import get_name_key


class Column(StrEnum):
    EMPLOYEE_NO = "Employee No"
    FULL_NAME = "Full Name"
    EMAIL = "Email"
    PHONE = "Phone"
    ACTIVE = "Active"


REQUIRED_COLUMNS = (Column.EMPLOYEE_NO, Column.FULL_NAME, Column.EMAIL)

# When a file has several headers of one column, the one listed first here is read.
COLUMN_HEADERS = {
    Column.EMPLOYEE_NO: (
        "Employee No|الرقم الوظيفي|رقم الموظف|Employee Number|Employee #|Employee ID|Employee Code|"
        "Emp No|Emp #|Emp ID|Emp Code|Staff No|Staff Number|Staff ID|كود الموظف|رمز الموظف"
    ),
    Column.FULL_NAME: (
        "Full Name|الاسم الكامل|الاسم بالكامل|الاسم الرباعي|Employee Name|اسم الموظف|Name|الاسم"
    ),
    Column.EMAIL: (
        "Work Email|Company Email|بريد العمل|Email|البريد الإلكتروني|Email Address|البريد|الإيميل"
    ),
    Column.PHONE: (
        "Mobile|Mobile No|Mobile Number|Mobile Phone|Cell Phone|الجوال|رقم الجوال|جوال|"
        "الهاتف المحمول|الموبايل|رقم الموبايل|Phone/Mobile|Phone|Phone No|Phone Number|"
        "الهاتف|رقم الهاتف|هاتف|Telephone|Tel"
    ),
    Column.ACTIVE: (
        "Active|نشط|Is Active|Active Y/N|فعال|مفعل|Employee Status|Employment Status|"
        "حالة الموظف|الحالة الوظيفية|Status|الحالة"
    ),
}
MAX_HEADER_LENGTH = 200
# A sign-in code must not go to the address in "Email (Manager)" or "Phone (emergency contact)".
IGNORED_HEADER_PATTERN = re.compile(r"manager|supervisor|emergency|مدير|مشرف|طوار", re.IGNORECASE)
HEADER_NOTE_PATTERN = re.compile(r"\([^()]*\)")
SINGLE_SCRIPT_PATTERN = re.compile(r"[\u0600-\u06ff]+\d*|[^\u0600-\u06ff]+")

ACTIVE_WORDS = "yes|y|true|1|active|نعم|نشط|نشطة|فعال|مفعل|صواب|على رأس العمل"
INACTIVE_WORDS = (
    "no|n|false|0|inactive|terminated|resigned|"
    "لا|غير نشط|غير نشطة|غير فعال|غير مفعل|خطأ|موقوف|مستقيل|منتهي"
)
TOTAL_ROW_WORDS = "total|totals|subtotal|grand|count|الإجمالي|إجمالي|المجموع|العدد|عدد"


def fold_text(text: str) -> str:
    """Return `text` without case, spaces, punctuation, diacritics or Arabic spelling variants."""
    return re.sub(r"[^\w#]|_", "", get_name_key(text))


def _fold_words(words: str) -> list[str]:
    return [fold_text(word) for word in words.split("|")]


FOLDED_HEADERS = {column: _fold_words(headers) for column, headers in COLUMN_HEADERS.items()}
ACTIVE_VALUES = {
    **dict.fromkeys(_fold_words(ACTIVE_WORDS), True),
    **dict.fromkeys(_fold_words(INACTIVE_WORDS), False),
}
MISSING_VALUES = frozenset({"", "n/a", "na", "#n/a", "none", "null", "لا يوجد"})
TOTAL_ROW_FIRST_WORDS = frozenset(_fold_words(TOTAL_ROW_WORDS))


def match_columns(cells: Sequence[str]) -> dict[Column, list[int]]:
    """Return, for each column named in `cells`, the indexes of its most preferred header."""
    headers = [cell[:MAX_HEADER_LENGTH] for cell in cells]
    column_indexes = {}
    for column in Column:
        ranks = [_get_header_rank(header, column) for header in headers]
        if best_rank := min(filter(None, ranks), default=None):
            column_indexes[column] = [
                index for index, rank in enumerate(ranks) if rank == best_rank
            ]
    return column_indexes


def _get_header_rank(header: str, column: Column) -> tuple[bool, int] | None:
    """Return a sort key, lowest for the best header, or None if `header` does not name `column`.

    A note in parentheses ranks a header last. Either language of a bilingual header can match.
    """
    if IGNORED_HEADER_PATTERN.search(header):
        return None
    title, note_count = HEADER_NOTE_PATTERN.subn("", header)
    names = SINGLE_SCRIPT_PATTERN.findall(fold_text(title))
    for index, known_name in enumerate(FOLDED_HEADERS[column]):
        if known_name in names:
            return note_count > 0, index
    return None
