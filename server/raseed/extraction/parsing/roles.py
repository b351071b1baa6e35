"""Reads the role of an amount from its label."""

from collections.abc import Iterable, Iterator
from enum import StrEnum, auto

from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.numbers import AmountMatch
from raseed.extraction.parsing.text import is_sentence
from raseed.extraction.parsing.vocabulary.files import load_vocabulary
from raseed.extraction.parsing.vocabulary.phrases import build_key, find_list_name


class Role(StrEnum):
    """The lists of vocabulary/amounts.toml, and a role for the amounts that match none."""

    IGNORED = auto()
    NET_TOTAL = auto()
    SUBTOTAL = auto()
    TAX_INCLUSIVE = auto()
    TOTAL_TAX = auto()
    GRAND_TOTAL = auto()
    DISCOUNTED_TOTAL = auto()
    ROUNDING = auto()
    CHANGE = auto()
    DISCOUNT = auto()
    TAX = auto()
    SURCHARGE = auto()
    AMOUNT_DUE = auto()
    CASH = auto()
    PAYMENT = auto()
    TOTAL = auto()
    AMOUNT = auto()
    UNLABELLED = auto()


TOTAL_ROLES = (Role.GRAND_TOTAL, Role.DISCOUNTED_TOTAL, Role.TOTAL, Role.AMOUNT_DUE)
SUBTOTAL_ROLES = (Role.NET_TOTAL, Role.SUBTOTAL)
TAX_ROLES = (Role.TOTAL_TAX, Role.TAX)
PAYMENT_ROLES = (Role.CASH, Role.PAYMENT)
TOTAL_ROLE_BY_COLUMN_ROLE = {
    Role.TAX: Role.TOTAL_TAX,
    Role.TOTAL_TAX: Role.TOTAL_TAX,
    Role.NET_TOTAL: Role.NET_TOTAL,
    Role.DISCOUNT: Role.DISCOUNT,
}
ROLE_NAMES = tuple(load_vocabulary("amounts"))
MAX_LABEL_WORD_COUNT = 12
MAX_CURRENCY_LETTER_COUNT = 4


def find_role(layout: Layout, cell: Cell, match: AmountMatch) -> Role:
    if is_sentence(cell.text):
        return Role.UNLABELLED
    if _is_in_table_total_row(layout, cell):
        column_role = _classify_labels([layout.find_column_heading(cell)])
        if column_role in TOTAL_ROLE_BY_COLUMN_ROLE:
            return TOTAL_ROLE_BY_COLUMN_ROLE[column_role]
    return _classify_labels(_iterate_labels(layout, cell, match))


def _is_in_table_total_row(layout: Layout, cell: Cell) -> bool:
    """Whether `cell`'s row is "Total" followed by the sums of several columns."""
    value_count = sum(other.has_value for other in layout.rows[cell.row_index])
    return value_count > 1 and _classify_labels([layout.row_keys[cell.row_index]]) is Role.TOTAL


def _classify_labels(keys: Iterable[str]) -> Role:
    short_keys = (key for key in keys if key and key.count(" ") < MAX_LABEL_WORD_COUNT)
    return Role(find_list_name(short_keys, "amounts", ROLE_NAMES) or Role.UNLABELLED)


def _iterate_labels(layout: Layout, cell: Cell, match: AmountMatch) -> Iterator[str]:
    row_labels = [build_key(match.text_before), *layout.find_row_labels(cell), cell.key]
    yield from row_labels
    if any(len(key) > MAX_CURRENCY_LETTER_COUNT for key in row_labels):
        return
    row = layout.rows[cell.row_index]
    if cell is row[-1]:
        yield row[0].key  # "VAT 15% on 100.00 | 15.00"
    yield from layout.find_offset_labels(cell)
    below = layout.find_cell_below(cell)
    if match.has_decimals and not (below and below.has_value):  # Not a column of line items.
        yield layout.find_heading(cell)
