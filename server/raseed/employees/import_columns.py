"""The columns of an employee list, and the words that HR systems use for them."""

import re
import unicodedata
from collections.abc import Sequence
from enum import StrEnum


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
        "Email|البريد الإلكتروني|Work Email|Company Email|Email Address|بريد العمل|البريد|الإيميل"
    ),
    Column.PHONE: (
        "Phone|الجوال|رقم الجوال|Mobile|Mobile No|Mobile Number|Mobile Phone|Phone No|"
        "Phone Number|الهاتف المحمول|الموبايل|رقم الموبايل|الهاتف|رقم الهاتف|Telephone"
    ),
    Column.ACTIVE: "Active|نشط|Is Active|فعال|مفعل|Employee Status|حالة الموظف|Status|الحالة",
}

ACTIVE_WORDS = "yes|y|true|1|active|نعم|نشط|نشطة|فعال|مفعل|صواب|على رأس العمل"
INACTIVE_WORDS = (
    "no|n|false|0|inactive|terminated|resigned|"
    "لا|غير نشط|غير نشطة|غير فعال|غير مفعل|خطأ|موقوف|مستقيل|منتهي"
)
TOTAL_ROW_WORDS = "total|totals|subtotal|grand|count|الإجمالي|إجمالي|المجموع|العدد|عدد"

ARABIC_LETTER_VARIANTS = str.maketrans({"ى": "ي", "ة": "ه", "ـ": None})


def fold_text(text: str) -> str:
    """Return `text` without case, spaces, punctuation, diacritics or Arabic spelling variants."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return re.sub(r"[^\w#]|_", "", decomposed_text).translate(ARABIC_LETTER_VARIANTS)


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
    folded_cells = [fold_text(re.sub(r"\([^()]*\)", "", cell)) for cell in cells]
    column_indexes = {}
    for column, headers in FOLDED_HEADERS.items():
        if header := next((header for header in headers if header in folded_cells), None):
            column_indexes[column] = [
                index for index, cell in enumerate(folded_cells) if cell == header
            ]
    return column_indexes
