from sqlalchemy import delete, func, update

from dosekin.core.clock import get_current_time
from dosekin.core.database import Database
from dosekin.features.auth.models import SessionRow
from dosekin.features.families.models import FamilyRow, RevocationRow
from dosekin.features.invites.models import InviteRow
from dosekin.features.sync.record_types import RECORD_DEFINITIONS


async def prepare_restored_database(database: Database, *, expire_sessions: bool) -> None:
    """Make a restored backup safe to serve, and make every device push what the backup lacks."""
    async with database.begin() as db:
        await db.execute(update(FamilyRow).values(sync_epoch=func.gen_random_uuid()))
        # An invite may have been used or cancelled after the backup.
        await db.execute(delete(InviteRow))
        # A removed member may have rejoined after the backup, and must not erase the family.
        await db.execute(delete(RevocationRow).where(~RevocationRow.is_family_deleted))
        # A deleted record may have been restored after the backup, so its retention starts again.
        for definition in RECORD_DEFINITIONS.values():
            model = definition.model
            await db.execute(
                update(model)
                .where(model.deleted_at.is_not(None))
                .values(deleted_at=get_current_time())
            )
        if expire_sessions:
            await db.execute(delete(SessionRow).where(~SessionRow.is_revoked))
