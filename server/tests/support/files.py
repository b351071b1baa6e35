"""Small upload files. Each call returns different bytes, so none is flagged as a duplicate."""

import os
import struct
import zlib
from io import BytesIO
from uuid import uuid4

from fpdf import FPDF
from PIL import Image


def create_image(image_format="JPEG"):
    output = BytesIO()
    Image.frombytes("L", (16, 16), os.urandom(16 * 16)).save(output, image_format)
    return output.getvalue()


def create_png_header(width, height):
    """Return a PNG that declares `width` and `height`, but holds the pixels of a tiny image."""
    png = create_image("PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


def create_pdf(lines=(), *, page_count=1, user_password=None):
    pdf = FPDF()
    pdf.set_title(str(uuid4()))
    pdf.set_font("Helvetica", size=12)
    if user_password is not None:
        pdf.set_encryption(owner_password="owner", user_password=user_password)
    for _ in range(page_count):
        pdf.add_page()
        pdf.multi_cell(0, 10, "\n".join(lines))
    return bytes(pdf.output())


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]
