import type { Schemas } from './types';

type ErrorBody = Schemas['ErrorResponse'];

/** Codes of requests that got no response from the Sweepline server. */
const CONNECTION_ERROR_CODES = ['network', 'timeout', 'unexpectedResponse'] as const;

export type ApiErrorCode = ErrorBody['code'] | (typeof CONNECTION_ERROR_CODES)[number];

interface ApiErrorDetails {
  code: ApiErrorCode;
  message: string;
  fieldErrors?: ErrorBody['fieldErrors'];
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or 0 if the server did not respond. */
  readonly status: number;
  readonly code: ApiErrorCode;
  readonly fieldErrors: ErrorBody['fieldErrors'] | undefined;

  constructor(status: number, { code, message, fieldErrors }: ApiErrorDetails) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return CONNECTION_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

/** The resource does not exist, or the user may not see it. */
export function isNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found');
}
