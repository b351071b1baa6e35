"""Combines a value from the QR code or the XML with the printed one."""

from raseed.extraction.parsing.scoring import FieldValue, Value

EINVOICE_CONFIDENCE = 0.97
CONFIRMED_CONFIDENCE = 0.99


def merge_value(
    stated: Value | None, printed: FieldValue[Value] | None
) -> FieldValue[Value] | None:
    if stated is None:
        return printed
    if printed and printed.value == stated:
        return FieldValue(stated, CONFIRMED_CONFIDENCE, ("einvoice", "printed"))
    return FieldValue(stated, EINVOICE_CONFIDENCE, ("einvoice",))
