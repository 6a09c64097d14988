import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from dosekin.core.dependencies import Resources, ResourcesDep
from dosekin.core.error_handlers import DATABASE_OUTAGE_ERRORS
from dosekin.core.errors import ApiError
from dosekin.features.auth.sessions import decode_session_id, get_session_user_id
from dosekin.features.live.hub import CLOSE_UNAUTHORIZED, LiveHub, Subscription
from dosekin.features.live.schemas import LiveHello, LiveReady

HANDSHAKE_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket, resources: ResourcesDep) -> None:
    """Tell a device when one of its user's families has changed. No record is sent."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_socket(websocket, resources, websocket.app.state.live_hub)
        except (ApiError, ValidationError):
            close_code = CLOSE_UNAUTHORIZED
        except (TimeoutError, *DATABASE_OUTAGE_ERRORS):
            close_code = status.WS_1013_TRY_AGAIN_LATER
        await websocket.close(close_code)


async def serve_socket(websocket: WebSocket, resources: Resources, hub: LiveHub) -> int:
    """Authenticate the socket, forward its changes, and return the code to close it with."""
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        session_id = await receive_session_id(websocket, resources)
        await hub.is_listening.wait()
    subscription = Subscription()
    # Subscribing before the session is read ensures that no revocation is missed.
    with hub.subscribe(subscription, session_id):
        async with resources.database.connect() as connection:
            user_id = await get_session_user_id(connection, session_id)
        with hub.subscribe(subscription, user_id):
            await websocket.send_text(LiveReady().model_dump_json())
            return await forward_changes(websocket, subscription)


async def receive_session_id(websocket: WebSocket, resources: Resources) -> UUID:
    """Read the token from the first message. In the URL, it would reach proxies' logs."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    hello = LiveHello.model_validate_json(message.get("text") or "")
    return decode_session_id(resources.settings, hello.token)


async def forward_changes(websocket: WebSocket, subscription: Subscription) -> int:
    disconnection = asyncio.create_task(wait_for_disconnection(websocket, subscription))
    try:
        while subscription.close_code is None:
            changes = await subscription.wait_for_changes()
            if disconnection.done():
                raise WebSocketDisconnect
            for change in changes:
                await websocket.send_text(change.model_dump_json())
        return subscription.close_code
    finally:
        disconnection.cancel()


async def wait_for_disconnection(websocket: WebSocket, subscription: Subscription) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    subscription.close(status.WS_1000_NORMAL_CLOSURE)
