from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dosekin.core.dependencies import TransactionDep
from dosekin.core.errors import describe_errors
from dosekin.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health", responses=describe_errors())
async def get_health(db: TransactionDep) -> Health:
    """Succeed if this worker can query the database."""
    await db.execute(select(1))
    return Health()
