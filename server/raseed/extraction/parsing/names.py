"""Finds the text that could be a business name."""

import re
from dataclasses import dataclass
from itertools import chain

from raseed.extraction.parsing.dates import find_dates
from raseed.extraction.parsing.document_type import DOCUMENT_TITLES
from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.parties import PARTY_QUALIFIERS, Party, parse_party_label
from raseed.extraction.parsing.rows import has_same_style
from raseed.extraction.parsing.text import count_digits, count_letters, has_arabic_letters
from raseed.extraction.parsing.vocabulary.files import load_vocabulary
from raseed.extraction.parsing.vocabulary.phrases import PhraseSet, build_key, load_phrases

LEGAL_FORMS = load_phrases("vendors", "legal_form")
GENERIC_WORDS = load_phrases("vendors", "legal_form", "business_type", "conjunction")
NOT_NAMES = load_phrases("vendors", "not_a_name")
FIELD_LABELS = PhraseSet(
    chain(
        load_vocabulary("vendors")["field_label"],
        *load_vocabulary("identifiers").values(),
        *load_vocabulary("amounts").values(),
    )
)
PREFIX_PATTERN = re.compile(
    rf"^\W*(?:{'|'.join(load_vocabulary('vendors')['name_prefix'])})\b\W*", re.IGNORECASE
)
REGISTRATION_NUMBER = (
    r"\([^()]{0,9}[0-9]{4}|\((?i:co|reg)[^()]*[0-9]{4}|\b[A-Z]{0,3}[0-9]{5}|\S*[0-9]{4}-?[A-Z]\b"
)
BRANCH_NUMBER = r"# ?[0-9]+"
ADDRESS_SEPARATOR = r" [•·|] |, [0-9]| - [0-9]"
NON_NAME_PATTERN = re.compile(
    f"^{BRANCH_NUMBER}|(?:{REGISTRATION_NUMBER}|{BRANCH_NUMBER}|{ADDRESS_SEPARATOR}).*"
)
# A line that starts with "&" or "لل" (for), or closes a parenthesis that it did not open.
CONTINUATION_PATTERN = re.compile(r"&|لل|[^(]*\)")
CLOSED_PARENTHESES_PATTERN = re.compile(r"\([^)]*\)")
PARENTHESES_PATTERN = re.compile(r"\([^)]*")
DECORATION_CHARACTERS = " *=~_-—<>|:;,!@\"'•·"
MIN_LETTER_COUNT = 3
MAX_WORD_COUNT = 10
SEARCHED_ROW_COUNT = 30
MAX_LINE_GAP = 1.0


@dataclass(frozen=True)
class Name:
    text: str
    cells: tuple[Cell, ...]

    @property
    def key(self) -> str:
        return build_key(self.text)

    @property
    def row_index(self) -> int:
        return self.cells[0].row_index


def find_names(layout: Layout) -> list[Name]:
    """Return the possible names near the start and the end. A wrapped name is joined."""
    rows = layout.rows[:SEARCHED_ROW_COUNT] + layout.rows[SEARCHED_ROW_COUNT:][-SEARCHED_ROW_COUNT:]
    name_by_last_cell: dict[Cell, Name] = {}
    for cell in chain.from_iterable(rows):
        text = _extract_name_text(cell.text)
        if cell.text.endswith(":") or not _is_possible_name(text) or find_dates(cell.text):
            continue
        name = Name(text, (cell,))
        above = layout.find_cell_above(cell)
        if above in name_by_last_cell and _is_continuation(layout, name_by_last_cell[above], name):
            start = name_by_last_cell.pop(above)
            name = Name(f"{start.text} {text}", (*start.cells, cell))
        name_by_last_cell[cell] = name
    return list(name_by_last_cell.values())


def has_legal_form(text: str) -> bool:
    """A Latin legal form ends the name, which tells "Acme Co." from "Co. Reg."."""
    key = build_key(CLOSED_PARENTHESES_PATTERN.sub("", _extract_name_text(text)))
    return LEGAL_FORMS.occurs_in(key) if has_arabic_letters(key) else LEGAL_FORMS.is_suffix_of(key)


def is_generic_name(name: Name) -> bool:
    """Whether `name` has only words such as "Trading Co.", and single letters."""
    words = GENERIC_WORDS.remove_from(build_key(PARENTHESES_PATTERN.sub("", name.text))).split()
    return GENERIC_WORDS.occurs_in(name.key) and sum(map(len, words)) <= 1


def _extract_name_text(text: str) -> str:
    label, _, value = text.partition(":")
    key = build_key(label)
    if value and (parse_party_label(key) is Party.SELLER or not PARTY_QUALIFIERS.remove_from(key)):
        text = value
    return NON_NAME_PATTERN.sub("", PREFIX_PATTERN.sub("", text)).strip(DECORATION_CHARACTERS)


def _is_possible_name(text: str) -> bool:
    if count_letters(text) < MIN_LETTER_COUNT + count_digits(text) or ":" in text or "#" in text:
        return False
    key = build_key(text)
    if len(text.split()) > MAX_WORD_COUNT or parse_party_label(key):
        return False
    if count_letters(FIELD_LABELS.remove_from(key)) < MIN_LETTER_COUNT:
        return False
    is_other_text = NOT_NAMES.occurs_in(key) or DOCUMENT_TITLES.occurs_in(key)
    is_business = (
        GENERIC_WORDS.is_prefix_of(key)
        if has_arabic_letters(key)
        else LEGAL_FORMS.is_suffix_of(key)
    )
    return not is_other_text or (is_business and "@" not in text)


def _is_continuation(layout: Layout, start: Name, name: Name) -> bool:
    upper, lower = start.cells[-1].line, name.cells[0].line
    if not has_same_style(upper, lower) or lower.top - upper.bottom > MAX_LINE_GAP * lower.height:
        return False
    if NOT_NAMES.occurs_in(name.cells[0].key):  # "Company No 12345"
        return False
    if start.text.endswith("&") or CONTINUATION_PATTERN.match(name.text):
        return True
    cells = (*start.cells, *name.cells)
    if all(layout.is_large(cell) and " " not in cell.text for cell in cells):  # A stacked logo.
        return True
    return is_generic_name(name) and (
        LEGAL_FORMS.is_suffix_of(name.key) or not LEGAL_FORMS.is_suffix_of(start.key)
    )
