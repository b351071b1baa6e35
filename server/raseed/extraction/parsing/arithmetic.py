"""The equations that hold between the amounts of an invoice."""

from decimal import Decimal
from itertools import product

from raseed.extraction.parsing.amounts import (
    SUBTOTAL_ROLES,
    TAX_ROLES,
    TOTAL_ROLES,
    PrintedAmounts,
    Role,
)

# Percentages tried besides the printed ones: the standard rates of the Gulf states.
DEFAULT_TAX_RATES = frozenset(map(Decimal, (5, 10, 15)))
MAX_TAX_RATE = Decimal(30)
# Tax rounded per item drifts from the tax on the sum.
TAX_TOLERANCE = Decimal("0.015")
ZERO = Decimal(0)


class Arithmetic:
    def __init__(self, amounts: PrintedAmounts) -> None:
        self.amounts = amounts
        self.tax_rates = DEFAULT_TAX_RATES | {
            rate for rate in amounts.percentages if 0 < rate <= MAX_TAX_RATE
        }
        self.labelled_taxes = amounts.get_values(*TAX_ROLES)
        self.tax_sums = _sum_consecutive_rows(amounts, Role.TAX)
        self.bases = amounts.get_values(*SUBTOTAL_ROLES, *TOTAL_ROLES)
        self.roundings = {ZERO} | {
            sign * value
            for value in amounts.get_values(Role.ROUNDING)
            for sign in (1, -1)
            if value < 1
        }
        surcharges = amounts.get_values(Role.SURCHARGE) | _sum_consecutive_rows(
            amounts, Role.SURCHARGE
        )
        discounts = amounts.get_values(Role.DISCOUNT)
        self.adjustments = {
            surcharge - discount + rounding
            for surcharge, discount, rounding in product(
                {ZERO, *surcharges}, {ZERO, *discounts}, self.roundings
            )
        }

    def is_labelled_sum(self, total: Decimal, tax: Decimal) -> bool:
        """Whether a labelled subtotal + `tax` + surcharges - discount + rounding is `total`."""
        bases = self.bases - {total}
        return any(total - tax - adjustment in bases for adjustment in self.adjustments)

    def is_tax_at_known_rate(self, total: Decimal, tax: Decimal) -> bool:
        return tax > 0 and any(
            abs(total * rate / (100 + rate) - tax) <= TAX_TOLERANCE for rate in self.tax_rates
        )

    def is_net_amount_printed(self, total: Decimal, tax: Decimal) -> bool:
        values = self.amounts.values
        return tax > 0 and any(total - tax - rounding in values for rounding in self.roundings)

    def is_cash_minus_change(self, total: Decimal) -> bool:
        changes = self.amounts.get_values(Role.CHANGE) - {ZERO}
        return any(total + change in self.amounts.values for change in changes)


def is_plausible_tax(total: Decimal, tax: Decimal) -> bool:
    return 0 <= tax <= total * MAX_TAX_RATE / (100 + MAX_TAX_RATE)


def _sum_consecutive_rows(amounts: PrintedAmounts, role: Role) -> set[Decimal]:
    """Return the running sums over adjacent rows with `role`, such as state tax + city tax."""
    value_by_row: dict[int, Decimal] = {}
    for amount in amounts.filter_by_role(role):
        value_by_row[amount.row_index] = amount.value
    sums = set()
    running_sum = ZERO
    for row_index, value in value_by_row.items():
        if row_index - 1 in value_by_row:
            running_sum += value
            sums.add(running_sum)
        else:
            running_sum = value
    return sums
