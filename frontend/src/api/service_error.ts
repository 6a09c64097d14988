import type { components } from './schema';

export type ServerErrorCode = components['schemas']['ErrorCode'];

export type ServiceErrorCode =
  | ServerErrorCode
  | 'unreachable'
  | 'unexpected'
  | 'storage_failed'
  | 'read_only'
  | 'invalid_record'
  | 'profile_deleted'
  | 'profile_limit'
  | 'record_limit'
  | 'note_limit';

interface ServiceErrorOptions {
  message?: string;
  cause?: unknown;
  retryAfterSeconds?: number | null;
}

/** The error of every store and server action. The screens translate its `code`. */
export class ServiceError extends Error {
  readonly retryAfterSeconds: number | null;

  constructor(
    readonly code: ServiceErrorCode,
    { message, cause, retryAfterSeconds = null }: ServiceErrorOptions = {},
  ) {
    super(message ? `${code}: ${message}` : code, { cause });
    this.name = 'ServiceError';
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns `error` if it is a ServiceError, and otherwise wraps it in one with `fallbackCode`. */
export function convertError(error: unknown, fallbackCode: ServiceErrorCode): ServiceError {
  return error instanceof ServiceError
    ? error
    : new ServiceError(fallbackCode, { message: String(error), cause: error });
}

export function getErrorCode(error: unknown): ServiceErrorCode {
  return convertError(error, 'unexpected').code;
}
