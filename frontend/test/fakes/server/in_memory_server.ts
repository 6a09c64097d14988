import type { Clock } from '@/adapters/clock';
import type { Http, Socket, SocketHandlers } from '@/adapters/http';
import { LIMITS } from '@/domain/records/limits';
import { compareRulesVersions, type RulesDocument } from '@/store/dataset/rules_document';

import { accountRoutes } from './account_routes';
import { authRoutes } from './auth_routes';
import {
  createDatabase,
  prepareRestoredDatabase,
  type Database,
  type VoiceEntry,
} from './database';
import { eraseExpiredRows } from './erasure_job';
import { familyRoutes } from './family_routes';
import { inviteRoutes } from './invite_routes';
import { LiveHub } from './live_hub';
import { dispatchRequest, HttpError, NO_CONTENT, type RouteResponse, type Routes } from './routing';
import { createSyncRoutes } from './sync_routes';

interface InMemoryServerOptions {
  clock?: Pick<Clock, 'now'>;
  pageSize?: number;
  /** False refuses WebSockets, so that devices sync only when a test tells them to. */
  hasLiveUpdates?: boolean;
}

const DEFAULT_TIME = Date.parse('2027-01-11T12:00:00Z');

function createResponse({ status, body }: RouteResponse): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(body === undefined ? null : JSON.stringify(body), { status, headers });
}

/** The routes that the app calls, without rate limits. The contract suite keeps it faithful. */
export class InMemoryServer implements Http {
  database: Database = createDatabase();
  voices: VoiceEntry[] = [];
  rules: RulesDocument | null = null;
  /** Every request that arrived, such as `POST /sync`, with its JSON body. */
  readonly requests: { target: string; body: unknown }[] = [];

  private readonly clock: Pick<Clock, 'now'>;
  private readonly hasLiveUpdates: boolean;
  private readonly routes: Routes;
  private readonly mailedCodes = new Map<string, string>();
  private readonly liveHub = new LiveHub(() => this.database);
  private isUp = true;

  constructor({ clock, pageSize = 1000, hasLiveUpdates = true }: InMemoryServerOptions = {}) {
    this.clock = clock ?? { now: () => DEFAULT_TIME };
    this.hasLiveUpdates = hasLiveUpdates;
    this.routes = {
      ...authRoutes,
      ...accountRoutes,
      ...familyRoutes,
      ...inviteRoutes,
      ...createSyncRoutes(pageSize),
      'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
      'GET /voices': () => ({ status: 200, body: this.voices }),
      'GET /rules': ({ params }) =>
        this.rules && compareRulesVersions(this.rules.rulesVersion, params.since ?? '0') > 0
          ? { status: 200, body: this.rules }
          : NO_CONTENT,
    };
  }

  get isReachable(): boolean {
    return this.isUp;
  }

  set isReachable(isReachable: boolean) {
    this.isUp = isReachable;
    if (!isReachable) {
      this.liveHub.closeAll();
    }
  }

  async fetch(request: Request): Promise<Response> {
    if (!this.isUp) {
      throw new TypeError('Network request failed');
    }
    const bodyText = await request.text();
    try {
      return createResponse(
        this.liveHub.announceChanges(() => this.handleRequest(request, bodyText)),
      );
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, code, message, extraFields } = error;
      return createResponse({ status, body: { code, message, ...extraFields } });
    }
  }

  openSocket(_url: string, handlers: SocketHandlers): Socket {
    return this.liveHub.open(handlers, this.isUp && this.hasLiveUpdates);
  }

  getLastCode(email: string): string {
    const code = this.mailedCodes.get(email.trim().toLowerCase());
    if (code === undefined) {
      throw new Error(`No sign-in code was mailed to ${email}`);
    }
    return code;
  }

  /** Makes every token answer `session_expired`. */
  expireSessions(): void {
    this.liveHub.announceChanges(() => this.database.sessions.clear());
  }

  runRetentionJob(): void {
    this.liveHub.announceChanges(() =>
      this.database.families.forEach((family) => eraseExpiredRows(family, this.clock.now())),
    );
  }

  createBackup(): Database {
    return structuredClone(this.database);
  }

  restoreBackup(backup: Database): void {
    this.liveHub.closeAll();
    this.database = prepareRestoredDatabase(backup);
  }

  private handleRequest(request: Request, bodyText: string): RouteResponse {
    if (Buffer.byteLength(bodyText) > LIMITS.syncRequestBytes) {
      throw new HttpError(413, 'request_too_large');
    }
    const { pathname, searchParams } = new URL(request.url);
    const target = `${request.method} ${pathname}`;
    const body: unknown = bodyText === '' ? undefined : JSON.parse(bodyText);
    this.requests.push({ target, body });
    return dispatchRequest(this.routes, target, {
      database: this.database,
      now: this.clock.now(),
      token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
      params: Object.fromEntries(searchParams),
      body,
      sendCode: (email, code) => this.mailedCodes.set(email, code),
    });
  }
}
