"""Generated receipts, as images and as PDF files."""

from base64 import b64encode
from datetime import date
from io import BytesIO

import numpy as np
import zxingcpp
from fpdf import FPDF
from PIL import Image, ImageDraw, ImageFont

from raseed.extraction.pipeline import extract_fields

FONT = ImageFont.truetype("DejaVuSans.ttf", 26)
RECEIPT_WIDTH = 640
ROW_HEIGHT = 48

ENGLISH_ROWS = [
    ("Palm Hardware Trading Co.", ""),
    ("Tax Invoice", ""),
    ("VAT No: 310122393500003", ""),
    ("Invoice No: 48213", ""),
    ("Date: 2026-03-14", ""),
    ("Steel screws", "240.00"),
    ("Subtotal", "240.00"),
    ("VAT 15%", "36.00"),
    ("Total", "276.00"),
]
ENGLISH_FIELDS = ("Palm Hardware Trading Co.", date(2026, 3, 14), "36.00", "276.00")

ARABIC_ROWS = [
    ("مؤسسة السحاب للتجارة", ""),
    ("فاتورة ضريبية مبسطة", ""),
    ("رقم الفاتورة", "٤٨٢١٣"),
    ("التاريخ", "٢٠٢٦/٠٣/١٤"),
    ("المجموع قبل الضريبة", "٢٤٦٫٤٠"),
    ("ضريبة القيمة المضافة", "٣٦٫٩٦"),
    ("الإجمالي شامل الضريبة", "٢٨٣٫٣٦"),
]
ARABIC_FIELDS = ("مؤسسة السحاب للتجارة", date(2026, 3, 14), "36.96", "283.36")

_QR_VALUES = [ENGLISH_FIELDS[0], "310122393500003", "2026-03-14T10:30:00", "276.00", "36.00"]
QR_PAYLOAD = b64encode(
    b"".join(bytes([tag, len(value)]) + value.encode() for tag, value in enumerate(_QR_VALUES, 1))
).decode()


def extract_core_fields(content):
    result = extract_fields(content)
    return result.vendor_name, result.invoice_date, result.tax, result.total


def draw_receipt(rows=ENGLISH_ROWS):
    image = Image.new("L", (RECEIPT_WIDTH, ROW_HEIGHT * (len(rows) + 2)), "white")
    draw = ImageDraw.Draw(image)
    columns = [(40, "la"), (RECEIPT_WIDTH - 40, "ra")]
    for row_number, row in enumerate(rows, start=1):
        for text, (x, anchor) in zip(row if row[0].isascii() else row[::-1], columns, strict=True):
            draw.text((x, row_number * ROW_HEIGHT), text, "black", FONT, anchor)
    return image


def draw_qr_code(payload=QR_PAYLOAD, module_size=6):
    barcode = zxingcpp.create_barcode(payload, zxingcpp.QRCode, ec_level="M")
    return Image.fromarray(np.asarray(barcode.to_image(scale=module_size)))


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_pdf(**options):
    pdf = FPDF(unit="pt", **options)
    pdf.add_font("DejaVu", fname=FONT.path)
    pdf.set_font("DejaVu", size=12)
    pdf.add_page()
    return pdf


def write_rows(pdf, rows=ENGLISH_ROWS):
    for row_index, (label, value) in enumerate(rows):
        pdf.text(60, 200 + 20 * row_index, label)
        pdf.text(300, 200 + 20 * row_index, value)


def encode_pdf(pdf):
    return bytes(pdf.output())
