import { describe, expect } from 'vitest';
import { it, PASSWORD, SECOND_SIM_NUMBER } from '../support/fixtures.js';

/** Adds `count` events at the current time, alternately armed and disarmed. */
async function addEvents(environment, panel, count) {
  for (let index = 0; index < count; index++)
    panel.device.useKeypad(index % 2 ? 'disarm' : 'arm', PASSWORD);
  await environment.waitUntilIdle();
}

async function listPages(phone, query) {
  const pages = [await phone.callApi(`GET /events?${query}`)];
  while (pages.at(-1).nextCursor)
    pages.push(
      await phone.callApi(
        `GET /events?${query}&cursor=${pages.at(-1).nextCursor}`
      )
    );
  return pages.map(({ items }) => items);
}

describe('with two panels', () => {
  it.beforeEach(async ({ environment, owner, panel }) => {
    const secondPanel = await owner.pairPanel({ simNumber: SECOND_SIM_NUMBER });
    await addEvents(environment, panel, 4);
    await addEvents(environment, secondPanel, 4);
    await environment.advanceTime(1);
    await secondPanel.raiseAlarm(7);
  });

  it('lists the newest event first', async ({ owner }) => {
    const events = await owner.listEvents();

    expect(events).toHaveLength(10);
    expect(events[0]).toMatchObject({
      type: 'intrusion',
      zone: 7,
      source: 'panel',
      at: '2027-01-11T12:00:01.000Z',
    });
  });

  it("filters by panel, in the panel's order within one second", async ({
    owner,
    panel,
  }) => {
    expect(await owner.listEvents(`panelId=${panel.id}`)).toMatchObject(
      ['disarmed', 'armed', 'disarmed', 'armed'].map(type => ({
        type,
        panelId: panel.id,
      }))
    );
  });

  it('filters by type', async ({ owner }) => {
    expect(await owner.listEvents('type=disarmed')).toMatchObject(
      Array(4).fill({ type: 'disarmed' })
    );
  });

  it('shows a member only the shared panel', async ({ member, panel }) => {
    expect(await member.listEvents()).toMatchObject(
      Array(4).fill({ panelId: panel.id })
    );
  });

  it.for(['', 'type=armed'])(
    'pages through equal times and sequences with the filter "%s"',
    async (query, { owner }) => {
      const pages = await listPages(owner, `${query}&limit=3`);

      expect(pages.flat()).toEqual(await owner.listEvents(query));
    }
  );

  it('has no empty last page', async ({ owner }) => {
    const pages = await listPages(owner, 'limit=5');

    expect(pages.map(page => page.length)).toEqual([5, 5]);
  });

  it('does not shift the next page when an event arrives', async ({
    environment,
    owner,
    panel,
  }) => {
    const events = await owner.listEvents();
    const { nextCursor } = await owner.callApi('GET /events?limit=5');
    await addEvents(environment, panel, 2);

    expect(await owner.listEvents(`cursor=${nextCursor}`)).toEqual(
      events.slice(5)
    );
  });
});

it('has 50 events in a page by default', async ({
  environment,
  owner,
  panel,
}) => {
  await addEvents(environment, panel, 51);

  expect((await listPages(owner, '')).map(page => page.length)).toEqual([
    50, 1,
  ]);
});

it('sends the same event on the socket as in the list', async ({
  owner,
  panel,
}) => {
  const socket = await owner.connectSocket();
  await owner.sendCommand(panel, 'arm');

  expect(socket.getPayloads('event.created')).toEqual(await owner.listEvents());
});
