"""The route for load balancers and monitoring."""

from typing import Literal

from fastapi import APIRouter
from pydantic import Field

from raseed.dependencies import ResourcesDep, SessionDep
from raseed.errors import declare_errors
from raseed.jobs.leases import get_oldest_queued_job_age
from raseed.schemas import Schema

router = APIRouter(tags=["Operations"])


class Health(Schema):
    redis: Literal["ok", "unavailable"]
    oldest_queued_job_age_seconds: float | None = Field(
        description="Null when no extraction job is waiting for a worker."
    )


@router.get("/health", summary="Check the server's dependencies", responses=declare_errors())
async def get_health(session: SessionDep, resources: ResourcesDep) -> Health:
    """Answers 503 without PostgreSQL. Without Redis, only extraction and live events stop."""
    is_redis_reachable = await resources.publisher.is_redis_reachable()
    job_age = await get_oldest_queued_job_age(session)
    return Health(
        redis="ok" if is_redis_reachable else "unavailable",
        oldest_queued_job_age_seconds=None if job_age is None else job_age.total_seconds(),
    )
