"""Chooses the tax that a given total includes."""

from decimal import Decimal

from raseed.extraction.parsing.amounts import Role
from raseed.extraction.parsing.arithmetic import Arithmetic, is_plausible_tax
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate

WEIGHTS = {
    "tax_label": 2.3,
    "total_tax_label": 1.0,
    "sum_of_taxes": 2.0,
    "completes_subtotal": 2.0,
    "net_amount_printed": 1.0,
    "known_rate": 2.0,
}


def find_tax(arithmetic: Arithmetic, total: Decimal) -> FieldValue[Decimal] | None:
    values = sorted(arithmetic.amounts.values | arithmetic.tax_sums)
    evidence_by_value = {
        value: _collect_tax_evidence(arithmetic, total, value)
        for value in values
        if is_plausible_tax(total, value)
        and (
            value in arithmetic.labelled_taxes | arithmetic.tax_sums
            or arithmetic.is_tax_at_known_rate(total, value)
        )
    }
    return select_candidate(evidence_by_value, WEIGHTS)


def _collect_tax_evidence(arithmetic: Arithmetic, total: Decimal, tax: Decimal) -> set[str]:
    return collect_evidence(
        tax_label=tax in arithmetic.labelled_taxes,
        total_tax_label=tax in arithmetic.amounts.get_values(Role.TOTAL_TAX),
        sum_of_taxes=tax in arithmetic.tax_sums - arithmetic.labelled_taxes,
        completes_subtotal=arithmetic.is_labelled_sum(total, tax),
        net_amount_printed=arithmetic.is_net_amount_printed(total, tax),
        known_rate=arithmetic.is_tax_at_known_rate(total, tax),
    )
