import createClient, { type Client } from 'openapi-fetch';
import { setServerTime, type ConnectionStore } from '../stores/connection';
import { AppError, hasErrorCode, rethrowAs } from './errors';
import type { paths } from './schema';
import type { ApiError } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  token: string | undefined;
  connection: ConnectionStore;
  onUnauthorized(this: void): void;
}

// React Native has no AbortSignal.timeout.
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await fetch(request, { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}

async function readError(response: Response): Promise<AppError> {
  const body = (await response.json().catch(() => null)) as ApiError | null;
  // A body without a code comes from a proxy in front of the server.
  return body?.code
    ? new AppError(body.code, body.message, body.field)
    : new AppError('unreachable', `HTTP ${response.status} without a code`);
}

/** Each call rejects with an AppError unless the status is 2xx. */
export function createApiClient({
  apiUrl,
  token,
  connection,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    if (!connection.getState().isOnline) {
      throw new AppError('offline', 'The phone has no network');
    }
    try {
      const response = await fetchWithTimeout(request).catch(
        rethrowAs('unreachable')
      );
      const serverTime = response.headers.get('X-Server-Time');
      if (serverTime !== null) {
        setServerTime(connection, serverTime);
      }
      if (!response.ok) {
        throw await readError(response);
      }
      connection.setState({ isReachable: true });
      return response;
    } catch (error) {
      connection.setState({
        isReachable: !hasErrorCode(error, 'unreachable', 'serviceUnavailable'),
      });
      if (hasErrorCode(error, 'unauthorized')) {
        onUnauthorized();
      }
      throw error;
    }
  }

  return createClient<paths>({
    baseUrl: apiUrl,
    headers: { Authorization: token && `Bearer ${token}` },
    fetch: sendRequest,
  });
}

export async function readBody<Body>(
  call: Promise<{ data?: Body; response: Response }>
): Promise<Body> {
  const { data, response } = await call;
  if (data === undefined) {
    throw new AppError('unexpected', `HTTP ${response.status} without a body`);
  }
  return data;
}
