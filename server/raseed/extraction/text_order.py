"""Converts text from the order in which it is printed to the order in which it is read."""

import re

from raseed.extraction.parsing.text import has_arabic_letters

_LATIN_LETTERS = "A-Za-z\u00c0-\u024f"
_ALPHANUMERIC = rf"[\d{_LATIN_LETTERS}]"
_TOKEN = rf"{_ALPHANUMERIC}+(?:[-.,:/_@&'٫٬،]+{_ALPHANUMERIC}+)*[%٪]?"
_DAY_OF_LATIN_DATE = r"[0-9]{1,2}[- /](?=[A-Za-z]{3,9},?[- /][0-9]{2})"
# A Latin word keeps the tokens after it in its run; a number among Arabic words stands alone.
_LEFT_TO_RIGHT_RUN = (
    rf"(?:{_DAY_OF_LATIN_DATE})?(?=\d*[{_LATIN_LETTERS}]){_TOKEN}(?:[-.,:&# ]+{_TOKEN})*|{_TOKEN}"
)
_SEGMENT_PATTERN = re.compile(rf"{_LEFT_TO_RIGHT_RUN}|.")
_MIRRORED_BRACKETS = str.maketrans("()[]", ")(][")


def convert_to_logical_order(visual_text: str) -> str:
    """Reorder `visual_text`, whose characters run from the left of the page to the right."""
    if not has_arabic_letters(visual_text):
        return visual_text
    segments = _SEGMENT_PATTERN.findall(visual_text)
    return "".join(reversed(segments)).translate(_MIRRORED_BRACKETS)
