"""Chooses the seller's tax registration number."""

import re
from collections import defaultdict

from raseed.extraction.parsing.layout import Layout
from raseed.extraction.parsing.parties import BUYER_LABELS, is_in_buyer_block
from raseed.extraction.parsing.region import SAUDI_TAX_NO_PATTERN
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate
from raseed.extraction.parsing.vocabulary import load_phrases

WEIGHTS = {"label": 2.5, "saudi_format": 3.0, "first": 1.0, "buyer": -5.0}
TAX_NO_LABELS = load_phrases("identifiers", "tax_no")
TAX_NO_PATTERN = re.compile(r"(?:\b[A-Z]{2})?[0-9]{8,15}(?![0-9])")


def find_vendor_tax_no(layout: Layout, company_tax_no: str | None) -> FieldValue[str] | None:
    evidence_by_number: dict[str, set[str]] = defaultdict(set)
    for cell in layout.cells:
        for match in TAX_NO_PATTERN.finditer(cell.text):
            labels = layout.find_labels(cell, cell.text[: match.start()])[:1]
            evidence = collect_evidence(
                label=any(map(TAX_NO_LABELS.occurs_in, labels)),
                saudi_format=SAUDI_TAX_NO_PATTERN.fullmatch(match[0]) is not None,
            )
            if evidence and match[0] != company_tax_no:
                evidence |= collect_evidence(
                    first=not evidence_by_number,
                    buyer=any(map(BUYER_LABELS.occurs_in, labels))
                    or is_in_buyer_block(layout, cell),
                )
                evidence_by_number[match[0]] |= evidence
    return select_candidate(evidence_by_number, WEIGHTS)
