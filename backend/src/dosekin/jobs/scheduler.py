from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from dosekin.core.database import Database
from dosekin.jobs.erasure import erase_deleted_content
from dosekin.jobs.expiry import delete_expired_rows

# Every worker runs the jobs. They are idempotent, and the jitter spreads the runs out.
JITTER_SECONDS = 600


def create_scheduler(database: Database) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in (delete_expired_rows, erase_deleted_content):
        scheduler.add_job(job, "cron", minute=0, jitter=JITTER_SECONDS, args=[database])
    return scheduler
