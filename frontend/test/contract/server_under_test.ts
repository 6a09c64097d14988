import type { SocketHandlers } from '@/adapters/http';
import { InMemoryServer } from '@test/fakes/server/in_memory_server';
import type { SignInServer } from '@test/support/simulated_device';

function openSocket(url: string, handlers: SocketHandlers): WebSocket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = ({ data }) => handlers.onMessage(data);
  socket.onclose = ({ code }) => handlers.onClose(code);
  return socket;
}

function connectToRealServer(inboxUrl: string): SignInServer {
  return {
    fetch: (request) => fetch(request),
    openSocket,
    async getLastCode(email) {
      const response = await fetch(`${inboxUrl}/codes/${encodeURIComponent(email)}`);
      return (await response.json()).code;
    },
  };
}

const { CONTRACT_API_URL, CONTRACT_INBOX_URL } = process.env;

export const apiUrl = CONTRACT_API_URL ?? 'https://api.dosekin.test';

/** The real server under `npm run test:contract`, and otherwise the in-memory one. */
export const server: SignInServer = CONTRACT_INBOX_URL
  ? connectToRealServer(CONTRACT_INBOX_URL)
  : new InMemoryServer({ clock: Date });
