from fastapi import APIRouter

from raseed.auth import profile, schemas, sessions, sign_in
from raseed.auth.dependencies import EmployeeDep
from raseed.dependencies import ResourcesDep, SessionDep
from raseed.errors import ErrorCode, declare_errors

router = APIRouter(tags=["Account"])


@router.post(
    "/auth/code",
    summary="Send a sign-in code",
    responses=declare_errors(
        ErrorCode.NOT_EMPLOYEE,
        ErrorCode.RESEND_TOO_SOON,
        ErrorCode.LOCKED,
        ErrorCode.RATE_LIMITED,
        ErrorCode.DELIVERY_FAILED,
    ),
)
async def send_code(
    body: schemas.SignInCodeRequest, session: SessionDep, resources: ResourcesDep
) -> schemas.SignInCodeDelivery:
    return await sign_in.send_code(session, resources, body)


@router.post(
    "/auth/verify",
    summary="Exchange a sign-in code for a 30-day session",
    responses=declare_errors(ErrorCode.INVALID_CODE, ErrorCode.LOCKED),
)
async def verify_code(
    body: schemas.VerifyCodeRequest, session: SessionDep, resources: ResourcesDep
) -> schemas.Session:
    return await sign_in.verify_code(session, resources, body)


@router.post(
    "/auth/logout",
    summary="End the session",
    status_code=204,
    responses=declare_errors(ErrorCode.UNAUTHORIZED),
)
async def end_session(employee: EmployeeDep, session: SessionDep, resources: ResourcesDep) -> None:
    await sessions.end_session(session, resources.publisher, employee)


@router.get(
    "/me", summary="Get the signed-in employee", responses=declare_errors(ErrorCode.UNAUTHORIZED)
)
async def get_profile(employee: EmployeeDep, session: SessionDep) -> schemas.Employee:
    return await profile.get_profile(session, employee.id)


@router.patch(
    "/me",
    summary="Update the signed-in employee's preferences",
    responses=declare_errors(ErrorCode.UNAUTHORIZED),
)
async def update_preferences(
    body: schemas.PreferencesRequest, employee: EmployeeDep, session: SessionDep
) -> schemas.Employee:
    return await profile.update_preferences(session, employee.id, body)
