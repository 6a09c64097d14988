import { expoHttp } from '@/adapters/expo/expo_http';

function openSocket() {
  const nativeSocket = {} as WebSocket;
  Object.assign(globalThis, { WebSocket: jest.fn(() => nativeSocket) });
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  expoHttp.openSocket('wss://api.dosekin.test/live', handlers);
  return { nativeSocket, handlers };
}

it('passes on the text of a socket message', () => {
  const { nativeSocket, handlers } = openSocket();

  nativeSocket.onmessage?.({ data: '{"revision":7}' } as MessageEvent);

  expect(handlers.onMessage).toHaveBeenCalledWith('{"revision":7}');
});

it('passes on the close code', () => {
  const { nativeSocket, handlers } = openSocket();

  nativeSocket.onclose?.({ code: 1006 } as CloseEvent);

  expect(handlers.onClose).toHaveBeenCalledWith(1006);
});
