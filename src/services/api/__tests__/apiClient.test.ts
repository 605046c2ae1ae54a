import { createApiClient, unwrapResponse } from '../apiClient';

function createApi(fetch, overrides = {}) {
  const options = {
    apiUrl: 'https://api.test',
    getToken: () => 'token',
    onUnauthorized: jest.fn(),
  };
  return createApiClient({ ...options, fetch, ...overrides });
}

const fetchUser = (api) => unwrapResponse(api.GET('/me'));

afterEach(() => jest.restoreAllMocks());

test('sends the session token', async () => {
  const api = createApi(async (request) => Response.json(request.headers.get('Authorization')));

  expect(await fetchUser(api)).toBe('Bearer token');
});

test("rejects with the API's status, code and fields", async () => {
  const body = { code: 'validation_failed', message: 'Invalid', fields: { title: 'missing' } };
  const api = createApi(async () => Response.json(body, { status: 422 }));

  await expect(fetchUser(api)).rejects.toMatchObject({ ...body, status: 422, isRefusal: true });
});

test("treats a captive portal's page as no response", async () => {
  const api = createApi(async () => new Response('<html>Accept the terms</html>'));

  await expect(fetchUser(api)).rejects.toMatchObject({ code: 'network_error' });
});

test("keeps the status of a proxy's error page", async () => {
  const api = createApi(async () => new Response('<html>Bad gateway</html>', { status: 502 }));

  await expect(fetchUser(api)).rejects.toMatchObject({ status: 502, code: 'unexpected_response' });
});

test('aborts a request at its timeout', async () => {
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  const api = createApi(
    (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const request = fetchUser(api);

  timeout.abort();

  await expect(request).rejects.toMatchObject({ code: 'network_error' });
});

test('ignores a 401 for a token that has since been replaced', async () => {
  const onUnauthorized = jest.fn();
  const getToken = jest.fn().mockReturnValueOnce('old').mockReturnValue('new');
  const api = createApi(async () => Response.json({}, { status: 401 }), {
    getToken,
    onUnauthorized,
  });

  await api.GET('/me');

  expect(onUnauthorized).not.toHaveBeenCalled();
});
