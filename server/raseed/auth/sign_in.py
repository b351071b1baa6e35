"""Sign-in with a one-time code."""

import hmac
import logging
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.auth import schemas
from raseed.auth.sessions import encode_token, start_session
from raseed.clock import get_day_bounds
from raseed.employees.identifiers import Identifier, parse_identifier
from raseed.errors import ApiError, ErrorCode, TooManyRequestsError
from raseed.models import Employee, SignInState
from raseed.notifications.transports import DeliveryError
from raseed.resources import Resources
from raseed.settings import Settings
from raseed.text import normalize_characters

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=60)
LOCK_DURATION = timedelta(minutes=15)
MAX_WRONG_CODES = 5
MAX_CODES_PER_DAY = 20

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Account:
    identifier: Identifier
    employee: Employee
    state: SignInState


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CODE, "The code is wrong, expired or already used.")


class NotEmployeeError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.NOT_EMPLOYEE, "Not an employee account.")


async def send_code(
    session: AsyncSession, resources: Resources, request: schemas.SignInCodeRequest
) -> schemas.SignInCodeDelivery:
    account = await _lock_account(session, resources.settings, request.identifier)
    if account is None:
        raise NotEmployeeError
    employee, state, now = account.employee, account.state, resources.clock()
    _check_not_locked(state, now)
    _check_resend_delay(state, now)
    _count_daily_code(state, resources.settings, now)

    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    previous_values = state.model_dump(include={"code_hash", "code_sent_at"})
    state.code_hash = _hash_code(resources.settings, employee, code)
    state.code_sent_at = now
    employee.device_language = request.locale or employee.device_language
    session.add(state)
    await session.commit()

    try:
        channel = await resources.notifier.send_sign_in_code(
            employee, code, prefers_sms=account.identifier.kind == "phone"
        )
    except DeliveryError as error:
        logger.error("Cannot deliver a sign-in code to employee %s: %s", employee.id, error)
        # An undelivered code does not replace the previous one, delay a resend or count.
        await session.exec(
            update(SignInState)
            .where(col(SignInState.employee_id) == employee.id)
            .where(col(SignInState.code_hash) == state.code_hash)
            .values(**previous_values, daily_code_count=SignInState.daily_code_count - 1)
        )
        await session.commit()
        raise ApiError(ErrorCode.DELIVERY_FAILED, "The code could not be sent. Retry.") from error
    return schemas.SignInCodeDelivery(channel=channel, resend_after_seconds=RESEND_DELAY.seconds)


async def verify_code(
    session: AsyncSession, resources: Resources, request: schemas.VerifyCodeRequest
) -> schemas.Session:
    account = await _lock_account(session, resources.settings, request.identifier)
    if account is None:
        raise InvalidCodeError
    employee, state, now = account.employee, account.state, resources.clock()
    _check_not_locked(state, now)
    if not state.code_hash or not state.code_sent_at or now >= state.code_sent_at + CODE_LIFETIME:
        raise InvalidCodeError

    code = "".join(normalize_characters(request.code).replace("-", " ").split())
    if not hmac.compare_digest(state.code_hash, _hash_code(resources.settings, employee, code)):
        state.wrong_code_count += 1
        if state.wrong_code_count >= MAX_WRONG_CODES:
            state.locked_until = now + LOCK_DURATION
            _clear_code(state)
        # Commit before raising, or the rollback would erase the count.
        await session.commit()
        _check_not_locked(state, now)
        raise InvalidCodeError

    _clear_code(state)
    employee_session = await start_session(session, employee.id, now)
    await session.commit()
    return schemas.Session(
        token=encode_token(resources.settings, employee_session),
        expires_at=employee_session.expires_at,
        employee=schemas.build_employee(employee),
    )


async def _lock_account(
    session: AsyncSession, settings: Settings, identifier_text: str
) -> Account | None:
    """Find the active employee. The row lock also guards the employee's `SignInState`."""
    identifier = parse_identifier(identifier_text, settings.phone_region)
    if identifier is None:
        return None
    column = Employee.email if identifier.kind == "email" else Employee.phone
    result = await session.exec(
        select(Employee)
        .where(column == identifier.value, Employee.is_active)
        .with_for_update(key_share=True)
    )
    employee = result.first()
    if employee is None:
        return None
    state = await session.get(SignInState, employee.id) or SignInState(employee_id=employee.id)
    return Account(identifier, employee, state)


def _check_not_locked(state: SignInState, now: datetime) -> None:
    if state.locked_until and now < state.locked_until:
        raise TooManyRequestsError(
            ErrorCode.LOCKED,
            f"Sign-in is locked after {MAX_WRONG_CODES} wrong codes.",
            retry_after=state.locked_until - now,
        )


def _check_resend_delay(state: SignInState, now: datetime) -> None:
    if state.code_sent_at and now < state.code_sent_at + RESEND_DELAY:
        raise TooManyRequestsError(
            ErrorCode.RESEND_TOO_SOON,
            f"A code was sent less than {RESEND_DELAY.seconds} s ago.",
            retry_after=state.code_sent_at + RESEND_DELAY - now,
        )


def _count_daily_code(state: SignInState, settings: Settings, now: datetime) -> None:
    if state.daily_count_resets_at is None or now >= state.daily_count_resets_at:
        _, state.daily_count_resets_at = get_day_bounds(now, settings.company_time_zone)
        state.daily_code_count = 0
    if state.daily_code_count >= MAX_CODES_PER_DAY:
        raise TooManyRequestsError(
            ErrorCode.RATE_LIMITED,
            f"The limit of {MAX_CODES_PER_DAY} codes per day is reached.",
            retry_after=state.daily_count_resets_at - now,
        )
    state.daily_code_count += 1


def _clear_code(state: SignInState) -> None:
    state.code_hash = None
    state.code_sent_at = None
    state.wrong_code_count = 0


def _hash_code(settings: Settings, employee: Employee, code: str) -> str:
    """Hash `code` with the employee's identifiers, so that changing either one revokes it."""
    message = f"sign-in:{employee.id}:{employee.email}:{employee.phone}:{code}"
    key = settings.secret_key.get_secret_value()
    return hmac.new(key.encode(), message.encode(), "sha256").hexdigest()
