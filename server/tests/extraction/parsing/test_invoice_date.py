from datetime import UTC, datetime

import pytest

from tests.extraction.parsing.documents import TOTAL_ROWS, read_prefilled_value

CASES = {
    "ambiguous order": ["Date: 04/03/2026"],
    "order from another date": ["Date: 03/04/2026", "Due date: 03/19/2026"],
    "order from a US address": ["Dayton, OH 45402", "03/04/26 7:15 PM"],
    "dollars outside the US": ["Tax Invoice", "ABN 11 222 333 444", "04/03/26", "Tea | $4.00"],
    "order from the Hijri date": ["Date: 03/04/2026", "1447/09/15"],
    "order from the weekday": ["Wed 03/04/2026 09:41"],
    "year first by the weekday": ["التاريخ: الأربعاء 26/03/04"],
    "year first by another date": ["Date: 26/03/04", "Due date: 3 April 2026"],
    "year first by the invoice number": ["Invoice No: INV-2026-17", "Date: 26/03/04"],
    "year first by a date in the invoice number": ["Invoice No: 20260304017", "Date: 26/03/04"],
    "invoice number like an earlier year": ["Invoice No: 2004", "Date: 04/03/26"],
    "due date first": ["Due date | 2026-04-03", "Invoice date | 2026-03-04"],
    "headings above": ["Delivery Date | Issue Date", "01/03/2026 | 04/03/2026"],
    "billing period": ["01/02/2026 - 28/02/2026", "4 March 2026"],
    "return deadline": ["Return by 18/03/2026", "04/03/2026 09:41"],
    "Arabic labels": ["2026/04/03 | تاريخ الاستحقاق", "2026/03/04 | تاريخ الفاتورة"],
    "Arabic month name": ["التاريخ: ٤ مارس ٢٠٢٦"],
    "Hijri": ["التاريخ ١٤٤٧/٠٩/١٥ هـ"],
    "Gregorian beside a Hijri date of another day": ["التاريخ 1447/09/16", "التاريخ 2026/03/04"],
}


@pytest.mark.parametrize("rows", CASES.values(), ids=CASES)
def test_reads_invoice_date(rows):
    assert read_prefilled_value(rows + TOTAL_ROWS, "invoiceDate") == "2026-03-04"


def test_due_date_alone_is_not_the_invoice_date():
    assert read_prefilled_value(["Due date: 2026-04-03", *TOTAL_ROWS], "invoiceDate") is None


def test_date_that_may_start_with_the_current_year_is_not_prefilled():
    rows = [f"Invoice date: {datetime.now(UTC):%y}/01/14 09:41", *TOTAL_ROWS]

    assert read_prefilled_value(rows, "invoiceDate") is None


def test_date_years_ahead_is_not_prefilled():
    assert read_prefilled_value(["Date: 2048-03-04", *TOTAL_ROWS], "invoiceDate") is None
