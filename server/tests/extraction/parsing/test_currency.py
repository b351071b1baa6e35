import pytest

from tests.extraction.parsing.documents import HEADER_ROWS, parse_rows


@pytest.mark.parametrize(
    ("rows", "expected_currency"),
    [
        (["Total | 46.00 ر.س"], "SAR"),
        (["VAT No 301234567800003", "Total | 46.00"], "SAR"),
        (["VAT No 301234567800003", "VAT | USD 6.00", "Total | USD 46.00"], "USD"),
        (["VAT No 301234567800003", "Lock KD-40", "Key KD-41", "Total | 46.00"], "SAR"),
        (["Total | AED46.00"], "AED"),
        (["Total | BHD 4.600"], "BHD"),
        (["Kenanga Sdn. Bhd.", "Total | 46.00"], "MYR"),
        (["Total | 46,00 €"], "EUR"),
        (["Total | $46.00"], "USD"),
        (["HST | $5.29", "Total | $46.00"], "CAD"),
        (["Total | 46.00"], None),
    ],
)
def test_reads_currency(rows, expected_currency):
    assert parse_rows(HEADER_ROWS + rows).currency == expected_currency


def test_company_tax_no_does_not_make_a_foreign_invoice_saudi():
    rows = [*HEADER_ROWS, "VAT No 301234567800003", "Total | $46.00"]

    assert parse_rows(rows, company_tax_no="301234567800003").currency == "USD"
