import * as v from 'valibot';

import type { ServerErrorCode } from '@/api/service_error';

import type { Database } from './database';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ServerErrorCode,
    readonly extraFields: object = {},
  ) {
    super(code);
  }
}

export interface RequestContext {
  database: Database;
  now: number;
  token: string | null;
  /** Path and query parameters. */
  params: Record<string, string>;
  body: unknown;
  sendCode(email: string, code: string): void;
}

export interface RouteResponse {
  status: number;
  body?: unknown;
}

/** Handlers by method and path, such as `DELETE /invites/:inviteId`. */
export type Routes = Record<string, (context: RequestContext) => RouteResponse>;

export const NO_CONTENT: RouteResponse = { status: 204 };

export const uuidSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export function parseBody<Body>(
  context: RequestContext,
  schema: v.GenericSchema<unknown, Body>,
): Body {
  const result = v.safeParse(schema, context.body);
  if (!result.success) {
    throw new HttpError(422, 'invalid_request');
  }
  return result.output;
}

function matchPath(pattern: string, path: string): Record<string, string> | null {
  const patternSegments = pattern.split('/');
  const segments = path.split('/');
  const pairs = patternSegments.map((name, index) => [name, segments[index] ?? ''] as const);
  const isMatch =
    patternSegments.length === segments.length &&
    pairs.every(([name, segment]) => name.startsWith(':') || name === segment);
  const parameters = pairs.filter(([name]) => name.startsWith(':'));
  return isMatch ? Object.fromEntries(parameters.map(([name, id]) => [name.slice(1), id])) : null;
}

export function dispatchRequest(
  routes: Routes,
  target: string,
  context: RequestContext,
): RouteResponse {
  for (const [pattern, handleRequest] of Object.entries(routes)) {
    const pathParams = matchPath(pattern, target);
    if (pathParams) {
      return handleRequest({ ...context, params: { ...context.params, ...pathParams } });
    }
  }
  throw new HttpError(404, 'route_not_found');
}
