"""Text lines to invoice fields. `fields.parse_fields` is the entry point."""
