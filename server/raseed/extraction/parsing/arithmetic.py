"""The equations that hold between the amounts of an invoice."""

from decimal import Decimal
from itertools import product, takewhile

from raseed.extraction.parsing.amounts import PrintedAmounts
from raseed.extraction.parsing.roles import (
    PAYMENT_ROLES,
    SUBTOTAL_ROLES,
    TAX_ROLES,
    TOTAL_ROLES,
    Role,
)

ZERO = Decimal(0)
# Saudi receipts often omit the rate. Any other rate must be printed.
SAUDI_TAX_RATE = Decimal(15)
# Tax rounded per item drifts from the tax on the sum.
TAX_TOLERANCE = Decimal("0.015")
MAX_ROUNDING = 1
MAX_CHARGE_COUNT = 4
# Totals come last. The limit bounds the combinations on a document with thousands of amounts.
MAX_VALUES_PER_ROLE = 8


class Arithmetic:
    """Tests candidate totals and taxes against the other printed amounts.

    `bases` are the labelled subtotals and totals, to which tax and `adjustments` may be added.
    """

    def __init__(self, amounts: PrintedAmounts, *, may_be_saudi: bool) -> None:
        self.amounts = amounts
        self.tax_rates = amounts.tax_rates | ({SAUDI_TAX_RATE} if may_be_saudi else set())
        self.labelled_taxes = self.get_last_values(*TAX_ROLES)
        self.tax_sums = self._sum_adjacent_rows(Role.TAX)
        self.bases = self.get_last_values(*SUBTOTAL_ROLES) | self.get_last_values(*TOTAL_ROLES)
        self.roundings = self._find_roundings()
        self.adjustments = self._find_adjustments()
        self.net_payments = self._find_net_payments()

    def get_last_values(self, *roles: Role) -> set[Decimal]:
        values = dict.fromkeys(item.value for item in reversed(self.amounts.filter_by_role(*roles)))
        return set(list(values)[:MAX_VALUES_PER_ROLE])

    def is_sum(self, base: Decimal, tax: Decimal, total: Decimal) -> bool:
        """Whether `base` + `tax` + printed surcharges - a discount + rounding equals `total`."""
        return base != total and base > 0 and total - tax - base in self.adjustments

    def is_labelled_sum(self, total: Decimal, tax: Decimal) -> bool:
        return any(self.is_sum(base, tax, total) for base in self.bases)

    def is_tax_at_known_rate(self, total: Decimal, tax: Decimal) -> bool:
        return tax > TAX_TOLERANCE and any(
            abs(total * rate / (100 + rate) - tax) <= TAX_TOLERANCE for rate in self.tax_rates
        )

    def is_tax_on_subtotal(self, tax: Decimal) -> bool:
        subtotals = self.get_last_values(*SUBTOTAL_ROLES)
        return any(self.is_tax_at_known_rate(subtotal + tax, tax) for subtotal in subtotals)

    def is_net_amount_printed(self, total: Decimal, tax: Decimal) -> bool:
        values = self.amounts.values
        return tax > 0 and any(total - tax - rounding in values for rounding in self.roundings)

    def has_tax_breakdown(self, total: Decimal) -> bool:
        """Whether two printed amounts, labelled or not, are `total`'s net amount and its tax."""
        values = self.amounts.values
        return any(
            total - tax in values and self.is_tax_at_known_rate(total, tax) for tax in values
        )

    def _find_roundings(self) -> set[Decimal]:
        values = {value for value in self.get_last_values(Role.ROUNDING) if value < MAX_ROUNDING}
        return {ZERO, *values, *(-value for value in values)}

    def _find_adjustments(self) -> set[Decimal]:
        surcharges = self.get_last_values(Role.SURCHARGE) | self._find_unlabelled_charges()
        discounts = self.get_last_values(Role.DISCOUNT)
        combinations = product(
            {ZERO, *surcharges, sum(surcharges, ZERO)},
            {ZERO, *discounts, sum(discounts, ZERO)},
            self.roundings,
        )
        # An invoice in sections, such as parts and labor, adds one section's total to another's.
        return self.get_last_values(Role.TOTAL) | {
            surcharge - discount + rounding for surcharge, discount, rounding in combinations
        }

    def _find_unlabelled_charges(self) -> set[Decimal]:
        """Return the amounts with an unknown label between the last subtotal and its total."""
        items = [item for item in self.amounts.items if item.has_decimals]
        starts = [index + 1 for index, item in enumerate(items) if item.role is Role.SUBTOTAL]
        following_items = items[starts[-1] :][:MAX_CHARGE_COUNT] if starts else []
        charges = takewhile(lambda item: item.role not in TOTAL_ROLES, following_items)
        return {item.value for item in charges if item.role is Role.UNLABELLED}

    def _find_net_payments(self) -> set[Decimal]:
        """Return cash - change. One label suffices when the three amounts are consecutive."""
        changes = self.get_last_values(Role.CHANGE) - {ZERO}
        payments = self.get_last_values(*PAYMENT_ROLES)
        values = {max(payments) - change for change in changes if payments}
        items = [item for item in self.amounts.items if item.has_decimals and item.value]
        values |= {
            total.value
            for total, cash, change in zip(items, items[1:], items[2:], strict=False)
            if cash.value - change.value == total.value
            and (cash.role is Role.CASH or change.role is Role.CHANGE)
        }
        return {value for value in values if value > 0}

    def _sum_adjacent_rows(self, role: Role) -> set[Decimal]:
        """Return the sum of each run of rows with `role`, such as state tax + city tax."""
        amounts = self.amounts.filter_by_role(role)[-MAX_VALUES_PER_ROLE:]
        # A row may state both the taxed amount and the tax, which is the smaller.
        amounts.sort(key=lambda amount: (amount.cell.row_index, -amount.value))
        value_by_row = {amount.cell.row_index: amount.value for amount in amounts}
        runs: list[list[Decimal]] = []
        for row_index, value in value_by_row.items():
            if row_index - 1 not in value_by_row:
                runs.append([])
            runs[-1].append(value)
        return {sum(run, ZERO) for run in runs if sum(run) not in run}
