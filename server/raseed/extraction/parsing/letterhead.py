"""Recognizes the parts of a document's header around the business name."""

import re

from raseed.extraction.parsing.dates import find_dates
from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.names import GENERIC_WORDS
from raseed.extraction.parsing.region import US_ADDRESS_PATTERN
from raseed.extraction.parsing.text import count_digits, count_letters
from raseed.extraction.parsing.vocabulary.phrases import build_key, load_phrases

ADDRESS_WORDS = load_phrases("vendors", "address")
ITEM_HEADINGS = load_phrases("vendors", "item_heading")
HOUSE_OR_POSTAL_NUMBER_PATTERN = re.compile(
    r"^[0-9]{3,5}(?![0-9-])|^[0-9]+[A-Z]?,|^N[Oo][. :]*[0-9]{1,3}(?![0-9])|^[^:#]*\w,? [0-9]{5}$"
)
PRICE_PATTERN = re.compile(r"(?<![0-9.])[0-9]+[.,][0-9]{2}(?![0-9.,/-])")
DOMAIN_PATTERN = re.compile(r"(?:@|www\.)([a-z0-9-]{3,})|\b([a-z0-9-]{3,})\.com\b")
MAX_HEADER_ROW_COUNT = 14
TOP_ROW_COUNT = 3
MIN_DETAIL_DIGIT_COUNT = 8
MIN_TEXT_LETTER_COUNT = 4


def count_top_rows(layout: Layout) -> int:
    """Return the number of rows up to the third one with words."""
    row_numbers = [
        number
        for number, key in enumerate(layout.row_keys[:MAX_HEADER_ROW_COUNT], start=1)
        if count_letters(key) >= MIN_TEXT_LETTER_COUNT
    ]
    return max(row_numbers[:TOP_ROW_COUNT], default=TOP_ROW_COUNT)


def count_header_rows(layout: Layout) -> int:
    """The header ends at the first price or at the heading of the line items."""
    top_row_count = count_top_rows(layout)
    cells = (cell for row in layout.rows[top_row_count:MAX_HEADER_ROW_COUNT] for cell in row)
    return next((cell.row_index for cell in cells if _is_item_text(cell)), MAX_HEADER_ROW_COUNT)


def count_name_rows(layout: Layout) -> int:
    """The seller's name comes no later than the first address, phone number or tax number."""
    cells = (cell for row in layout.rows[:MAX_HEADER_ROW_COUNT] for cell in row)
    details = (cell for cell in cells if cell.is_reliable and _is_contact_detail(cell))
    return next((cell.row_index + 1 for cell in details), MAX_HEADER_ROW_COUNT)


def is_address(text: str) -> bool:
    """Names such as "High Street Bakery" and "Streetside" are not addresses."""
    key = build_key(text)
    if not key:
        return False
    if not count_digits(text) and (GENERIC_WORDS.occurs_in(key) or " " not in text):
        return False
    patterns = (HOUSE_OR_POSTAL_NUMBER_PATTERN, US_ADDRESS_PATTERN)
    return ADDRESS_WORDS.occurs_in(key) or any(pattern.search(text) for pattern in patterns)


def find_domain_names(layout: Layout) -> set[str]:
    """Return the first label of each email or web domain, without hyphens."""
    matches = DOMAIN_PATTERN.findall(layout.text.lower())
    return {"".join(groups).replace("-", "") for groups in matches}


def _is_item_text(cell: Cell) -> bool:
    return ITEM_HEADINGS.occurs_in(cell.key) or PRICE_PATTERN.search(cell.text) is not None


def _is_contact_detail(cell: Cell) -> bool:
    has_long_number = count_digits(cell.text) >= MIN_DETAIL_DIGIT_COUNT and not find_dates(
        cell.text
    )
    return (is_address(cell.text) and count_digits(cell.text) > 0) or (
        has_long_number and bool(cell.key)
    )
