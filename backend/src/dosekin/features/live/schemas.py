from typing import Literal
from uuid import UUID

from dosekin.core.schemas import ApiModel


class LiveHello(ApiModel):
    """The client's first message on the WebSocket `/sync/live`."""

    token: str


class LiveReady(ApiModel):
    """The socket is subscribed. The client syncs once to fetch what it missed."""

    type: Literal["ready"] = "ready"


class LiveChange(ApiModel):
    """A family's revision moved. A client whose cursor differs syncs."""

    type: Literal["changed"] = "changed"
    family_id: UUID
    cursor: str
