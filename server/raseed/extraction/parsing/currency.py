"""Chooses the currency of the amounts."""

import re
from collections import defaultdict

from iso4217 import Currency

from raseed.extraction.parsing.layout import Layout
from raseed.extraction.parsing.region import is_from_saudi_arabia, is_from_united_states
from raseed.extraction.parsing.scoring import FieldValue, select_candidate
from raseed.extraction.parsing.text import fold_text
from raseed.extraction.parsing.vocabulary import load_vocabulary

WEIGHTS = {"printed": 2.6, "repeated": 1.0, "most_frequent": 0.5, "country": 3.0}
DEFAULT_EXPONENT = 2
EXPONENT_BY_CODE: dict[str, int] = {
    currency.code: currency.exponent for currency in Currency if currency.exponent is not None
}
CODE_BY_SYMBOL = {
    fold_text(symbol): code
    for code, symbols in load_vocabulary("currencies").items()
    for symbol in symbols
}
SYMBOL_PATTERN = re.compile(
    rf"(?<![^\W\d])(?:{'|'.join(map(re.escape, CODE_BY_SYMBOL))})(?![^\W\d])"
)
CODE_PATTERN = re.compile(r"\b([A-Z]{3}) ?[0-9][0-9,]*[.,][0-9]{2}|[.,][0-9]{2,3} ?([A-Z]{3})\b")


def find_currency(layout: Layout) -> FieldValue[str] | None:
    codes = [CODE_BY_SYMBOL[symbol] for symbol in SYMBOL_PATTERN.findall(fold_text(layout.text))]
    codes += [a or b for a, b in CODE_PATTERN.findall(layout.text) if (a or b) in EXPONENT_BY_CODE]
    evidence_by_code: dict[str, set[str]] = defaultdict(set)
    for code in codes:
        evidence_by_code[code].add("repeated" if evidence_by_code[code] else "printed")
    if is_from_saudi_arabia(layout):
        evidence_by_code["SAR"].add("country")
    elif is_from_united_states(layout):
        evidence_by_code["USD"].add("country")
    return select_candidate(evidence_by_code, WEIGHTS)
