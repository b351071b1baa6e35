"""Finds the printed amounts and gives each the role that its label states."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, replace
from decimal import Decimal

from raseed.extraction.parsing.layout import Cell, Layout
from raseed.extraction.parsing.numbers import (
    AmountMatch,
    detect_decimal_separator,
    find_amounts,
    find_percentages,
)
from raseed.extraction.parsing.roles import (
    MAX_CURRENCY_LETTER_COUNT,
    SUBTOTAL_ROLES,
    TOTAL_ROLES,
    Role,
    find_role,
)
from raseed.extraction.parsing.sections import (
    find_suggested_tip_rows,
    find_surcharge_and_discount_rows,
    find_tax_summary_rows,
)
from raseed.extraction.parsing.text import count_letters

MAX_TAX_RATE = Decimal(30)
MAX_TAX_RATE_COUNT = 5
# A larger number without decimals is an identifier or a phone number.
MAX_INTEGER_AMOUNT = 10**7
PRICE_ENDING_PATTERN = re.compile(r"[.,] ?[0-9]{2,3}\D{0,5}$")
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

    @property
    def is_price(self) -> bool:
        """Whether it reads clearly as money, unlike a size, a rate or a house number."""
        has_price_ending = PRICE_ENDING_PATTERN.search(self.cell.text) is not None
        return self.has_decimals and has_price_ending and self.cell.is_reliable


class PrintedAmounts:
    """The amounts of a document in reading order, and its possible tax rates."""

    def __init__(self, layout: Layout, currency_exponent: int) -> None:
        self.items = _resolve_tax_inclusive(list(_iterate_amounts(layout, currency_exponent)))
        self.values = {amount.value for amount in self.items}
        self.tax_rates = _find_possible_tax_rates(layout)

    def filter_by_role(self, *roles: Role) -> list[Amount]:
        return [amount for amount in self.items if amount.role in roles]


def is_plausible_tax(total: Decimal, tax: Decimal) -> bool:
    return 0 <= tax <= total * MAX_TAX_RATE / (100 + MAX_TAX_RATE)


def _find_possible_tax_rates(layout: Layout) -> set[Decimal]:
    other_row_indexes = find_suggested_tip_rows(layout) | find_surcharge_and_discount_rows(layout)
    cells = (cell for cell in layout.cells if cell.row_index not in other_row_indexes)
    rates = (rate for cell in cells for rate in find_percentages(cell.text))
    counts = Counter(rate for rate in rates if 0 < rate <= MAX_TAX_RATE)
    return {rate for rate, _ in counts.most_common(MAX_TAX_RATE_COUNT)}


def _iterate_amounts(layout: Layout, currency_exponent: int) -> Iterator[Amount]:
    decimal_separator = detect_decimal_separator(layout.text, currency_exponent)
    summary_row_indexes = find_tax_summary_rows(layout)
    tip_row_indexes = find_suggested_tip_rows(layout)
    for row_index, row in enumerate(layout.rows):
        if row_index in tip_row_indexes:
            continue
        matches = [
            (cell, match) for cell in row for match in find_amounts(cell.text, decimal_separator)
        ]
        row_has_decimals = any(match.has_decimals for _, match in matches)
        for cell, match in matches:
            if not match.has_decimals and not _is_integer_amount(match):
                continue
            # An integer beside a decimal amount is a quantity or a rate, not the label's value.
            can_have_role = match.has_decimals or not row_has_decimals
            role = find_role(layout, cell, match) if can_have_role else Role.UNLABELLED
            if role is not Role.IGNORED:
                yield Amount(
                    value=abs(match.value),
                    is_negative=match.value < 0,
                    has_decimals=match.has_decimals,
                    role=role,
                    cell=cell,
                    is_in_tax_summary=row_index in summary_row_indexes and len(matches) > 1,
                )


def _is_integer_amount(match: AmountMatch) -> bool:
    return (
        abs(match.value) < MAX_INTEGER_AMOUNT
        and count_letters(match.text_after) <= MAX_CURRENCY_LETTER_COUNT
        and not IDENTIFIER_PART_PATTERN.search(match.text_before)
        and not IDENTIFIER_PART_PATTERN.fullmatch(match.text_after)
    )


def _resolve_tax_inclusive(amounts: list[Amount]) -> list[Amount]:
    """Decide by size whether a label such as "Total includes VAT" states the total or its tax."""
    roles = (*TOTAL_ROLES, *SUBTOTAL_ROLES, Role.TAX_INCLUSIVE)
    totals = (amount.value for amount in amounts if amount.role in roles and amount.has_decimals)
    max_total = max(totals, default=Decimal(0))

    def resolve_role(amount: Amount) -> Amount:
        is_tax = is_plausible_tax(max_total, amount.value)
        return replace(amount, role=Role.TAX if is_tax else Role.GRAND_TOTAL)

    return [resolve_role(item) if item.role is Role.TAX_INCLUSIVE else item for item in amounts]
