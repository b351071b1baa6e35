from uuid import UUID

from fastapi import UploadFile

from raseed import models
from raseed.models import MimeType
from raseed.schemas import Schema


class Document(Schema):
    id: UUID
    expense_id: UUID
    mime_type: MimeType
    size_bytes: int
    storage_key: str
    pages: int


class DocumentUploadRequest(Schema):
    document_id: UUID
    expense_id: UUID
    advance_id: UUID
    file: UploadFile


def build_document(document: models.Document) -> Document:
    return Document(**document.model_dump())
