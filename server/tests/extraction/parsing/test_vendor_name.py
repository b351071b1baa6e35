import pytest

from tests.extraction.parsing.documents import TOTAL_ROWS, read_prefilled_value

CASES = {
    "above the address": (["Marigold", "418 Alder Street"], "Marigold"),
    "below the title": (["Tax Invoice", "Juniper Tools Ltd"], "Juniper Tools Ltd"),
    "after a greeting": (["Welcome to Marigold", "418 Alder Street"], "Marigold"),
    "legal name below a brand": (["Noodle Hut", "Kenanga Foods Sdn Bhd"], "Kenanga Foods Sdn Bhd"),
    "registration number": (["Kenanga Foods Sdn Bhd (445566-K)"], "Kenanga Foods Sdn Bhd"),
    "branch number": (["Marigold Grill #2041"], "Marigold Grill"),
    "wrapped": (["Northern Juniper", "Trading Co."], "Northern Juniper Trading Co."),
    "street in the name": (["High Street Bakery", "12 Mill Lane"], "High Street Bakery"),
    "seller heading": (["Bill To | From", "Orchid Works Ltd | Dana Reyes"], "Dana Reyes"),
    "inline seller label": (["Buyer: Orchid Works Ltd", "Seller: Dana Reyes"], "Dana Reyes"),
    "Arabic": (["فاتورة ضريبية مبسطة", "محطة الغدير", "الرياض حي الملز"], "محطة الغدير"),
    "Arabic buyer first": (["شركة البناء الحديث | اسم العميل", "| | مؤسسة الغدير"], "مؤسسة الغدير"),
    "wrapped Arabic": (["مؤسسة الغدير", "للأدوات الصحية"], "مؤسسة الغدير للأدوات الصحية"),
    "bilingual": (["Brook Est. | مؤسسة الغدير"], "مؤسسة الغدير"),
    "unlabelled buyer": (
        ["Marigold Grill", "418 Alder Street", "", "Orchid Ltd"],
        "Marigold Grill",
    ),
    "salesperson": (["تموينات الغدير", "البائع: سالم"], "تموينات الغدير"),
    "buyer label without a colon": (["اسم العميل شركة البناء الحديث"], None),
    "another name in the domain": (
        ["Harbor Point", "418 Alder Street", "www.marigold.com", "Marigold Market", "0112345678"],
        None,
    ),
    "addressee and another legal name": (
        ["Invoice", "Page 1", "Account No", "Orchid Works Ltd", *TOTAL_ROWS, "Juniper Tools Ltd"],
        None,
    ),
    "only a branch": (["فرع الدرعية", "هاتف 0112345678"], None),
    "only a buyer": (["Invoice", "Bill To", "Orchid Works Ltd"], None),
    "only labels": (["Invoice", "Item | Unit Price | Amount"], None),
}


@pytest.mark.parametrize(("rows", "expected_name"), CASES.values(), ids=CASES)
def test_reads_vendor_name(rows, expected_name):
    assert read_prefilled_value(rows + TOTAL_ROWS, "vendorName") == expected_name


def test_company_is_never_the_vendor():
    rows = ["ORCHID WORKS CO.", "Juniper Hardware", *TOTAL_ROWS]

    name = read_prefilled_value(rows, "vendorName", company_name="Orchid Works")

    assert name == "Juniper Hardware"


def test_name_with_low_ocr_confidence_is_not_prefilled():
    assert read_prefilled_value(["Mxrigqld", *TOTAL_ROWS], "vendorName", confidence=0.6) is None


@pytest.mark.parametrize(
    ("footer", "expected_name"), [("Thank you", None), ("www.marigold.com", "Marigold")]
)
def test_uncertain_spelling_needs_confirmation(footer, expected_name):
    rows = ["Marigold", "418 Alder Street", *TOTAL_ROWS, footer]

    assert read_prefilled_value(rows, "vendorName", confidence=0.9) == expected_name


@pytest.mark.parametrize("name", ["Orchid Hardware Co", "Aspen General Contracting Co"])
def test_name_that_shares_words_with_the_company_is_a_vendor(name):
    company_name = "Orchid General Contracting Co"

    assert (
        read_prefilled_value([name, *TOTAL_ROWS], "vendorName", company_name=company_name) == name
    )
