import gzip
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from dosekin.core.dependencies import TransactionDep
from dosekin.core.errors import ErrorCode, describe_errors
from dosekin.core.maintainer import create_maintainer_router
from dosekin.features.rules import service
from dosekin.features.rules.schemas import VERSION_PATTERN, PublishedRules, RulesDocument

router = APIRouter(tags=["rules"])
maintainer_router = create_maintainer_router("rules")


@router.get(
    "/rules",
    response_model=RulesDocument,
    responses={204: {"description": "No newer dataset is published."}, **describe_errors()},
)
async def get_rules(
    request: Request,
    db: TransactionDep,
    since: Annotated[str | None, Query(pattern=VERSION_PATTERN)] = None,
) -> Response:
    """Return the newest dataset if its `rulesVersion` is greater than `since`."""
    document = await service.find_newer_document(db, since)
    if document is None:
        return Response(status_code=204)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
        return Response(document, media_type="application/json", headers=headers)
    plain_document = await run_in_threadpool(gzip.decompress, document)
    return Response(plain_document, media_type="application/json")


@maintainer_router.post(
    "/rules",
    status_code=201,
    responses=describe_errors(
        ErrorCode.MAINTAINER_TOKEN_INVALID,
        ErrorCode.RULES_INVALID,
        ErrorCode.RULES_VERSION_NOT_NEWER,
    ),
)
async def publish_rules(file: UploadFile, db: TransactionDep) -> PublishedRules:
    """Publish a `RulesDocument`, uploaded as a JSON file."""
    return PublishedRules(rules_version=await service.publish_document(db, await file.read()))
