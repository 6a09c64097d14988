import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

RECEIVE_TIMEOUT_SECONDS = 30


def open_socket(api):
    return connect(str(api.http.base_url.copy_with(scheme="ws", path="/sync/live")), proxy=None)


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(socket)
    return closure.value.rcvd.code


@contextmanager
def subscribe(api, device):
    with open_socket(api) as socket:
        socket.send(json.dumps({"token": device.token}))
        assert receive_message(socket) == {"type": "ready"}
        yield socket
