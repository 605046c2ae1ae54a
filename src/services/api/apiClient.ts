import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './ApiError';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = Client<paths>;
export type Fetch = (request: Request, options: { signal: AbortSignal }) => Promise<Response>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  getToken: () => string | null;
  /** Called when the server answers 401 to a request that carried the current token. */
  onUnauthorized: () => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, fetch, getToken, onUnauthorized } = options;

  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const signal = AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]);
    const response = await fetch(request, { signal });
    if (response.status === 401 && token && token === getToken()) onUnauthorized();
    return response;
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

/** Resolves to the body of a 2xx response. Rejects with an ApiError for every other outcome. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw ApiError.fromNetworkFailure(cause);
  });
  if (!response.ok) throw ApiError.fromResponse(response.status, error);
  return data as Data;
}
