"""Route dependencies. All are async, because FastAPI runs a synchronous one in a thread."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.events.publisher import ChangePublisher
from raseed.notifications.notifier import Notifier
from raseed.resources import Resources
from raseed.settings import Settings


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield a session that never commits by itself. It takes a connection at its first query."""
    async with (await get_resources(connection)).session_factory() as session:
        yield session


async def get_settings(connection: HTTPConnection) -> Settings:
    return (await get_resources(connection)).settings


async def get_publisher(connection: HTTPConnection) -> ChangePublisher:
    return (await get_resources(connection)).publisher


async def get_notifier(connection: HTTPConnection) -> Notifier:
    return (await get_resources(connection)).notifier


async def get_current_time(connection: HTTPConnection) -> datetime:
    return (await get_resources(connection)).clock()


ResourcesDep = Annotated[Resources, Depends(get_resources)]
# The function scope returns the connection before the response and its background tasks are sent.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
SettingsDep = Annotated[Settings, Depends(get_settings)]
PublisherDep = Annotated[ChangePublisher, Depends(get_publisher)]
NotifierDep = Annotated[Notifier, Depends(get_notifier)]
NowDep = Annotated[datetime, Depends(get_current_time)]
PathId = Annotated[UUID, Path(alias="id")]
