"""The health check for load balancers and monitoring."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sweepline.database import SessionDependency
from sweepline.schemas import ApiModel

router = APIRouter(tags=["operations"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: SessionDependency) -> Health:
    """Respond with 200 if the database answers a query, and with 503 otherwise."""
    await session.execute(select(1))
    return Health(status="ok")
