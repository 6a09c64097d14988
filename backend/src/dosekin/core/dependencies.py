from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.database import Database
from dosekin.core.settings import Settings


@dataclass(frozen=True)
class Resources:
    """What a worker shares between its requests."""

    settings: Settings
    database: Database


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


async def open_transaction(resources: ResourcesDep) -> AsyncIterator[AsyncSession]:
    async with resources.database.begin() as db:
        yield db


# The "function" scope commits before the response is sent, so an acknowledged write is durable.
TransactionDep = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
