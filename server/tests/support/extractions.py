from psycopg.types.json import Json

from raseed.extraction.result import ExtractionResult

RECEIPT_LINES = [
    "Al Noor Hardware Trading Co.",
    "Tax Invoice",
    "Date: 2026-12-20",
    "Subtotal 100.00",
    "VAT 15% 15.00",
    "Total 115.00 SAR",
]
EXTRACTION = ExtractionResult(
    vendor_name="Al Noor Hardware",
    subtotal="100.00",
    tax="15.00",
    total="115.00",
    currency="SAR",
    confidence=0.9,
    source="ocr",
)
PREFILLED_FIELDS = {"vendorName": "Al Noor Hardware", "taxMinor": 1_500, "totalMinor": 11_500}


def store_extraction(database, expense, extraction=EXTRACTION):
    database.execute(
        "UPDATE expense SET extraction = %s WHERE id = %s",
        [Json(extraction.model_dump(mode="json")), expense["id"]],
    )
