import type { SocketHandlers } from '@/adapters/http';
import { InMemoryServer } from '@test/fakes/server/in_memory_server';
import type { SignInServer } from '@test/support/simulated_device';

const inboxUrl = process.env.CONTRACT_INBOX_URL;

function openSocket(url: string, handlers: SocketHandlers): WebSocket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = ({ data }) => handlers.onMessage(data);
  socket.onclose = ({ code }) => handlers.onClose(code);
  return socket;
}

function connectToRealServer(): SignInServer {
  return {
    fetch: (request) => fetch(request),
    openSocket,
    async getLastCode(email) {
      const response = await fetch(`${inboxUrl}/codes/${encodeURIComponent(email)}`);
      return (await response.json()).code;
    },
  };
}

export const apiUrl = process.env.CONTRACT_API_URL ?? 'https://api.dosekin.test';

/** The real server under `npm run test:contract`, and otherwise the in-memory one. */
export const server: SignInServer = inboxUrl
  ? connectToRealServer()
  : new InMemoryServer({ clock: Date });
