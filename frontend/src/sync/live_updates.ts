import * as v from 'valibot';

import type { ServiceAdapters } from '@/adapters/adapters';
import type { Socket } from '@/adapters/http';

import { Backoff } from './backoff';

interface LiveUpdateHandlers {
  getToken(): string | null;
  /** Changes may have been missed, or the token was refused. */
  onSyncNeeded(): void;
  onFamilyChanged(familyId: string, cursor: string | null): void;
}

const TOKEN_REFUSED_CLOSE_CODE = 4401;

const messageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('ready') }),
    v.object({ type: v.literal('changed'), familyId: v.string(), cursor: v.nullable(v.string()) }),
  ]),
);

/** Keeps a WebSocket open that reports when a family's revision moves. It carries no records. */
export class LiveUpdates {
  private readonly backoff = new Backoff();
  private socket: Socket | null = null;

  constructor(
    private readonly adapters: Pick<ServiceAdapters, 'buildConfig' | 'http'>,
    private readonly handlers: LiveUpdateHandlers,
  ) {}

  /** Does nothing while connected or signed out. */
  connect(): void {
    const token = this.handlers.getToken();
    if (this.socket !== null || token === null) {
      return;
    }
    const url = `${this.adapters.buildConfig.apiUrl.replace(/^http/, 'ws')}/sync/live`;
    const socket: Socket = this.adapters.http.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: (text) => this.handleMessage(text),
      onClose: (code) => this.handleClose(socket, code),
    });
    this.socket = socket;
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = null;
    this.backoff.reset();
    socket?.close();
  }

  private handleMessage(text: string): void {
    const result = v.safeParse(messageSchema, text);
    if (!result.success) {
      return;
    }
    if (result.output.type === 'changed') {
      this.handlers.onFamilyChanged(result.output.familyId, result.output.cursor);
    } else {
      this.backoff.reset();
      this.handlers.onSyncNeeded();
    }
  }

  private handleClose(socket: Socket, code: number): void {
    if (socket !== this.socket) {
      return;
    }
    this.socket = null;
    this.backoff.scheduleRetry(() => this.connect());
    if (code === TOKEN_REFUSED_CLOSE_CODE) {
      this.handlers.onSyncNeeded();
    }
  }
}
