from datetime import date
from decimal import Decimal

import pytest

from raseed.extraction.einvoice.model import EInvoice
from raseed.extraction.einvoice.ubl import parse_ubl

INVOICE_XML = """
<Invoice xmlns="urn:oasis:names:specification:ubl:schema:xsd:Invoice-2"
  xmlns:cac="urn:oasis:names:specification:ubl:schema:xsd:CommonAggregateComponents-2"
  xmlns:cbc="urn:oasis:names:specification:ubl:schema:xsd:CommonBasicComponents-2">
  <cbc:ID>A-417</cbc:ID>
  <cbc:IssueDate>2026-03-04</cbc:IssueDate>
  <cbc:InvoiceTypeCode>388</cbc:InvoiceTypeCode>
  <cbc:DocumentCurrencyCode>USD</cbc:DocumentCurrencyCode>
  <cac:AccountingSupplierParty><cac:Party>
    <cac:PartyTaxScheme><cbc:CompanyID>301234567800003</cbc:CompanyID></cac:PartyTaxScheme>
    <cac:PartyLegalEntity>
      <cbc:RegistrationName>Juniper Tools</cbc:RegistrationName>
    </cac:PartyLegalEntity>
  </cac:Party></cac:AccountingSupplierParty>
  <cac:TaxTotal><cbc:TaxAmount currencyID="SAR">22.50</cbc:TaxAmount></cac:TaxTotal>
  <cac:TaxTotal><cbc:TaxAmount currencyID="USD">6.00</cbc:TaxAmount></cac:TaxTotal>
  <cac:LegalMonetaryTotal>
    <cbc:TaxInclusiveAmount currencyID="USD">46.00</cbc:TaxInclusiveAmount>
    <cbc:PrepaidAmount currencyID="USD">0.05</cbc:PrepaidAmount>
    <cbc:PayableAmount currencyID="USD">45.95</cbc:PayableAmount>
  </cac:LegalMonetaryTotal>
</Invoice>
"""


def test_reads_invoice_in_its_document_currency():
    assert parse_ubl(INVOICE_XML.encode()) == EInvoice(
        source="xml",
        vendor_name="Juniper Tools",
        vendor_tax_no="301234567800003",
        invoice_no="A-417",
        invoice_date=date(2026, 3, 4),
        tax=Decimal("6.00"),
        total=Decimal("46.00"),
        currency="USD",
    )


def test_type_code_381_is_a_credit_note():
    assert parse_ubl(INVOICE_XML.replace(">388<", ">381<").encode()).is_credit_note


def test_total_includes_rounding():
    content = INVOICE_XML.replace("PrepaidAmount", "PayableRoundingAmount").encode()

    assert parse_ubl(content).total == Decimal("46.05")


def test_document_that_declares_an_entity_is_rejected():
    declaration = '<!DOCTYPE Invoice [<!ENTITY name "Expanded">]>'

    assert parse_ubl((declaration + INVOICE_XML.replace("Juniper", "&name;")).encode()) is None


@pytest.mark.parametrize(
    "content",
    [b"", b"\xff\xfe", b"<Order/>", b"<Invoice", b'<?xml version="1.0" encoding="none"?><a/>'],
)
def test_other_content_is_rejected(content):
    assert parse_ubl(content) is None
