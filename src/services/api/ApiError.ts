import { z } from 'zod';

const NO_RESPONSE_STATUS = 0;
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];
const MISSING_RESOURCE_STATUSES = [404, 410];
const NON_API_ERROR_CODE = 'unexpected_response';

const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).catch({}),
  })
  // A proxy in front of the API answers in a format of its own.
  .catch({ code: NON_API_ERROR_CODE, message: 'The body is not an API error.', fields: {} });

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    /** The HTTP status, or 0 if no response arrived. */
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  static fromResponse(status: number, body: unknown): ApiError {
    const { code, message, fields } = errorBodySchema.parse(body);
    return new ApiError(status, code, message, fields);
  }

  static fromNetworkFailure(cause: unknown): ApiError {
    return new ApiError(NO_RESPONSE_STATUS, 'network_error', `No response: ${String(cause)}`);
  }

  get isNetworkError(): boolean {
    return this.status === NO_RESPONSE_STATUS;
  }

  /** The API failed or was not reached. A proxy that has no route to it answers 404 itself. */
  get isOutage(): boolean {
    const isUnrouted = this.isMissingResource && this.code === NON_API_ERROR_CODE;
    return this.isNetworkError || this.status >= 500 || isUnrouted;
  }

  get isMissingResource(): boolean {
    return MISSING_RESOURCE_STATUSES.includes(this.status);
  }

  /** The server refused this request's content, so sending it again cannot succeed. */
  get isRefusal(): boolean {
    return this.status >= 400 && !this.isOutage && !TRANSIENT_CLIENT_STATUSES.includes(this.status);
  }
}

/** Narrows `error` to an ApiError, and to one with `code` if that is given. */
export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** Resolves to the ApiError that `operation` rejects with, or to null if it succeeds. */
export async function captureApiError(operation: Promise<unknown>): Promise<ApiError | null> {
  try {
    await operation;
    return null;
  } catch (error) {
    if (isApiError(error)) return error;
    throw error;
  }
}
