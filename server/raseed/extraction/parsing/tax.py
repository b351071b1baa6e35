"""Chooses the tax that a given total includes."""

from decimal import Decimal

from raseed.extraction.parsing.amounts import is_plausible_tax
from raseed.extraction.parsing.arithmetic import Arithmetic
from raseed.extraction.parsing.roles import SUBTOTAL_ROLES, Role
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate

WEIGHTS = {
    "einvoice": 3.0,
    "label": 3.0,
    "total_tax_label": 1.0,
    "sum_of_taxes": 3.0,
    "sum": 2.0,
    "net_amount_printed": 1.0,
    "known_rate": 2.2,
    "rate_of_subtotal": 1.0,
    "contradicts_subtotal": -1.0,
    "other_label": -4.0,
    "integer": -2.0,
    "zero": -1.0,
    "unreliable_text": -1.0,
}


def find_tax(
    arithmetic: Arithmetic, total: Decimal, stated_tax: Decimal | None
) -> FieldValue[Decimal] | None:
    """`stated_tax`, from a QR code, counts as evidence for the same printed value."""
    values = arithmetic.labelled_taxes | arithmetic.tax_sums
    other_values = arithmetic.amounts.values | {total - base for base in arithmetic.bases}
    values |= {tax for tax in other_values if arithmetic.is_tax_at_known_rate(total, tax)}
    evidence_by_value = {
        tax: _collect_evidence(arithmetic, total, tax)
        | collect_evidence(einvoice=tax == stated_tax)
        for tax in sorted(values)
        if is_plausible_tax(total, tax)
    }
    return select_candidate(evidence_by_value, WEIGHTS)


def _collect_evidence(arithmetic: Arithmetic, total: Decimal, tax: Decimal) -> set[str]:
    occurrences = [item for item in arithmetic.amounts.items if item.value == tax]
    roles = {item.role for item in occurrences}
    is_labelled = tax in arithmetic.labelled_taxes
    subtotals = arithmetic.get_last_values(*SUBTOTAL_ROLES)
    is_sum = arithmetic.is_labelled_sum(total, tax) or total - tax in subtotals
    is_net_amount_printed = arithmetic.is_net_amount_printed(total, tax)
    evidence = collect_evidence(
        label=is_labelled,
        total_tax_label=Role.TOTAL_TAX in roles,
        sum_of_taxes=tax in arithmetic.tax_sums,
        sum=is_sum,
        net_amount_printed=is_net_amount_printed,
        known_rate=arithmetic.is_tax_at_known_rate(total, tax),
        rate_of_subtotal=arithmetic.is_tax_on_subtotal(tax) and not arithmetic.tax_sums,
        contradicts_subtotal=bool(subtotals - {total}) and not (is_sum or is_net_amount_printed),
        other_label=not is_labelled and not roles.isdisjoint({Role.SURCHARGE, Role.DISCOUNT}),
        zero=tax == 0 and any(arithmetic.labelled_taxes),
    )
    if occurrences:
        evidence |= collect_evidence(
            integer=not any(item.has_decimals for item in occurrences),
            unreliable_text=not any(item.cell.is_reliable for item in occurrences),
        )
    return evidence
