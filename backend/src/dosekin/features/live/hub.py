"""Routes the events of all workers to the WebSockets of this one."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from fastapi import status
from pydantic import ValidationError

from dosekin.core.database import CONNECT_TIMEOUT_SECONDS, get_libpq_url
from dosekin.core.dependencies import Resources
from dosekin.features.live.events import CHANNEL, LIVE_EVENT_ADAPTER, LiveEvent, SessionRevoked
from dosekin.features.live.schemas import LiveChange

logger = logging.getLogger(__name__)

CLOSE_UNAUTHORIZED = 4401
RECONNECT_DELAY_SECONDS = 0.5
KEEPALIVE_IDLE_SECONDS = 30


class Subscription:
    """One socket's unsent changes. Only the newest of each family is kept, which bounds memory."""

    def __init__(self) -> None:
        self.close_code: int | None = None
        self._changes_by_family: dict[UUID, LiveChange] = {}
        self._has_update = asyncio.Event()

    def add_change(self, change: LiveChange) -> None:
        self._changes_by_family[change.family_id] = change
        self._has_update.set()

    def close(self, code: int) -> None:
        self.close_code = code
        self._has_update.set()

    async def wait_for_changes(self) -> list[LiveChange]:
        await self._has_update.wait()
        self._has_update.clear()
        changes, self._changes_by_family = self._changes_by_family, {}
        return list(changes.values())


class LiveHub:
    def __init__(self, resources: Resources) -> None:
        self.is_listening = asyncio.Event()
        self._resources = resources
        self._subscriptions_by_topic: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, subscription: Subscription, topic: UUID) -> Iterator[None]:
        """Deliver the events of `topic`, which is a user id or a session id."""
        subscriptions = self._subscriptions_by_topic.setdefault(topic, set())
        subscriptions.add(subscription)
        try:
            yield
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_topic[topic]

    async def run(self) -> None:
        """Listen until cancelled, reconnecting after a database outage or an unknown event."""
        while True:
            try:
                await self._listen()
            except (psycopg.Error, ValidationError):
                if self.is_listening.is_set():
                    await self._handle_connection_loss()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            get_libpq_url(self._resources.settings.database_url),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening.set()
            async for notification in connection.notifies():
                self._dispatch(LIVE_EVENT_ADAPTER.validate_json(notification.payload))

    async def _handle_connection_loss(self) -> None:
        """Close every socket: events may be lost, and a client syncs when it reconnects."""
        logger.warning("The LISTEN connection to the database was lost.")
        self.is_listening.clear()
        for subscriptions in self._subscriptions_by_topic.values():
            for subscription in subscriptions:
                subscription.close(status.WS_1013_TRY_AGAIN_LATER)
        # After a database restart, the pooled connections are dead too.
        await self._resources.database.close_idle_connections()

    def _dispatch(self, event: LiveEvent) -> None:
        if isinstance(event, SessionRevoked):
            for subscription in self._subscriptions_by_topic.get(event.session_id, ()):
                subscription.close(CLOSE_UNAUTHORIZED)
            return
        change = LiveChange(family_id=event.family_id, cursor=event.cursor)
        for user_id in event.user_ids:
            for subscription in self._subscriptions_by_topic.get(user_id, ()):
                subscription.add_change(change)
