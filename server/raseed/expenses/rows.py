"""The flat rows from which the employee's and the finance office's expense records are built."""

from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, SQLColumnExpression
from sqlmodel import col

from raseed.models import Document

DOCUMENT_COLUMNS: tuple[SQLColumnExpression[Any], ...] = (
    col(Document.id).label("document_id"),
    col(Document.mime_type),
    col(Document.size_bytes),
    col(Document.storage_key),
    col(Document.pages),
)


def build_expense_fields(row: RowMapping, expense_id: UUID) -> dict[str, Any]:
    """Nest the `DOCUMENT_COLUMNS` and the extraction of `row` as the `Expense` schema does."""
    fields = dict(row, id=expense_id, expense_id=expense_id)
    fields["document"] = {**fields, "id": row["document_id"]}
    if row["extraction"]:
        fields["extraction"] = {**row["extraction"], "expense_id": expense_id}
    return fields
