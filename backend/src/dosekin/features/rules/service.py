import gzip

from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core import limits
from dosekin.core.clock import get_current_time
from dosekin.core.error_handlers import describe_validation_errors
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.features.rules.models import RulesDatasetRow
from dosekin.features.rules.schemas import RulesDocument


def parse_version(version: str) -> tuple[int, ...]:
    return tuple(int(component) for component in version.split("."))


async def find_newer_document(db: AsyncSession, since: str | None) -> bytes | None:
    """Return the newest gzipped document, if its version is greater than `since`."""
    return await db.scalar(
        select(RulesDatasetRow.gzipped_document)
        .where(RulesDatasetRow.version_components > (parse_version(since) if since else ()))
        .order_by(RulesDatasetRow.version_components.desc())
        .limit(1)
    )


def read_document_version(document: bytes) -> str:
    if len(document) > limits.RULES_UPLOAD_BYTES:
        raise ApiError(
            ErrorCode.REQUEST_TOO_LARGE, f"The file exceeds {limits.RULES_UPLOAD_BYTES} bytes."
        )
    try:
        return RulesDocument.model_validate_json(document, strict=True, by_name=False).rules_version
    except ValidationError as error:
        message = describe_validation_errors(error.errors())
        raise ApiError(ErrorCode.RULES_INVALID, message) from error


async def publish_document(db: AsyncSession, document: bytes) -> str:
    """Store `document` as the newest dataset and return its version."""
    version = await run_in_threadpool(read_document_version, document)
    gzipped_document = await run_in_threadpool(gzip.compress, document)
    components = parse_version(version)
    await db.execute(text("LOCK TABLE rules_datasets IN EXCLUSIVE MODE"))
    newest_components = await db.scalar(
        select(RulesDatasetRow.version_components)
        .order_by(RulesDatasetRow.version_components.desc())
        .limit(1)
    )
    if newest_components and components <= newest_components:
        raise ApiError(
            ErrorCode.RULES_VERSION_NOT_NEWER,
            f"rulesVersion {version} is not newer than {'.'.join(map(str, newest_components))}.",
        )
    db.add(
        RulesDatasetRow(
            version_components=components,
            gzipped_document=gzipped_document,
            published_at=get_current_time(),
        )
    )
    return version
