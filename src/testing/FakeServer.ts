import type { Notification, User } from '../domain/models';
import type { RecordChanges } from '../domain/sync/records';
import { ApiError } from '../services/api/ApiError';
import type { ChangeSocket, ChangeSocketOptions } from '../services/sync/changeSocket';
import { FakeDatabase } from './FakeDatabase';

/** The sign-in stand-in returns this token for any code. */
export const TEST_TOKEN = 'test-session-token';

export const TEST_USER: User = {
  id: '00000000-0000-4000-8000-0000000000a1',
  email: 'traveller@example.com',
  displayName: 'Traveller',
  locale: 'en',
  createdAt: '2027-01-01T00:00:00Z',
};

export interface FakeRequest {
  /** The method and the path, with `{id}` in place of a record's id: "PUT /trips/{id}". */
  route: string;
  id: string;
  query: Record<string, string>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

/** Returns the response body, or undefined for 204. Throw an ApiError for an error response. */
export type RouteHandler = (request: FakeRequest) => unknown;

export type RequestFault = 'lostRequest' | 'lostResponse' | ApiError;

const RECORD_PATH = /^(\/(?:trips|segments|bookings))\/([^/]+)$/;

async function parseRequest(request: Request): Promise<FakeRequest> {
  const { pathname, searchParams } = new URL(request.url);
  const text = await request.text();
  return {
    route: `${request.method} ${pathname.replace(RECORD_PATH, '$1/{id}')}`,
    id: RECORD_PATH.exec(pathname)?.[2] ?? '',
    query: Object.fromEntries(searchParams),
    body: text ? JSON.parse(text) : undefined,
  };
}

/** An in-memory API and socket for Jest. It serves the session and sync routes; add others with `on`. */
export class FakeServer {
  readonly database: FakeDatabase;
  /** Every request that reached the server, oldest first. */
  readonly requests: FakeRequest[] = [];
  /** Each entry applies to one request, in order; null lets the request through. */
  readonly faults: (RequestFault | null)[] = [];
  user = TEST_USER;
  isReachable = true;
  private readonly handlers = new Map<string, RouteHandler>();
  private readonly sockets = new Set<ChangeSocketOptions>();

  constructor(getTime = () => Date.now()) {
    this.database = new FakeDatabase(getTime);
    this.addAccountRoutes();
    this.addSyncRoutes();
    this.addNotificationRoutes();
  }

  /** Serves `route`, such as "GET /airports", replacing any earlier handler. */
  on(route: string, handler: RouteHandler): this {
    this.handlers.set(route, handler);
    return this;
  }

  /** Answers `route` with an error. */
  refuse(route: string, status: number, code: string): this {
    return this.on(route, () => {
      throw new ApiError(status, code, `${route} was refused by the test.`);
    });
  }

  findRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  /** Stores `changes` and signals the sockets, as a flight poll or another device would. */
  publishChanges(changes: RecordChanges): void {
    this.database.writeChanges(changes);
    if (this.isReachable) this.sockets.forEach(({ onSignal }) => onSignal());
  }

  readonly openSocket = (options: ChangeSocketOptions): ChangeSocket => {
    this.sockets.add(options);
    return { ensureConnected: () => undefined, close: () => this.sockets.delete(options) };
  };

  readonly fetch = async (request: Request): Promise<Response> => {
    const fault = this.isReachable ? this.faults.shift() : 'lostRequest';
    if (fault === 'lostRequest') throw new TypeError('Network request failed');
    const response = await this.respond(await parseRequest(request), fault);
    if (fault === 'lostResponse') throw new TypeError('Network request failed');
    return response;
  };

  private async respond(request: FakeRequest, fault?: RequestFault | null): Promise<Response> {
    this.requests.push(request);
    try {
      if (fault instanceof ApiError) throw fault;
      const handler = this.handlers.get(request.route);
      if (!handler) throw new ApiError(503, 'no_test_handler', `No handler for ${request.route}.`);
      const body = await handler(request);
      return body === undefined ? new Response(null, { status: 204 }) : Response.json(body);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, fields } = error;
      return Response.json({ code, message, fields }, { status });
    }
  }

  private addAccountRoutes(): void {
    for (const route of ['POST /auth/code', 'POST /auth/sign-out', 'DELETE /me']) {
      this.on(route, () => undefined);
    }
    this.on('POST /auth/verify', () => ({ token: TEST_TOKEN, user: this.user }));
    this.on('PATCH /me', ({ body }) => (this.user = { ...this.user, ...body }));
    this.on('GET /capabilities', () => ({
      hasFlightFeed: true,
      hasGeocoder: true,
      routeModes: ['driving', 'transit', 'walking'],
      hasSampleOffers: false,
      paymentTokenizationUrl: 'https://payments.test/tokens',
    }));
  }

  private addSyncRoutes(): void {
    const { database } = this;
    this.on('GET /sync', ({ query }) => database.readChanges(Number(query.cursor ?? 0)));
    for (const name of ['trips', 'segments'] as const) {
      this.on(`POST /${name}`, ({ body }) => database.saveRecord(name, body, true));
      this.on(`PUT /${name}/{id}`, ({ body }) => database.saveRecord(name, body, false));
      this.on(`DELETE /${name}/{id}`, ({ id, query }) =>
        database.deleteRecord(id, query.updatedAt!),
      );
    }
  }

  private addNotificationRoutes(): void {
    let settings = {
      isStatusChangeEnabled: true,
      isGateChangeEnabled: true,
      isCheckinOpenEnabled: true,
      isCancellationEnabled: true,
      isEmailEnabled: true,
    };
    this.on('GET /notification-settings', () => settings);
    this.on('PUT /notification-settings', ({ body }) => (settings = body));
    this.on('PUT /device-token', () => undefined);
    this.on('POST /notifications/acknowledgements', () => undefined);
    this.on('POST /notifications/reads', ({ body }) => {
      const notifications = this.database
        .listRecords<Notification>('notifications')
        .filter(({ id, readAt }) => body.ids.includes(id) && readAt === null)
        .map((notification) => ({ ...notification, readAt: new Date().toISOString() }));
      if (notifications.length > 0) this.publishChanges({ notifications });
    });
  }
}
