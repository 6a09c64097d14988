import createClient, { type Client } from 'openapi-fetch';
import * as v from 'valibot';

import type { ServiceAdapters } from '@/adapters/adapters';

import type { paths } from './schema';
import { convertError, ServiceError, type ServerErrorCode } from './service_error';

/** The part of the session that requests need. */
export interface ApiSession {
  getToken(): string | null;
  /** Changes with every sign-in and sign-out, but not when the token is renewed or refused. */
  getGeneration(): number;
  end(state: 'expired' | 'revoked'): Promise<void>;
}

interface FetchResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type ApiCall<Result> = (client: Client<paths>) => Promise<Result>;
type ResponseData<Result> = Result extends { data: infer Data } ? Data : never;

const DEFAULT_TIMEOUT_MS = 30_000;

const errorBodySchema = v.object({ code: v.string(), message: v.string() });

function readError({ error, response }: FetchResult): ServiceError {
  if (!v.is(errorBodySchema, error)) {
    // A proxy or a captive portal answered instead of the API.
    const code = response.status >= 500 ? 'unreachable' : 'unexpected';
    return new ServiceError(code, { message: `HTTP status ${response.status}` });
  }
  return new ServiceError(error.code as ServerErrorCode, {
    message: error.message,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || null,
  });
}

export class ApiClient {
  constructor(
    private readonly adapters: Pick<ServiceAdapters, 'buildConfig' | 'http'>,
    private readonly session: ApiSession,
  ) {}

  /** Resolves to the body of a successful response; rejects with a ServiceError otherwise. */
  async send<Result extends FetchResult>(
    call: ApiCall<Result>,
    timeoutMs: number = DEFAULT_TIMEOUT_MS,
  ): Promise<ResponseData<Result>> {
    const generation = this.session.getGeneration();
    const result = await this.fetchWithTimeout(call, timeoutMs).finally(() =>
      this.assertSameSession(generation),
    );
    if (result.response.ok) {
      return result.data as ResponseData<Result>;
    }
    const error = readError(result);
    if (error.code === 'session_expired' || error.code === 'session_revoked') {
      await this.session.end(error.code === 'session_expired' ? 'expired' : 'revoked');
    }
    throw error;
  }

  /** No outcome of a request may reach the store of a user who signed in meanwhile. */
  private assertSameSession(generation: number): void {
    if (generation !== this.session.getGeneration()) {
      throw new ServiceError('unexpected', { message: 'The session changed during the request' });
    }
  }

  private async fetchWithTimeout<Result>(call: ApiCall<Result>, timeoutMs: number) {
    const token = this.session.getToken();
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    const client = createClient<paths>({
      baseUrl: this.adapters.buildConfig.apiUrl,
      fetch: (request) => this.adapters.http.fetch(request),
      headers: token === null ? {} : { Authorization: `Bearer ${token}` },
      signal: abortController.signal,
    });
    try {
      return await call(client);
    } catch (error) {
      throw convertError(error, 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }
}
