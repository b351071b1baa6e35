"""The values that the seller's software states in a QR code or in XML."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal


@dataclass(frozen=True, kw_only=True)
class EInvoice:
    """A value that is missing or malformed in the source is None."""

    source: Literal["xml", "qr"]
    vendor_name: str | None = None
    vendor_tax_no: str | None = None
    invoice_no: str | None = None
    invoice_date: date | None = None
    alternative_date: date | None = None
    """The other reading of an ambiguous timestamp. It applies only if the print shows it."""
    tax: Decimal | None = None
    total: Decimal | None = None
    currency: str | None = None
    is_credit_note: bool = False

    @property
    def possible_dates(self) -> set[date]:
        return {value for value in (self.invoice_date, self.alternative_date) if value}
