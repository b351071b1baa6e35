"""Employee sessions: a signed token names a row, and every request checks that row."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.changes import commit_change
from raseed.errors import UnauthorizedError
from raseed.events.publisher import ChangePublisher
from raseed.models import Employee, EmployeeSession
from raseed.resources import Resources
from raseed.settings import Settings

SESSION_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"
TOKEN_CACHE_SIZE = 10_000

_SELECT_SESSION_OWNER = (
    select(Employee.id, Employee.employee_no)
    .join(EmployeeSession)
    .where(
        col(EmployeeSession.id) == bindparam("session_id"),
        col(EmployeeSession.expires_at) > bindparam("now"),
        col(Employee.is_active),
    )
)


@dataclass(frozen=True)
class AuthenticatedEmployee:
    id: UUID
    employee_no: str
    session_id: UUID


async def start_session(session: AsyncSession, employee_id: UUID, now: datetime) -> EmployeeSession:
    """Add a session row and delete the employee's expired ones. The caller commits."""
    await session.exec(
        delete(EmployeeSession).where(
            col(EmployeeSession.employee_id) == employee_id, col(EmployeeSession.expires_at) <= now
        )
    )
    employee_session = EmployeeSession(
        employee_id=employee_id, created_at=now, expires_at=now + SESSION_LIFETIME
    )
    session.add(employee_session)
    return employee_session


async def end_session(
    session: AsyncSession, publisher: ChangePublisher, employee: AuthenticatedEmployee
) -> None:
    await session.exec(
        delete(EmployeeSession).where(col(EmployeeSession.id) == employee.session_id)
    )
    # The event makes the session's socket check its row, and close.
    await commit_change(session, publisher, employee.id)


def encode_token(settings: Settings, employee_session: EmployeeSession) -> str:
    claims = {"sid": str(employee_session.id), "exp": employee_session.expires_at}
    return jwt.encode(claims, _get_signing_key(settings.secret_key))


async def authenticate_token(resources: Resources, token: str) -> AuthenticatedEmployee:
    session_id = _decode_session_id(token, resources.settings.secret_key)
    async with resources.autocommit_engine.connect() as connection:
        result = await connection.execute(
            _SELECT_SESSION_OWNER, {"session_id": session_id, "now": resources.clock()}
        )
    owner = result.first()
    if owner is None:
        raise UnauthorizedError
    return AuthenticatedEmployee(owner.id, owner.employee_no, session_id)


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def _decode_session_id(token: str, secret_key: SecretStr) -> UUID:
    """Verify the signature. The result is safe to cache: the row decides expiry and revocation."""
    try:
        claims = jwt.decode(
            token, _get_signing_key(secret_key), options={"require": ["sid"], "verify_exp": False}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    return UUID(claims["sid"])


def _get_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), TOKEN_ALGORITHM)
