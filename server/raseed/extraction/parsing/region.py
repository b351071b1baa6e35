"""Recognizes the countries whose documents need another date order or imply a currency."""

import re

from raseed.extraction.parsing.layout import Layout

US_STATE_CODES = (
    "AL|AK|AZ|AR|CA|CO|CT|DC|DE|FL|GA|HI|ID|IL|IN|IA|KS|KY|LA|ME|MD|MA|MI|MN|MS|MO|MT|NE|NV|NH|NJ|"
    "NM|NY|NC|ND|OH|OK|OR|PA|RI|SC|SD|TN|TX|UT|VT|VA|WA|WV|WI|WY"
)
US_ADDRESS_PATTERN = re.compile(
    rf"[a-z][,. ]+(?:{US_STATE_CODES})[,. ]*[0-9]{{5}}(?![0-9])|[a-z], ?(?:{US_STATE_CODES})$",
    re.IGNORECASE | re.MULTILINE,
)
US_PHONE_PATTERN = re.compile(r"(?<![0-9-])[2-9][0-9]{2}(?:\) ?|[-. ])[0-9]{3} ?[-.] ?[0-9]{4}\b")
SAUDI_TAX_NO_PATTERN = re.compile(r"(?<![0-9])3[0-9]{13}3(?![0-9])")


def is_from_united_states(layout: Layout) -> bool:
    return bool(US_ADDRESS_PATTERN.search(layout.text) or US_PHONE_PATTERN.search(layout.text))


def is_from_saudi_arabia(layout: Layout) -> bool:
    return SAUDI_TAX_NO_PATTERN.search(layout.text) is not None
