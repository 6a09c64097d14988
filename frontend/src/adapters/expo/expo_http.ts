import type { Http } from '../http';

export const expoHttp: Http = {
  fetch: (request) => fetch(request),
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = (event) => handlers.onMessage(String(event.data));
    socket.onclose = (event) => handlers.onClose(event.code);
    return socket;
  },
};
