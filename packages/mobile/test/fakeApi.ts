// Answers the app's HTTP requests in place of the server.

import type { ErrorCode, PanelEvent } from '../src/services/types';
import { buildUser, PANEL_ID } from './fixtures';

export const API_URL = 'https://api.wardline.test';
export const COMMANDS_ROUTE = `POST /panels/${PANEL_ID}/commands`;

export interface RecordedRequest {
  /** Method and path, such as `GET /panels/panel-1`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  headers: Headers;
}

type Handler = (request: RecordedRequest) => unknown;

export type FakeApi = ReturnType<typeof installFakeApi>;

function toResponse(result: unknown) {
  if (result instanceof Response) {
    return result;
  }
  return result === undefined
    ? new Response(null, { status: 204 })
    : Response.json(result);
}

export function installFakeApi() {
  const handlers = new Map<string, Handler>();
  const requests: RecordedRequest[] = [];
  let isReachable = true;

  /** A function may return a body, a Response or a promise of either. */
  function on(route: string, answer?: Handler | object) {
    handlers.set(
      route,
      typeof answer === 'function' ? (answer as Handler) : () => answer
    );
  }

  function failRoute(route: string, status: number, code: ErrorCode) {
    on(route, () => Response.json({ code, message: code }, { status }));
  }

  /** Leaves the route unanswered until the returned function is called. */
  function deferRoute(route: string) {
    let respond: (body?: object) => void;
    const answer = new Promise(resolve => {
      respond = resolve;
    });
    on(route, () => answer);
    return (body?: object) => respond(body);
  }

  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input, init) => {
    const request = input as Request;
    const url = new URL(request.url);
    const text = await request.text();
    const recorded = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
      headers: request.headers,
    };
    requests.push(recorded);
    if (!isReachable) {
      throw new TypeError('Network request failed');
    }
    const handler = handlers.get(recorded.route);
    if (!handler) {
      const message = `No handler for ${recorded.route}`;
      return Response.json({ code: 'notFound', message }, { status: 404 });
    }
    const aborted = new Promise((_resolve, reject) =>
      init?.signal?.addEventListener('abort', () =>
        reject(new Error('Aborted'))
      )
    );
    return toResponse(await Promise.race([handler(recorded), aborted]));
  });

  on('GET /account', buildUser());
  on('GET /panels', []);
  on('GET /events', { items: [], nextCursor: null });

  return {
    on,
    failRoute,
    deferRoute,
    getRequests: (route?: string) =>
      requests.filter(request => !route || request.route === route),
    setReachable(value: boolean) {
      isReachable = value;
    },
  };
}

/** Answers GET /events from `events`, with the offset as the cursor. */
export function serveEvents(events: PanelEvent[]) {
  return ({ query: { panelId, type, cursor, limit } }: RecordedRequest) => {
    const matches = events
      .filter(event => !panelId || event.panelId === panelId)
      .filter(event => !type || event.type === type);
    const start = Number(cursor ?? 0);
    const end = start + Number(limit);
    const nextCursor = end < matches.length ? String(end) : null;
    return { items: matches.slice(start, end), nextCursor };
  };
}
