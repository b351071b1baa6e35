"""Every router of the API."""

from fastapi import Depends, FastAPI

from raseed.advances.finance_router import router as finance_advances_router
from raseed.advances.router import router as advances_router
from raseed.audit.router import router as audit_router
from raseed.auth.dependencies import require_finance_key
from raseed.auth.router import router as auth_router
from raseed.documents.finance_router import router as finance_documents_router
from raseed.documents.router import router as documents_router
from raseed.employees.router import router as employees_router
from raseed.errors import ErrorCode, declare_errors
from raseed.events.router import router as events_router
from raseed.expenses.finance_router import router as finance_expenses_router
from raseed.expenses.router import router as expenses_router
from raseed.health import router as health_router
from raseed.reports.router import router as reports_router

# Each of these routes declares its own authentication.
APP_ROUTERS = (
    advances_router,
    expenses_router,
    documents_router,
    auth_router,
    events_router,
    health_router,
)
FINANCE_ROUTERS = (
    employees_router,
    finance_advances_router,
    finance_expenses_router,
    finance_documents_router,
    audit_router,
    reports_router,
)


def add_routes(app: FastAPI) -> None:
    for router in APP_ROUTERS:
        app.include_router(router)
    for router in FINANCE_ROUTERS:
        app.include_router(
            router,
            tags=["Finance"],
            dependencies=[Depends(require_finance_key)],
            responses=declare_errors(ErrorCode.UNAUTHORIZED),
        )
