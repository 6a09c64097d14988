import type { Socket, SocketHandlers } from '@/adapters/http';

import { getCursor, type Database } from './database';

interface Connection {
  handlers: SocketHandlers;
  token: string | null;
}

const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;
const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** The WebSocket endpoint. Events are delivered asynchronously, as a network would. */
export class LiveHub {
  private readonly connections = new Set<Connection>();

  constructor(private readonly getDatabase: () => Database) {}

  open(handlers: SocketHandlers, isAccepted: boolean): Socket {
    const connection: Connection = { handlers, token: null };
    this.connections.add(connection);
    if (isAccepted) {
      this.deliver(connection, () => handlers.onOpen());
    } else {
      this.close(connection, ABNORMAL_CLOSE_CODE);
    }
    return {
      send: (text) => this.receiveHello(connection, text),
      close: () => this.close(connection, NORMAL_CLOSE_CODE),
    };
  }

  closeAll(): void {
    this.connections.forEach((connection) => this.close(connection, ABNORMAL_CLOSE_CODE));
  }

  /** Runs `mutate`, then notifies the members, before or after it, of each family that it changed. */
  announceChanges<Result>(mutate: () => Result): Result {
    const statesBefore = new Map(
      [...this.getDatabase().families].map(([id, family]) => [
        id,
        { revision: family.revision, userIds: [...family.members.keys()] },
      ]),
    );
    const result = mutate();
    for (const [familyId, family] of this.getDatabase().families) {
      const before = statesBefore.get(familyId);
      if (family.revision !== before?.revision) {
        const userIds = [...(before?.userIds ?? []), ...family.members.keys()];
        this.sendToUsers(userIds, { type: 'changed', familyId, cursor: getCursor(family) });
      }
    }
    [...this.connections]
      .filter((connection) => connection.token !== null && !this.findUserId(connection))
      .forEach((connection) => this.close(connection, TOKEN_REFUSED_CLOSE_CODE));
    return result;
  }

  private receiveHello(connection: Connection, text: string): void {
    connection.token = JSON.parse(text).token;
    if (this.findUserId(connection)) {
      this.send(connection, { type: 'ready' });
    } else {
      this.close(connection, TOKEN_REFUSED_CLOSE_CODE);
    }
  }

  private findUserId({ token }: Connection): string | undefined {
    const session = this.getDatabase().sessions.get(token ?? '');
    return session?.isRevoked ? undefined : session?.userId;
  }

  private sendToUsers(userIds: string[], message: object): void {
    [...this.connections]
      .filter((connection) => userIds.includes(this.findUserId(connection) ?? ''))
      .forEach((connection) => this.send(connection, message));
  }

  private send(connection: Connection, message: object): void {
    this.deliver(connection, () => connection.handlers.onMessage(JSON.stringify(message)));
  }

  private deliver(connection: Connection, emitEvent: () => void): void {
    void Promise.resolve().then(() => this.connections.has(connection) && emitEvent());
  }

  private close(connection: Connection, code: number): void {
    if (this.connections.delete(connection)) {
      void Promise.resolve().then(() => connection.handlers.onClose(code));
    }
  }
}
