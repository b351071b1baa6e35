import pytest

from raseed.extraction.text_order import convert_to_logical_order


def join_visually(*tokens):
    """Join `tokens`, given from the left of the page, with each Arabic word reversed."""
    return " ".join(token[::-1] if "ء" <= token[0] <= "ي" else token for token in tokens)


@pytest.mark.parametrize(
    ("tokens", "expected"),
    [
        (["Total", "(SAR)", "12.50"], "Total (SAR) 12.50"),
        (["ضريبية", "فاتورة"], "فاتورة ضريبية"),
        (["1,150.00", "الإجمالي:"], "الإجمالي: 1,150.00"),
        (["١٬١٥٠٫٠٠", "الإجمالي"], "الإجمالي ١٬١٥٠٫٠٠"),
        (["10:30", "2026/03/14", "التاريخ"], "التاريخ 2026/03/14 10:30"),
        (["2026", "مارس", "14"], "14 مارس 2026"),
        (["14", "Mar", "2026", "التاريخ"], "التاريخ 14 Mar 2026"),
        (["INV-2026/17", "رقم"], "رقم INV-2026/17"),
        (["Tax", "Invoice", "فاتورة"], "فاتورة Tax Invoice"),
        (["Invoice", "No:", "17", "رقم"], "رقم Invoice No: 17"),
        (["(15%)", "الضريبة"], "الضريبة (15%)"),
        (["%15", "الضريبة"], "الضريبة 15%"),
    ],
)
def test_converts_visual_order_to_logical_order(tokens, expected):
    assert convert_to_logical_order(join_visually(*tokens)) == expected
