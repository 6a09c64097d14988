import type { Http, Socket, SocketHandlers } from '@/adapters/http';

import type { FakeNetwork } from './fake_environment';

const ABNORMAL_CLOSURE_CODE = 1006;

function openRefusedSocket(_url: string, handlers: SocketHandlers): Socket {
  void Promise.resolve().then(() => handlers.onClose(ABNORMAL_CLOSURE_CODE));
  return { send: () => undefined, close: () => undefined };
}

/** Forwards to `server` while `network` is online. Without a server every call fails. */
export function createFakeHttp(network: FakeNetwork, server?: Http): Http {
  const openSockets = new Set<Socket>();
  network.subscribe((isOnline) => {
    if (!isOnline) {
      [...openSockets].forEach((socket) => socket.close());
    }
  });

  return {
    async fetch(request) {
      if (!server || !network.isOnline()) {
        throw new TypeError('Network request failed');
      }
      return server.fetch(request);
    },
    openSocket(url, handlers) {
      if (!server || !network.isOnline()) {
        return openRefusedSocket(url, handlers);
      }
      const socket = server.openSocket(url, {
        ...handlers,
        onClose(code) {
          openSockets.delete(socket);
          handlers.onClose(code);
        },
      });
      openSockets.add(socket);
      return socket;
    },
  };
}
