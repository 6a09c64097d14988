export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once when the connection fails or ends, also after `close()`. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Http {
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
