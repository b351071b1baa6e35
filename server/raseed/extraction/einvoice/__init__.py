"""Machine-readable invoice data: the Saudi e-invoice QR code and UBL XML."""
