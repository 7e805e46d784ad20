import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  Deployment,
  PASSWORD,
  LEAKED_PASSWORD_PATTERN,
  type Instance,
} from './support/deployment.js';
import {
  createRequestArbitrary,
  ERROR_CODES,
  OPERATIONS,
  type KnownValues,
  type Operation,
} from './support/openapi-arbitraries.js';
import { FAULT_REPORT_COUNT, FAULT_SEED } from './support/settings.js';

/** Requests per operation that has input. */
const RUN_COUNT = Math.max(60, Math.round(FAULT_REPORT_COUNT / 20));

let deployment: Deployment;
let instance: Instance;
let accountCount = 0;

beforeAll(async () => {
  deployment = await Deployment.create();
  instance = await deployment.startInstance({
    FIRMWARE_AVAILABLE_VERSION: '9.0.0',
  });
});

afterAll(() => deployment?.close());

function createEmail() {
  return `user${accountCount++}@example.com`;
}

function getVerbs(path: string) {
  if (path.endsWith('/commands'))
    return ['ARM', 'DISARM', 'SETTINGS', 'FIRMWARE'];
  return [/numbers|schedules/.exec(path)?.[0].toUpperCase() ?? 'PAIR'];
}

/** Creates an owner with a panel, and the other rows that `path` refers to. */
async function setUpOwner(path: string) {
  const owner = await deployment.addPhone(instance, createEmail());
  const panel = await deployment.pairPanel(owner);
  const email = createEmail();
  const knownValues: KnownValues = {
    panelId: [panel.id],
    email: [email],
    simNumber: [panel.device.simNumber, '+31 6 1234 5678'],
    number: ['+31612345678', '0031 6 1234 5679', '+442079460000'],
    timezone: ['Europe/Berlin', 'asia/kolkata', 'UTC'],
    commandText: getVerbs(path).map(verb => `${PASSWORD} ${verb}`),
    id: [panel.id],
  };

  if (path === '/auth/verify') {
    const { challengeId } = await owner.callApi('POST', '/auth/code', {
      email,
    });
    knownValues.challengeId = [challengeId];
    knownValues.code = [deployment.inbox.findSignInCode(email)!.code];
  } else if (path === '/account/sessions/{id}') {
    knownValues.id = [(await owner.getResource('/account/sessions'))[0].id];
  } else if (path === '/commands/{id}') {
    knownValues.id = [(await owner.callApi('POST', '/status-polls', {}))[0].id];
  } else if (path.endsWith('{inviteId}')) {
    const invite = await owner.callApi('POST', `${panel.path}/invites`, {
      email,
    });
    knownValues.inviteId = [invite.id];
  } else if (path.endsWith('{userId}')) {
    const member = await deployment.addPhone(instance, email);
    await deployment.sharePanel(panel, owner, member);
    knownValues.userId = [(await member.getResource('/account')).id];
  } else if (path === '/invites/accept' || path.endsWith('/membership')) {
    const neighbour = await deployment.addPhone(instance, email);
    const sharedPanel = await deployment.pairPanel(neighbour);
    const { code } = await neighbour.callApi(
      'POST',
      `${sharedPanel.path}/invites`,
      { email: owner.email }
    );
    if (path.endsWith('/membership'))
      await owner.callApi('POST', '/invites/accept', { code });
    knownValues.code = [code];
    knownValues.id = [sharedPanel.id, panel.id];
  }
  return { token: owner.token, knownValues };
}

async function checkResponse(operation: Operation, response: Response) {
  const text = await response.text();
  expect(response.status, text).toBeLessThan(500);
  expect(text).not.toMatch(LEAKED_PASSWORD_PATTERN);
  if (!response.ok) expect(JSON.parse(text).code).toBeOneOf(ERROR_CODES!);
  else expect(operation.responses).toHaveProperty(String(response.status));
}

describe(`${RUN_COUNT} generated requests of seed ${FAULT_SEED}`, () => {
  for (const operation of OPERATIONS) {
    const { method, path, parameters, requestBody } = operation;
    const numRuns = parameters?.length || requestBody ? RUN_COUNT : 2;

    it(`get a success or an ApiError below 500 from ${method} ${path}`, async () => {
      const { token, knownValues } = await setUpOwner(path);
      const requests = createRequestArbitrary(operation, knownValues);
      let successCount = 0;

      await fc.assert(
        fc.asyncProperty(requests, async ({ target, body }) => {
          const response = await fetch(`${instance.url}${target}`, {
            method,
            headers: {
              authorization: `Bearer ${token}`,
              ...(body && { 'content-type': 'application/json' }),
            },
            body,
          });
          await checkResponse(operation, response);
          if (response.ok) successCount++;
          // A rate limit would keep the remaining requests from the handler.
          if (response.status === 429)
            await deployment.database.query('DELETE FROM rate_limits');
        }),
        { seed: FAULT_SEED, numRuns }
      );

      expect(successCount).toBeGreaterThan(0);
    });
  }
});
