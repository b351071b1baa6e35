"""Chooses the total: the amount charged, with tax and after rounding."""

from decimal import Decimal

from raseed.extraction.parsing.amounts import is_plausible_tax
from raseed.extraction.parsing.arithmetic import ZERO, Arithmetic
from raseed.extraction.parsing.roles import PAYMENT_ROLES, TOTAL_ROLES, Role
from raseed.extraction.parsing.scoring import (
    ARITHMETIC_EVIDENCE,
    FieldValue,
    collect_evidence,
    select_candidate,
)

WEIGHTS = {
    "einvoice": 4.0,
    "label": 2.5,
    "grand_total_label": 1.0,
    "amount_label": 1.3,
    "last_total": 0.7,
    "paid": 1.8,
    "repeated": 0.8,
    "largest": 1.2,
    "cash_minus_change": 3.2,
    "sum": 2.8,
    "adjusted": 1.5,
    "unverified": -1.5,
    "balance": -2.0,
    "small": -1.8,
    "before_tax": -3.0,
    "superseded": -4.5,
    "not_printed": -0.9,
    "integer_among_decimals": -2.5,
    "unreliable_text": -2.0,
}
VERIFYING_EVIDENCE = ARITHMETIC_EVIDENCE | {"adjusted", "paid", "einvoice"}
NON_CHARGE_ROLES = (*PAYMENT_ROLES, Role.CHANGE, Role.AMOUNT_DUE)
CASH_ROUNDING_UNIT = Decimal("0.05")
MIN_SHARE_OF_LARGEST_AMOUNT = Decimal("0.3")
MAX_UNLABELLED_CANDIDATE_COUNT = 30


def find_total(arithmetic: Arithmetic, stated_total: Decimal | None) -> FieldValue[Decimal] | None:
    """`stated_total`, from a QR code, counts as evidence for the same printed value."""
    candidates = _TotalCandidates(arithmetic)
    evidence_by_value = {
        value: candidates.collect_evidence(value) | collect_evidence(einvoice=value == stated_total)
        for value in sorted(candidates.values, reverse=True)
    }
    _mark_unverified(list(evidence_by_value.values()))
    return select_candidate(evidence_by_value, WEIGHTS)


def _mark_unverified(evidence_sets: list[set[str]]) -> None:
    """Where arithmetic confirms one candidate, a candidate with only a label is suspect."""
    if any(item & ARITHMETIC_EVIDENCE and "small" not in item for item in evidence_sets):
        for evidence in evidence_sets:
            if evidence.isdisjoint(VERIFYING_EVIDENCE):
                evidence.add("unverified")


