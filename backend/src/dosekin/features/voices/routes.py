from typing import Annotated

from fastapi import APIRouter, Body
from sqlalchemy import delete, select, text

from dosekin.core.dependencies import TransactionDep
from dosekin.core.errors import ErrorCode, describe_errors
from dosekin.core.maintainer import create_maintainer_router
from dosekin.features.voices.models import VoiceRow
from dosekin.features.voices.schemas import VoiceEntry, VoiceList

router = APIRouter(tags=["voices"])
maintainer_router = create_maintainer_router("voices")


@router.get("/voices", responses=describe_errors())
async def list_voices(db: TransactionDep) -> list[VoiceEntry]:
    rows = await db.scalars(select(VoiceRow).order_by(VoiceRow.position))
    return [VoiceEntry.model_validate(row) for row in rows]


@maintainer_router.put(
    "/voices",
    status_code=204,
    responses=describe_errors(ErrorCode.MAINTAINER_TOKEN_INVALID),
)
async def publish_voices(entries: Annotated[VoiceList, Body()], db: TransactionDep) -> None:
    """Replace all entries. They are listed in the order given."""
    await db.execute(text("LOCK TABLE voices IN EXCLUSIVE MODE"))
    await db.execute(delete(VoiceRow))
    db.add_all(
        VoiceRow(position=position, **entry.model_dump(by_alias=False))
        for position, entry in enumerate(entries)
    )
