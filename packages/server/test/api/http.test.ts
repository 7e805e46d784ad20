import { describe, expect } from 'vitest';
import { MAX_BODY_BYTES } from '../../src/common/http.js';
import {
  getOutcome,
  it,
  repeatRequest,
  START_TIME,
} from '../support/fixtures.js';

describe('a response', () => {
  it.for(['/health', '/panels', '/unknown'])(
    'for %s has the security headers',
    async (path, { anonymous }) => {
      const { headers } = await anonymous.sendRequest(`GET ${path}`);

      expect(headers).toMatchObject({
        'strict-transport-security': expect.stringContaining('max-age='),
        'content-security-policy': expect.any(String),
        'x-content-type-options': 'nosniff',
      });
    }
  );

  it.for(['/health', '/panels', '/unknown', '/%zz'])(
    "for %s has the server's time and forbids caching",
    async (path, { anonymous }) => {
      const { headers } = await anonymous.sendRequest(`GET ${path}`);

      expect(headers).toMatchObject({
        'x-server-time': START_TIME.toISOString(),
        'cache-control': 'no-store',
      });
    }
  );
});

it('answers 404 for an unknown route', async ({ anonymous }) => {
  expect(getOutcome(await anonymous.sendRequest('GET /unknown'))).toBe(
    '404 notFound'
  );
});

it.for([
  [MAX_BODY_BYTES, '200'],
  [MAX_BODY_BYTES + 1, '413 payloadTooLarge'],
])(
  'answers a body of %i bytes with %s',
  async ([byteCount, expected], { owner }) => {
    const body = '{"displayName":"Name"}'.padEnd(byteCount);

    const response = await owner.sendRequest('PATCH /account', body, {
      'Content-Type': 'application/json',
    });
    expect(getOutcome(response)).toBe(expected);
  }
);

it.for(['text/plain', 'application/x-www-form-urlencoded'])(
  'answers 400 to a body of type %s',
  async (contentType, { owner }) => {
    const response = await owner.sendRequest(
      'PATCH /account',
      'displayName=Name',
      {
        'Content-Type': contentType,
      }
    );

    expect(getOutcome(response)).toBe('400 validationFailed body');
  }
);

it.for([
  ['POST /auth/sign-out', '204'],
  ['DELETE /account', '204'],
  ['PATCH /account', '400 validationFailed body'],
])(
  'answers %s with %s when a JSON body is empty',
  async ([route, expected], { owner }) => {
    const response = await owner.sendRequest(route, undefined, {
      'Content-Type': 'application/json',
    });

    expect(getOutcome(response)).toBe(expected);
  }
);

it.for([
  ['', undefined],
  ['https://other.example', undefined],
  ['https://app.example', 'https://app.example'],
  ['https://App.example/', 'https://app.example'],
])(
  'with CORS_ORIGINS="%s" allows the origin %s',
  async ([CORS_ORIGINS, expected], { environment, anonymous }) => {
    await environment.restartServer({ CORS_ORIGINS });

    const { headers } = await anonymous.sendRequest('GET /health', undefined, {
      Origin: 'https://app.example',
    });
    expect(headers['access-control-allow-origin']).toBe(expected);
  }
);

describe('X-Forwarded-For', () => {
  function requestTwoCodes(anonymous, getHeaderValue) {
    return repeatRequest(2, index =>
      anonymous.sendRequest(
        'POST /auth/code',
        { email: 'user@example.com' },
        { 'X-Forwarded-For': getHeaderValue(index) }
      )
    );
  }

  it.for([
    ['', '429 rateLimited'],
    ['192.0.2.200', '429 rateLimited'],
    ['127.0.0.0/8', '200'],
  ])(
    'with TRUSTED_PROXIES="%s" gives a second address %s',
    async ([TRUSTED_PROXIES, expected], { environment, anonymous }) => {
      await environment.restartServer({
        TRUSTED_PROXIES,
        SIGN_IN_CODES_PER_IP: '1',
      });

      expect(
        await requestTwoCodes(anonymous, index => `192.0.2.${index}`)
      ).toEqual(['200', expected]);
    }
  );

  it('counts only the address that the trusted proxy appended', async ({
    environment,
    anonymous,
  }) => {
    await environment.restartServer({
      TRUSTED_PROXIES: '127.0.0.1',
      SIGN_IN_CODES_PER_IP: '1',
    });

    expect(
      await requestTwoCodes(anonymous, index => `192.0.2.${index}, 192.0.2.100`)
    ).toEqual(['200', '429 rateLimited']);
  });
});

it('logs a request as JSON, with the route pattern instead of the URL', async ({
  environment,
  owner,
  panel,
}) => {
  await owner.getPanel(panel);

  expect(environment.logLines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      method: 'GET',
      route: '/panels/:id',
      status: 200,
    })
  );
});
