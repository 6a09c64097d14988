"""Events that pass between workers through PostgreSQL's LISTEN/NOTIFY."""

from uuid import UUID

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "dosekin_live"


class FamilyChanged(BaseModel):
    family_id: UUID
    cursor: str
    user_ids: list[UUID]


class SessionRevoked(BaseModel):
    session_id: UUID


LiveEvent = FamilyChanged | SessionRevoked
LIVE_EVENT_ADAPTER: TypeAdapter[LiveEvent] = TypeAdapter(LiveEvent)


async def publish_event(db: AsyncSession, event: LiveEvent) -> None:
    """PostgreSQL delivers `event` when the transaction commits, and drops it on a rollback."""
    await db.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))
