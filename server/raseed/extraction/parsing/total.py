"""Chooses the total: the amount charged, with tax and after rounding."""

from decimal import Decimal

from raseed.extraction.parsing.amounts import TOTAL_ROLES, Role
from raseed.extraction.parsing.arithmetic import Arithmetic, is_plausible_tax
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate

WEIGHTS = {
    "total_label": 2.5,
    "grand_total_label": 1.0,
    "last_total": 0.7,
    "paid": 1.5,
    "cash_minus_change": 3.0,
    "subtotal_plus_tax": 2.5,
    "repeated": 0.5,
    "rounded": 2.0,
    "before_rounding": -4.0,
    "before_tax": -3.0,
}
MAX_ROUNDING = Decimal("0.05")


def find_total(arithmetic: Arithmetic) -> FieldValue[Decimal] | None:
    amounts = arithmetic.amounts
    values = amounts.get_values(*TOTAL_ROLES, Role.PAYMENT, Role.CASH, Role.SUBTOTAL)
    evidence = {
        value: _collect_total_evidence(arithmetic, value) for value in sorted(values) if value
    }
    return select_candidate(evidence, WEIGHTS)


def _collect_total_evidence(arithmetic: Arithmetic, value: Decimal) -> set[str]:
    amounts = arithmetic.amounts
    items = [item for item in amounts.items if not item.is_in_tax_summary]
    roles = [item.role for item in items if item.value == value]
    totals = [item.value for item in items if item.role in TOTAL_ROLES and item.value]
    taxes = {
        tax
        for tax in arithmetic.labelled_taxes | arithmetic.tax_sums
        if tax and is_plausible_tax(value, tax)
    }
    return collect_evidence(
        total_label=value in totals,
        grand_total_label=Role.GRAND_TOTAL in roles,
        last_total=totals[-1:] == [value],
        paid=Role.PAYMENT in roles
        or (Role.CASH in roles and not any(amounts.get_values(Role.CHANGE))),
        cash_minus_change=arithmetic.is_cash_minus_change(value),
        subtotal_plus_tax=any(
            arithmetic.is_labelled_sum(value, tax) or arithmetic.is_net_amount_printed(value, tax)
            for tax in taxes
        ),
        repeated=len(roles) > 1,
        rounded=any(_is_rounded_to(other, value) for other in arithmetic.bases),
        before_rounding=any(_is_rounded_to(value, other) for other in totals),
        before_tax=any(value + tax in totals for tax in taxes),
    )


def _is_rounded_to(exact: Decimal, rounded: Decimal) -> bool:
    return 0 < abs(exact - rounded) < MAX_ROUNDING and rounded % MAX_ROUNDING == 0