class _TotalCandidates:
    def __init__(self, arithmetic: Arithmetic) -> None:
        self.arithmetic = arithmetic
        self.amounts = [item for item in arithmetic.amounts.items if not item.is_in_tax_summary]
        self.totals = [item for item in self.amounts if item.role in TOTAL_ROLES and item.value]
        self.taxes = (arithmetic.labelled_taxes | arithmetic.tax_sums) - {ZERO}
        self.has_change = any(arithmetic.get_last_values(Role.CHANGE))
        charges = (item for item in self.amounts if item.role not in NON_CHARGE_ROLES)
        self.max_charge = max((item.value for item in charges if item.is_price), default=ZERO)
        self.max_taxed_value = self._find_max_taxed_value()
        self.values = {
            *arithmetic.bases,
            *arithmetic.get_last_values(*PAYMENT_ROLES),
            *arithmetic.net_payments,
            *self._compute_expected_totals(),
            self.max_taxed_value,
            self.max_charge,
        } - {ZERO}

    def collect_evidence(self, value: Decimal) -> set[str]:
        occurrences = [item for item in self.amounts if item.value == value]
        roles = {item.role for item in occurrences}
        has_label = not roles.isdisjoint(TOTAL_ROLES)
        is_integer = bool(occurrences) and not any(item.has_decimals for item in occurrences)
        is_sum = value == self.max_taxed_value or self._is_sum_with_labelled_tax(value)
        is_adjusted = any(
            self._is_derived_total(base, value, {ZERO}) for base in self.arithmetic.bases
        )
        return collect_evidence(
            label=has_label,
            grand_total_label=Role.GRAND_TOTAL in roles,
            amount_label=Role.AMOUNT in roles and not self.totals,
            last_total=bool(self.totals) and self.totals[-1].value == value,
            paid=not roles.isdisjoint(PAYMENT_ROLES) and not self.has_change,
            repeated=len({item.cell.row_index for item in occurrences}) > 1,
            largest=value == self.max_charge,
            small=value < self.max_charge * MIN_SHARE_OF_LARGEST_AMOUNT,
            cash_minus_change=value in self.arithmetic.net_payments,
            sum=is_sum,
            adjusted=is_adjusted,
            balance=self._is_only_due(value) and not is_sum and not is_adjusted,
            superseded=any(
                self._is_derived_total(value, item, {ZERO, *self.taxes}) for item in self.values
            ),
            before_tax=any(self._is_taxed_on_top(value, tax) for tax in self.taxes),
            not_printed=not occurrences,
            integer_among_decimals=is_integer and self._is_unlikely_integer(value, has_label),
            unreliable_text=bool(occurrences)
            and not any(item.cell.is_reliable for item in occurrences),
        )

    def _is_unlikely_integer(self, value: Decimal, has_label: bool) -> bool:
        """Among prices, an integer is a count, a card number or a price that lost its point."""
        if value / 100 in self.values:
            return True
        return value < self.max_charge if has_label else self.max_charge > 0

    def _is_taxed_on_top(self, value: Decimal, tax: Decimal) -> bool:
        is_included = self.arithmetic.is_tax_at_known_rate(value, tax)
        return not is_included and self.arithmetic.is_tax_at_known_rate(value + tax, tax)

    def _is_only_due(self, value: Decimal) -> bool:
        """An amount due that differs from the total includes a deposit or an earlier balance."""
        totals = {item.value for item in self.totals if item.role is not Role.AMOUNT_DUE}
        return bool(totals) and value in self.arithmetic.get_last_values(Role.AMOUNT_DUE) - totals

    def _find_max_taxed_value(self) -> Decimal:
        """Line items have a tax breakdown too; the largest amount with one is the total."""
        values = sorted(self.arithmetic.amounts.values, reverse=True)
        candidates = values[:MAX_UNLABELLED_CANDIDATE_COUNT]
        value = next(filter(self.arithmetic.has_tax_breakdown, candidates), ZERO)
        return value if value in self.arithmetic.bases or value >= self.max_charge else ZERO

    def _compute_expected_totals(self) -> set[Decimal]:
        """Return subtotal + tax as a competitor, if no printed total accounts for the tax."""
        if any(
            self._is_sum_with_labelled_tax(total) or total == self.max_taxed_value
            for total in self.arithmetic.bases
        ):
            return set()
        subtotals = self.arithmetic.bases - {item.value for item in self.totals}
        return {subtotal + max(self.taxes) for subtotal in subtotals if self.taxes}

    def _is_sum_with_labelled_tax(self, total: Decimal) -> bool:
        return any(
            self.arithmetic.is_labelled_sum(total, tax)
            or self.arithmetic.is_net_amount_printed(total, tax)
            for tax in self.taxes
            if is_plausible_tax(total, tax)
        )

    def _is_derived_total(self, base: Decimal, total: Decimal, taxes: set[Decimal]) -> bool:
        """Whether `total` is `base` after tax, adjustments or rounding, and is printed below it."""
        is_rounded = 0 < abs(total - base) < CASH_ROUNDING_UNIT and total % CASH_ROUNDING_UNIT == 0
        is_sum = any(self.arithmetic.is_sum(base, tax, total) for tax in taxes)
        if not (is_rounded or is_sum or self.arithmetic.is_tax_at_known_rate(total, total - base)):
            return False
        base_row_indexes = [item.cell.row_index for item in self.amounts if item.value == base]
        return bool(base_row_indexes) and any(
            item.value == total
            and item.cell.row_index >= base_row_indexes[0]
            and (
                is_rounded
                or total == self.max_taxed_value
                or item.role in (*TOTAL_ROLES, Role.PAYMENT)
            )
            for item in self.amounts
        )
