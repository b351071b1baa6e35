from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.errors import NotFoundError
from raseed.models import Document, Submission


async def get_submitted_document(session: AsyncSession, document_id: UUID) -> Document:
    """A draft's document stays private to its employee until the first submit."""
    document = await session.scalar(
        select(Document)
        .join(Submission, col(Submission.expense_id) == Document.expense_id)
        .where(Document.id == document_id, col(Submission.is_latest))
    )
    if document is None:
        raise NotFoundError("Document")
    return document
