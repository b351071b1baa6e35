"""Finds the printed amounts and gives each the role that its label states."""

from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto

from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.numbers import (
    AmountMatch,
    detect_decimal_separator,
    find_amounts,
    find_percentages,
)
from raseed.extraction.parsing.vocabulary import load_phrases, load_vocabulary


class Role(StrEnum):
    """The lists of vocabulary/amounts.toml, and a role for amounts that match none."""

    IGNORED = auto()
    TOTAL_TAX = auto()
    NET_TOTAL = auto()
    GRAND_TOTAL = auto()
    SUBTOTAL = auto()
    ROUNDING = auto()
    CHANGE = auto()
    DISCOUNT = auto()
    TAX = auto()
    SURCHARGE = auto()
    AMOUNT_DUE = auto()
    CASH = auto()
    PAYMENT = auto()
    TOTAL = auto()
    UNLABELLED = auto()


TOTAL_ROLES = (Role.GRAND_TOTAL, Role.TOTAL, Role.AMOUNT_DUE)
SUBTOTAL_ROLES = (Role.NET_TOTAL, Role.SUBTOTAL)
TAX_ROLES = (Role.TOTAL_TAX, Role.TAX)

PHRASES_BY_ROLE = {Role(name): load_phrases("amounts", name) for name in load_vocabulary("amounts")}
TAX_SUMMARY_HEADINGS = load_phrases("document", "tax_summary")
TAX_SUMMARY_ROW_COUNT = 5
# A larger number without decimals is an identifier or a phone number.
MAX_INTEGER_AMOUNT = 10**7


@dataclass(frozen=True)
class Amount:
    value: Decimal
    """Without its sign: receipts print discounts and change both with and without one."""
    is_negative: bool
    role: Role
    row_index: int
    is_in_tax_summary: bool


class PrintedAmounts:
    """The amounts of a document in reading order, and its percentages."""

    def __init__(self, layout: Layout) -> None:
        self.items = list(_iterate_amounts(layout))
        self.values = {amount.value for amount in self.items}
        self.percentages = set(find_percentages(layout.text))

    def filter_by_role(self, *roles: Role) -> list[Amount]:
        return [amount for amount in self.items if amount.role in roles]

    def get_values(self, *roles: Role) -> set[Decimal]:
        return {amount.value for amount in self.filter_by_role(*roles)}


def classify_label(key: str) -> Role:
    roles = (role for role, phrases in PHRASES_BY_ROLE.items() if phrases.occurs_in(key))
    return next(roles, Role.UNLABELLED)


def _iterate_amounts(layout: Layout) -> Iterator[Amount]:
    decimal_separator = detect_decimal_separator(cell.text for cell in layout.cells)
    summary_row_indexes = _find_tax_summary_rows(layout)
    for cell in layout.cells:
        for match in find_amounts(cell.text, decimal_separator):
            role = _find_role(layout, cell, match)
            if role is Role.IGNORED:
                continue
            if match.has_decimals or _is_integer_amount(layout, cell, match, role):
                yield Amount(
                    value=abs(match.value),
                    is_negative=match.value < 0,
                    role=role,
                    row_index=cell.row_index,
                    is_in_tax_summary=cell.row_index in summary_row_indexes,
                )


def _find_role(layout: Layout, cell: Cell, match: AmountMatch) -> Role:
    labels = [*layout.find_row_labels(cell, match.text_before), cell.key]
    roles = (role for role in map(classify_label, labels) if role is not Role.UNLABELLED)
    return next(roles, Role.UNLABELLED)


def _is_integer_amount(layout: Layout, cell: Cell, match: AmountMatch, role: Role) -> bool:
    """An integer is money only when it has a label and is the only number in its row."""
    if role is Role.UNLABELLED or abs(match.value) >= MAX_INTEGER_AMOUNT:
        return False
    return sum(len(find_amounts(other.text)) for other in layout.rows[cell.row_index]) == 1


def _find_tax_summary_rows(layout: Layout) -> set[int]:
    return {
        row_index + offset
        for row_index in range(len(layout.rows))
        if TAX_SUMMARY_HEADINGS.starts(layout.get_row_key(row_index))
        for offset in range(TAX_SUMMARY_ROW_COUNT + 1)
    }
