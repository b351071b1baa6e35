from fastapi import APIRouter
from fastapi.responses import FileResponse

from raseed.dependencies import PathId, SessionDep, SettingsDep
from raseed.documents.finance_service import get_submitted_document
from raseed.documents.responses import FILE_RESPONSES, create_file_response

router = APIRouter()


@router.get(
    "/finance/documents/{id}/file",
    summary="Download a submitted expense's document",
    response_class=FileResponse,
    responses=FILE_RESPONSES,
)
async def download_finance_document(
    document_id: PathId, session: SessionDep, settings: SettingsDep
) -> FileResponse:
    return await create_file_response(settings, await get_submitted_document(session, document_id))
