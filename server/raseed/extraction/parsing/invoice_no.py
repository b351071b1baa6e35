"""Chooses the invoice or receipt number."""

import re
from collections import defaultdict

from raseed.extraction.parsing.dates import find_dates
from raseed.extraction.parsing.layout import Layout
from raseed.extraction.parsing.scoring import FieldValue, select_candidate
from raseed.extraction.parsing.vocabulary import find_list_name

WEIGHTS = {"invoice_no": 4.0, "transaction_no": 2.3}
IDENTIFIER_PATTERN = re.compile(r"[A-Z/-]*[0-9][A-Z0-9/-]*")


def find_invoice_no(layout: Layout) -> FieldValue[str] | None:
    evidence_by_number: dict[str, set[str]] = defaultdict(set)
    for cell in layout.cells:
        match = IDENTIFIER_PATTERN.search(cell.text)
        if match and not find_dates(match[0]):
            labels = layout.find_labels(cell, cell.text[: match.start()])[:1]
            if label := find_list_name(labels, "identifiers", tuple(WEIGHTS)):
                evidence_by_number[match[0]].add(label)
    return select_candidate(evidence_by_number, WEIGHTS)
