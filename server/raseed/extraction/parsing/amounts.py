"""Finds the printed amounts and gives each the role that its label states."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from decimal import Decimal
from enum import StrEnum, auto

from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.numbers import (
    AmountMatch,
    detect_decimal_separator,
    find_amounts,
    find_percentages,
)
from raseed.extraction.parsing.text import count_letters, is_sentence
from raseed.extraction.parsing.vocabulary import (
    build_key,
    find_list_name,
    load_phrases,
    load_vocabulary,
)


class Role(StrEnum):
    """The lists of vocabulary/amounts.toml, and a role for the amounts that match none."""

    IGNORED = auto()
    NET_TOTAL = auto()
    SUBTOTAL = auto()
    TAX_INCLUSIVE = auto()
    TOTAL_TAX = auto()
    GRAND_TOTAL = auto()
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


TOTAL_ROLES = (Role.GRAND_TOTAL, Role.TOTAL, Role.AMOUNT_DUE)
SUBTOTAL_ROLES = (Role.NET_TOTAL, Role.SUBTOTAL)
TAX_ROLES = (Role.TOTAL_TAX, Role.TAX)
PAYMENT_ROLES = (Role.CASH, Role.PAYMENT)

ROLE_NAMES = tuple(load_vocabulary("amounts"))
TAX_SUMMARY_HEADINGS = load_phrases("document", "tax_summary")
TAX_SUMMARY_ROW_COUNT = 6
MAX_TAX_RATE = Decimal(30)
MAX_LABEL_WORD_COUNT = 12
MAX_CURRENCY_LETTER_COUNT = 4
# A larger number without decimals is an identifier or a phone number.
MAX_INTEGER_AMOUNT = 10**7
IDENTIFIER_PART_PATTERN = re.compile(r"[-/#]$")


@dataclass(frozen=True)
class Amount:
    value: Decimal
    """Without its sign: receipts print discounts and change both with and without one."""
    is_negative: bool
    has_decimals: bool
    role: Role
    cell: Cell
    is_in_tax_summary: bool


class PrintedAmounts:
    """The amounts of a document in reading order, and its percentages."""

    def __init__(self, layout: Layout, currency_exponent: int) -> None:
        self.items = _resolve_tax_inclusive(list(_iterate_amounts(layout, currency_exponent)))
        self.values = {amount.value for amount in self.items}
        self.percentages = set(find_percentages(layout.text))

    def filter_by_role(self, *roles: Role) -> list[Amount]:
        return [amount for amount in self.items if amount.role in roles]

    def get_values(self, *roles: Role) -> set[Decimal]:
        return {amount.value for amount in self.filter_by_role(*roles)}


def is_plausible_tax(total: Decimal, tax: Decimal) -> bool:
    return 0 <= tax <= total * MAX_TAX_RATE / (100 + MAX_TAX_RATE)


def _iterate_amounts(layout: Layout, currency_exponent: int) -> Iterator[Amount]:
    decimal_separator = detect_decimal_separator(layout.text, currency_exponent)
    summary_row_indexes = _find_tax_summary_rows(layout)
    for row in layout.rows:
        matches = [
            (cell, match) for cell in row for match in find_amounts(cell.text, decimal_separator)
        ]
        row_has_decimals = any(match.has_decimals for _, match in matches)
        for cell, match in matches:
            if not match.has_decimals and not _is_integer_amount(match):
                continue
            # An integer beside a decimal amount is a quantity or a rate, not the label's value.
            can_have_role = match.has_decimals or not row_has_decimals
            role = _find_role(layout, cell, match) if can_have_role else Role.UNLABELLED
            if role is not Role.IGNORED:
                yield Amount(
                    value=abs(match.value),
                    is_negative=match.value < 0,
                    has_decimals=match.has_decimals,
                    role=role,
                    cell=cell,
                    is_in_tax_summary=cell.row_index in summary_row_indexes and len(matches) > 1,
                )


def _is_integer_amount(match: AmountMatch) -> bool:
    return (
        abs(match.value) < MAX_INTEGER_AMOUNT
        and count_letters(match.text_after) <= MAX_CURRENCY_LETTER_COUNT
        and not IDENTIFIER_PART_PATTERN.search(match.text_before)
        and not IDENTIFIER_PART_PATTERN.fullmatch(match.text_after)
    )


def _find_role(layout: Layout, cell: Cell, match: AmountMatch) -> Role:
    if is_sentence(cell.text):
        return Role.UNLABELLED
    labels = (
        key for key in _iterate_labels(layout, cell, match) if key.count(" ") < MAX_LABEL_WORD_COUNT
    )
    return Role(find_list_name(labels, "amounts", ROLE_NAMES) or Role.UNLABELLED)


def _iterate_labels(layout: Layout, cell: Cell, match: AmountMatch) -> Iterator[str]:
    row_labels = [build_key(match.text_before), *layout.find_row_labels(cell), cell.key]
    yield from row_labels
    if _has_words(row_labels):
        return
    row = layout.rows[cell.row_index]
    if cell is row[-1]:
        yield row[0].key  # "VAT 15% on 100.00 | 15.00"
    yield from layout.find_offset_labels(cell)
    below = layout.find_cell_below(cell)
    if match.has_decimals and not (below and below.has_value):  # Not a column of line items.
        yield layout.find_heading(cell)


def _has_words(keys: Iterable[str]) -> bool:
    return any(len(key) > MAX_CURRENCY_LETTER_COUNT for key in keys)


def _find_tax_summary_rows(layout: Layout) -> set[int]:
    return {
        row_index + offset
        for row_index, key in enumerate(layout.row_keys)
        if TAX_SUMMARY_HEADINGS.starts(key)
        for offset in range(TAX_SUMMARY_ROW_COUNT + 1)
    }


def _resolve_tax_inclusive(amounts: list[Amount]) -> list[Amount]:
    """Decide by size whether a label such as "Total includes VAT" states the total or its tax."""
    roles = (*TOTAL_ROLES, *SUBTOTAL_ROLES, Role.TAX_INCLUSIVE)
    totals = (amount.value for amount in amounts if amount.role in roles and amount.has_decimals)
    max_total = max(totals, default=Decimal(0))

    def resolve_role(amount: Amount) -> Amount:
        is_tax = is_plausible_tax(max_total, amount.value)
        return replace(amount, role=Role.TAX if is_tax else Role.GRAND_TOTAL)

    return [resolve_role(item) if item.role is Role.TAX_INCLUSIVE else item for item in amounts]
