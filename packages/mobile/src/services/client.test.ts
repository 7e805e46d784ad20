import { API_URL, installFakeApi } from '../../test/fakeApi';
import { createConnectionStore } from '../stores/connection';
import { createApiClient, REQUEST_TIMEOUT_MS } from './client';
import { AppError, getErrorMessage } from './errors';
import { listPanels } from './panels';

function setUpClient(token?: string) {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
  const server = installFakeApi();
  const connection = createConnectionStore('connected');
  const onUnauthorized = jest.fn();
  const api = createApiClient({
    apiUrl: API_URL,
    token,
    connection,
    onUnauthorized,
  });
  return { server, connection, onUnauthorized, api };
}

it.each([
  ['secret', 'Bearer secret'],
  [undefined, null],
])('sends the token %j as the header %j', async (token, expected) => {
  const { api, server } = setUpClient(token);
  await listPanels(api);
  expect(server.getRequests()[0]?.headers.get('Authorization')).toBe(expected);
});

it('rejects as unreachable after the timeout', async () => {
  const { api, server } = setUpClient();
  server.deferRoute('GET /panels');
  const result = listPanels(api).catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toMatchObject({ code: 'unreachable' });
});

it('sends no request without a network', async () => {
  const { api, server, connection } = setUpClient();
  connection.setState({ isOnline: false });
  await expect(listPanels(api)).rejects.toMatchObject({ code: 'offline' });
  expect(server.getRequests()).toEqual([]);
});

it('takes the clock offset from X-Server-Time', async () => {
  const { api, server, connection } = setUpClient();
  const headers = { 'X-Server-Time': '2027-01-10T12:05:00.000Z' };
  server.on('GET /panels', () => Response.json([], { headers }));
  await listPanels(api);
  expect(connection.getState().clockOffsetMs).toBe(300_000);
});

it('rejects with the code of an API error', async () => {
  const { api, server } = setUpClient();
  server.failRoute('GET /panels', 429, 'rateLimited');
  await expect(listPanels(api)).rejects.toMatchObject({ code: 'rateLimited' });
});

it('treats a 401 page from a proxy as unreachable, not as a sign-out', async () => {
  const { api, server, onUnauthorized } = setUpClient();
  server.on('GET /panels', () => new Response('<html>', { status: 401 }));
  await expect(listPanels(api)).rejects.toMatchObject({ code: 'unreachable' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('has a message for a code from a newer server', () => {
  const error = new AppError('newCode' as never, 'technical detail');
  expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
});
