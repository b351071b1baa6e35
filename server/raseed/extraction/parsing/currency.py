"""Chooses the currency of the amounts."""

import re
from collections import Counter, defaultdict

from iso4217 import Currency

from raseed.extraction.parsing.layout import Layout
from raseed.extraction.parsing.region import SAUDI_TAX_NO_PATTERN, is_from_united_states
from raseed.extraction.parsing.scoring import FieldValue, collect_evidence, select_candidate
from raseed.extraction.parsing.text import fold_text
from raseed.extraction.parsing.vocabulary.files import load_vocabulary

WEIGHTS = {
    "printed": 2.0,
    "most_frequent": 0.8,
    "repeated": 0.5,
    "beside_price": 2.0,
    "country": 4.2,
    "label": 3.0,
}
OTHER_DOLLAR_CODES = ("AUD", "BRL", "CAD", "HKD", "MXN", "NZD", "SGD")
DEFAULT_EXPONENT = 2
EXPONENT_BY_CODE: dict[str, int] = {
    currency.code: currency.exponent for currency in Currency if currency.exponent is not None
} | {"IDR": 0}  # Receipts have no cents of a rupiah, so "50.000" is fifty thousand.
CODE_BY_SYMBOL = {
    fold_text(symbol): code
    for code, symbols in load_vocabulary("currencies").items()
    for symbol in symbols
}
SYMBOL_PATTERN = re.compile(
    rf"(?<![^\W\d])(?<!\.)(?:{'|'.join(map(re.escape, CODE_BY_SYMBOL))})(?!\.?[^\W\d])"
)
LABELLED_SYMBOL_PATTERN = re.compile(rf"(?:currency|العمله)[: ]+({SYMBOL_PATTERN.pattern})")
PRICE_SYMBOL_PATTERN = re.compile(
    rf"({SYMBOL_PATTERN.pattern})\W{{0,2}}[0-9]+[.,][0-9]"
    rf"|[.,][0-9]{{2,3}} ?({SYMBOL_PATTERN.pattern})"
)


def find_currency(layout: Layout, vendor_tax_no: FieldValue[str] | None) -> FieldValue[str] | None:
    """Return None when unsure: another currency than the advance's empties the amounts."""
    text = fold_text(layout.text)
    counts = Counter(CODE_BY_SYMBOL[symbol] for symbol in SYMBOL_PATTERN.findall(text))
    price_codes = {CODE_BY_SYMBOL["".join(groups)] for groups in PRICE_SYMBOL_PATTERN.findall(text)}
    evidence_by_code: dict[str, set[str]] = defaultdict(set)
    for code, count in counts.items():
        evidence_by_code[code] = collect_evidence(
            printed=True,
            most_frequent=count == max(counts.values()),
            repeated=count > 1,
            beside_price=code in price_codes,
        )
    if match := LABELLED_SYMBOL_PATTERN.search(text):
        evidence_by_code[CODE_BY_SYMBOL[match[1]]].add("label")
    if vendor_tax_no and SAUDI_TAX_NO_PATTERN.fullmatch(vendor_tax_no.value):
        evidence_by_code["SAR"].add("country")
    elif counts.keys().isdisjoint(OTHER_DOLLAR_CODES) and (
        "$" in layout.text or is_from_united_states(layout)
    ):
        evidence_by_code["USD"].add("country")
    currency = select_candidate(evidence_by_code, WEIGHTS)
    return currency if currency and currency.is_confident else None


def get_exponent(currency: FieldValue[str] | None) -> int:
    """Return the number of decimals of `currency`'s minor unit."""
    return EXPONENT_BY_CODE[currency.value] if currency else DEFAULT_EXPONENT
