"""Route dependencies. All are async, because FastAPI runs a synchronous one in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield a session that never commits by itself. It takes a connection at its first query."""
    async with (await get_resources(connection)).session_factory() as session:
        yield session


ResourcesDep = Annotated[Resources, Depends(get_resources)]
# The function scope returns the connection before the response and its background tasks are sent.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
PathId = Annotated[UUID, Path(alias="id")]
