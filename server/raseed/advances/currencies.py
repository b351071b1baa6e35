"""ISO 4217 currencies and conversion from their minor units."""

from decimal import Decimal

from iso4217 import Currency

# Codes without a minor unit, such as XAU and XXX, cannot denominate an advance.
CURRENCY_EXPONENTS: dict[str, int] = {
    currency.code: currency.exponent for currency in Currency if currency.exponent is not None
}


def convert_to_major_units(amount_minor: int, currency_exponent: int) -> Decimal:
    return Decimal(amount_minor).scaleb(-currency_exponent)
