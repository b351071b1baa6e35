"""Finance keys. A key is 256 random bits, so an unsalted hash is enough to protect it."""

import hashlib
import secrets
from datetime import datetime

from sqlalchemy import update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.errors import UnauthorizedError
from raseed.models import ApiKey

KEY_PREFIX = "raseed_"
MAX_NAME_LENGTH = 64

_IS_ACTIVE = col(ApiKey.revoked_at).is_(None)


class ApiKeyNameError(Exception):
    """The name is malformed, already in use, or unknown."""


async def create_api_key(session: AsyncSession, name: str, now: datetime) -> str:
    """Store a new key's hash and return the key."""
    _check_name(name)
    key = KEY_PREFIX + secrets.token_urlsafe(32)
    session.add(ApiKey(name=name, key_hash=_hash_key(key), created_at=now))
    try:
        await session.commit()
    except IntegrityError:
        raise ApiKeyNameError(f"An active key named {name!r} already exists.") from None
    return key


async def list_api_keys(session: AsyncSession) -> list[ApiKey]:
    return list(await session.exec(select(ApiKey).order_by(col(ApiKey.created_at))))


async def revoke_api_key(session: AsyncSession, name: str, now: datetime) -> None:
    _check_name(name)
    result = await session.exec(
        update(ApiKey).where(col(ApiKey.name) == name, _IS_ACTIVE).values(revoked_at=now)
    )
    if result.rowcount == 0:
        raise ApiKeyNameError(f"No active key is named {name!r}.")
    await session.commit()


async def authenticate_api_key(engine: AsyncEngine, key: str) -> str:
    """Return the key's name."""
    async with engine.connect() as connection:
        name: str | None = await connection.scalar(
            select(ApiKey.name).where(ApiKey.key_hash == _hash_key(key), _IS_ACTIVE)
        )
    if name is None:
        raise UnauthorizedError
    return name


def _check_name(name: str) -> None:
    if not name.strip() or not name.isprintable() or len(name) > MAX_NAME_LENGTH:
        raise ApiKeyNameError(f"NAME must have 1 to {MAX_NAME_LENGTH} printable characters.")


def _hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()
