"""Authentication of requests. Each check returns its connection before the route runs."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from raseed.auth.api_keys import authenticate_api_key
from raseed.auth.sessions import AuthenticatedEmployee, authenticate_token
from raseed.dependencies import ResourcesDep, get_resources
from raseed.errors import UnauthorizedError

_session_token_scheme = HTTPBearer(
    scheme_name="SessionToken", description="From `POST /auth/verify`.", auto_error=False
)
_finance_key_scheme = HTTPBearer(
    scheme_name="FinanceKey", description="From `raseed api-keys create`.", auto_error=False
)


async def require_employee(
    request: Request,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(_session_token_scheme)],
) -> AuthenticatedEmployee:
    if bearer is None:
        raise UnauthorizedError
    return await authenticate_token(await get_resources(request), bearer.credentials)


async def require_finance_key(
    resources: ResourcesDep,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(_finance_key_scheme)],
) -> str:
    if bearer is None:
        raise UnauthorizedError
    return await authenticate_api_key(resources.autocommit_engine, bearer.credentials)


EmployeeDep = Annotated[AuthenticatedEmployee, Depends(require_employee)]
FinanceKeyNameDep = Annotated[str, Depends(require_finance_key)]
