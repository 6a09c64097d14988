from datetime import timedelta

from sqlalchemy import delete

from dosekin.core.clock import get_current_time
from dosekin.core.database import Database
from dosekin.core.rate_limits import RateLimitCounter
from dosekin.features.auth.models import SessionRow, SignInCodeRow
from dosekin.features.invites.models import InviteRow
from dosekin.features.sync.models import ChangeReceiptRow

# An invite outlives its expiry so that its code is reported as expired or used, not as unknown.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


async def delete_expired_rows(database: Database) -> None:
    now = get_current_time()
    async with database.connect() as connection:
        for model in (SignInCodeRow, SessionRow, RateLimitCounter, ChangeReceiptRow):
            await connection.execute(delete(model).where(model.expires_at <= now))
        await connection.execute(
            delete(InviteRow).where(InviteRow.expires_at <= now - EXPIRED_INVITE_RETENTION)
        )
