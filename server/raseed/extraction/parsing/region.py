"""Recognizes the countries whose documents need another date order or imply a currency."""

import re

from raseed.extraction.parsing.layout import Layout
from raseed.extraction.parsing.scoring import collect_evidence, sum_weights
from raseed.extraction.parsing.vocabulary.phrases import load_phrases

US_WEIGHTS = {"address": 3.0, "phone": 1.5, "dollar_sign": 1.0, "wording": 1.0, "foreign": -2.5}
US_STATE_CODES = (
    "AL|AK|AZ|AR|CA|CO|CT|DC|DE|FL|GA|HI|ID|IL|IN|IA|KS|KY|LA|ME|MD|MA|MI|MN|MS|MO|MT|NE|NV|NH|NJ|"
    "NM|NY|NC|ND|OH|OK|OR|PA|RI|SC|SD|TN|TX|UT|VT|VA|WA|WV|WI|WY"
)
US_ADDRESS_PATTERN = re.compile(
    rf"[a-z](?:[,. ]+(?!ID)|, ?)(?:{US_STATE_CODES})[,. ]+[0-9]{{5}}(?![0-9])"
    rf"|[a-z], ?(?:{US_STATE_CODES})\.?$",
    re.IGNORECASE | re.MULTILINE,
)
US_PHONE_PATTERN = re.compile(
    r"(?<![0-9-])[2-9][0-9]{2}(?:\)[- ]?|[-. ])[0-9]{3} ?[-.] ?[0-9]{4}\b"
)
US_WORDING = load_phrases("regions", "united_states")
FOREIGN_WORDING = load_phrases("regions", "outside_united_states")
SAUDI_TAX_NO_PATTERN = re.compile(r"(?<![0-9])3[0-9]{13}3(?![0-9])")


def is_from_united_states(layout: Layout) -> bool:
    evidence = collect_evidence(
        address=US_ADDRESS_PATTERN.search(layout.text) is not None,
        phone=US_PHONE_PATTERN.search(layout.text) is not None,
        dollar_sign="$" in layout.text,
        wording=US_WORDING.occurs_in(layout.key),
        foreign=FOREIGN_WORDING.occurs_in(layout.key),
    )
    return sum_weights(evidence, US_WEIGHTS) > 0
