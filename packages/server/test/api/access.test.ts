// Every route, for each kind of caller. A route must be in ROUTES and in openapi.json.
import { readFileSync } from 'node:fs';
import { describe, expect } from 'vitest';
import { z } from 'zod';
import { apiErrorSchema } from '../../src/common/api-error.js';
import { getOutcome, it } from '../support/fixtures.js';
import { ROUTES } from './access-table.js';

const openApiDocument = JSON.parse(readFileSync('openapi.json', 'utf8'));

const OPERATIONS = Object.entries(openApiDocument.paths)
  .flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`)
  )
  .sort();

function getDocumentedStatus(method, path) {
  const { responses } = openApiDocument.paths[path][method.toLowerCase()];
  return Object.keys(responses).find(status => status !== 'default');
}

describe('openapi.json', () => {
  it('has exactly the routes of the access table', () => {
    const routes = ROUTES.map(([title]) => title.split(' ', 2).join(' '));

    expect([...new Set(routes)].sort()).toEqual(OPERATIONS);
  });

  it("has exactly the routes of the application's controllers", ({
    environment,
  }) => {
    // Nest logs each route that it maps, also one that is excluded from OpenAPI.
    const matches = environment.logLines
      .join('')
      .matchAll(/Mapped {(\S+), (\w+)} route/g);
    const routes = [...matches].map(
      ([, path, method]) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`
    );

    expect(routes.sort()).toEqual(OPERATIONS);
  });
});

it.for(ROUTES)(
  '%s answers each caller as documented',
  async (
    [title, refusals, schema, request],
    { environment, anonymous, nonMember, member, owner, panel }
  ) => {
    const [method, pathPattern] = title.split(' ');
    // Gives each list an entry for its schema to check.
    await owner.saveList(panel, 'numbers', [
      { kind: 'sms', slot: 1, number: '+31612345678' },
    ]);
    await owner.saveList(panel, 'schedules', [
      { days: [1], time: '08:00', action: 'arm', enabled: true },
    ]);
    await owner.sendCommand(panel, 'arm');
    await owner.sendCommand(panel, 'disarm');

    // In order of rising privilege, so that no success deletes what a later caller needs.
    const callers = Object.entries({ anonymous, nonMember, member, owner });
    for (const [callerIndex, [callerName, caller]] of callers.entries()) {
      const context = { environment, owner, panel, caller, callerIndex };
      const {
        body,
        query = '',
        ...parameters
      } = {
        id: panel.id,
        userId: member.account.id,
        ...(typeof request === 'function' ? await request(context) : request),
      };
      const path = pathPattern.replace(
        /{(\w+)}/g,
        (_, name) => parameters[name]
      );
      const response = await caller.sendRequest(
        `${method} ${path}?${query}`,
        body
      );

      expect(getOutcome(response), callerName).toBe(
        refusals[callerName] ?? getDocumentedStatus(method, pathPattern)
      );
      // Parsing strips a field that the schema lacks.
      const bodySchema = response.ok
        ? (schema ?? z.object({}))
        : apiErrorSchema;
      expect(response.body, callerName).toEqual(
        bodySchema.parse(response.body)
      );
    }
  }
);

it("answers 403 to a member's settings request before it validates the body", async ({
  member,
  panel,
}) => {
  expect(getOutcome(await member.requestCommand(panel, 'settings'))).toBe(
    '403 forbidden'
  );
});

it("ignores a settings payload in a member's arm command", async ({
  member,
  panel,
}) => {
  await member.sendCommand(panel, 'arm', {
    payload: { name: 'Changed', sirenOn: false },
  });

  expect(await member.getPanel(panel)).toMatchObject({
    name: 'Home',
    sirenOn: true,
  });
});

it.for(['Bearer unknown', 'Bearer', 'Basic dXNlcg=='])(
  'answers 401 to the authorization "%s"',
  async (authorization, { anonymous }) => {
    const response = await anonymous.sendRequest('GET /panels', undefined, {
      authorization,
    });

    expect(getOutcome(response)).toBe('401 unauthorized');
  }
);
