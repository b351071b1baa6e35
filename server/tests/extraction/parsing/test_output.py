from decimal import Decimal

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from raseed.extraction.einvoice.model import EInvoice
from raseed.extraction.result import MAX_IDENTIFIER_LENGTH, MAX_VENDOR_NAME_LENGTH
from tests.extraction.parsing.documents import HEADER_ROWS, TOTAL_ROWS, parse_rows

FRAGMENTS = [
    "Total",
    "VAT",
    "Cash",
    "Change",
    "Invoice No",
    "Seller:",
    "Ltd",
    "KWD",
    "JPY",
    "الضريبة",
    "شركة",
    "|",
    "(",
    "#",
    "15%",
    "0",
    "-3.00",
    "0.125",
    "23.00",
    "9999999999.99",
    "04/03/26",
    "\x00",
    "\ud800",
]


@seed(1)
@settings(deadline=None, database=None, max_examples=300)
@given(st.lists(st.lists(st.sampled_from(FRAGMENTS), max_size=5).map(" ".join), max_size=12))
def test_any_rows_give_printable_values_and_consistent_amounts(rows):
    result = parse_rows(rows, EInvoice(source="qr"))

    assert all(str(value).isprintable() for value in result.model_dump().values())
    if result.tax is not None:
        assert Decimal(result.subtotal) + Decimal(result.tax) == Decimal(result.total)


def test_long_text_is_cut_to_the_api_limits():
    result = parse_rows([], EInvoice(source="xml", vendor_name="a" * 500, invoice_no="1" * 500))

    assert len(result.vendor_name) == MAX_VENDOR_NAME_LENGTH
    assert len(result.invoice_no) == MAX_IDENTIFIER_LENGTH


def test_control_characters_are_removed():
    einvoice = EInvoice(source="xml", vendor_name="\u202eJuniper\x00\n Tools")

    assert parse_rows([], einvoice).vendor_name == "Juniper Tools"


def test_confidence_is_zero_when_a_core_field_is_missing():
    assert parse_rows(TOTAL_ROWS).confidence == 0


def test_raw_json_stays_small_for_a_long_document():
    item_rows = [f"Bolt size {index} | {index}.25" for index in range(500)]

    assert len(parse_rows(HEADER_ROWS + item_rows + TOTAL_ROWS).raw_json) < 1000
