import { describe, expect } from 'vitest';
import {
  getOutcome,
  it as baseIt,
  repeatRequest,
  SECOND_SIM_NUMBER,
  SECONDS_PER_DAY,
  TestPhone,
} from '../support/fixtures.js';

const INVALID_INVITE = '400 invalidInvite code';

const it = baseIt.extend({
  /** The invite of `nonMember` to `panel`. */
  invite: async ({ owner, nonMember, panel }, provide) =>
    provide(
      await owner.callApi(`POST ${panel.path}/invites`, {
        email: nonMember.account.email,
      })
    ),
});

async function acceptCode(phone, code) {
  return getOutcome(await phone.sendRequest('POST /invites/accept', { code }));
}

describe('an invite', () => {
  it('is emailed with its code', async ({ environment, invite }) => {
    expect(invite.code).toMatch(/^[A-Z\d]{4}-[A-Z\d]{4}$/);
    expect(environment.inbox.getEmails()).toEqual([
      {
        to: invite.email,
        subject: 'Join Home on Wardline',
        text: expect.stringContaining(invite.code),
      },
    ]);
  });

  it('makes the invited user a member', async ({
    nonMember,
    panel,
    invite,
  }) => {
    expect(
      await nonMember.callApi('POST /invites/accept', { code: invite.code })
    ).toMatchObject({ id: panel.id, role: 'member', memberCount: 2 });
  });

  it('is listed until it is accepted', async ({
    owner,
    nonMember,
    panel,
    invite,
  }) => {
    expect(await owner.callApi(`GET ${panel.path}/invites`)).toEqual([invite]);

    await acceptCode(nonMember, invite.code);
    expect(await owner.callApi(`GET ${panel.path}/invites`)).toEqual([]);
  });

  it('accepts its code in lower case with spaces', async ({
    nonMember,
    invite,
  }) => {
    expect(
      await acceptCode(
        nonMember,
        ` ${invite.code.toLowerCase().replace('-', ' ')} `
      )
    ).toBe('200');
  });

  it('works for an email in another case that has no account yet', async ({
    environment,
    owner,
    panel,
  }) => {
    const { code } = await owner.callApi(`POST ${panel.path}/invites`, {
      email: ' New@Example.COM ',
    });

    expect(
      await acceptCode(await TestPhone.signIn(environment, 'New'), code)
    ).toBe('200');
  });

  it('does not work for another email', async ({ environment, invite }) => {
    expect(
      await acceptCode(await TestPhone.signIn(environment, 'New'), invite.code)
    ).toBe(INVALID_INVITE);
  });

  it('works once, also for simultaneous requests', async ({
    nonMember,
    invite,
  }) => {
    const outcomes = await Promise.all(
      [1, 2].map(() => acceptCode(nonMember, invite.code))
    );

    expect(outcomes.sort()).toEqual(['200', INVALID_INVITE]);
  });

  it('does not readmit a removed member', async ({
    owner,
    nonMember,
    panel,
    invite,
  }) => {
    await acceptCode(nonMember, invite.code);
    await owner.callApi(`DELETE ${panel.path}/members/${nonMember.account.id}`);

    expect(await acceptCode(nonMember, invite.code)).toBe(INVALID_INVITE);
  });

  it.for([
    [7 * SECONDS_PER_DAY - 1, '200'],
    [7 * SECONDS_PER_DAY, INVALID_INVITE],
  ])(
    'after %i s gives %s',
    async ([seconds, expected], { environment, nonMember, invite }) => {
      environment.clock.advanceTime(seconds * 1000);

      expect(await acceptCode(nonMember, invite.code)).toBe(expected);
    }
  );

  it('does not work after it is revoked', async ({
    owner,
    nonMember,
    panel,
    invite,
  }) => {
    await owner.callApi(`DELETE ${panel.path}/invites/${invite.id}`);

    expect(await acceptCode(nonMember, invite.code)).toBe(INVALID_INVITE);
  });

  it('cannot be revoked through another panel', async ({
    nonMember,
    invite,
  }) => {
    const { path } = await nonMember.pairPanel({
      simNumber: SECOND_SIM_NUMBER,
    });

    expect(
      getOutcome(
        await nonMember.sendRequest(`DELETE ${path}/invites/${invite.id}`)
      )
    ).toBe('404 notFound');
  });

  it('is replaced by a second invite of the same email', async ({
    owner,
    nonMember,
    panel,
    invite,
  }) => {
    const { code } = await owner.callApi(`POST ${panel.path}/invites`, {
      email: invite.email,
    });

    expect(await acceptCode(nonMember, invite.code)).toBe(INVALID_INVITE);
    expect(await acceptCode(nonMember, code)).toBe('200');
  });

  it('ends with the membership of the owner who sent it', async ({
    owner,
    member,
    nonMember,
    panel,
    invite,
  }) => {
    await owner.callApi(`PATCH ${panel.path}/members/${member.account.id}`, {
      role: 'owner',
    });
    await member.callApi(`DELETE ${panel.path}/members/${owner.account.id}`);

    expect(await acceptCode(nonMember, invite.code)).toBe(INVALID_INVITE);
  });

  it('is created during an SMTP outage', async ({
    environment,
    owner,
    nonMember,
    panel,
  }) => {
    environment.inbox.isAvailable = false;
    const { code } = await owner.callApi(`POST ${panel.path}/invites`, {
      email: nonMember.account.email,
    });

    expect(await acceptCode(nonMember, code)).toBe('200');
  });
});

it("refuses to invite a member's email", async ({ owner, member, panel }) => {
  const response = await owner.sendRequest(`POST ${panel.path}/invites`, {
    email: member.account.email,
  });

  expect(getOutcome(response)).toBe('409 alreadyMember email');
});

it('limits a user to 20 codes in 15 minutes', async ({ nonMember }) => {
  const outcomes = await repeatRequest(21, () =>
    nonMember.sendRequest('POST /invites/accept', { code: 'AAAA-AAAA' })
  );

  expect(outcomes).toEqual([
    ...Array(20).fill(INVALID_INVITE),
    '429 rateLimited',
  ]);
});

it('limits a user to 30 invites an hour', async ({ owner, panel }) => {
  const responses = await Promise.all(
    Array.from({ length: 31 }, (_, index) =>
      owner.sendRequest(`POST ${panel.path}/invites`, {
        email: `${index}@example.com`,
      })
    )
  );

  expect(responses.map(getOutcome).sort()).toEqual([
    ...Array(30).fill('201'),
    '429 rateLimited',
  ]);
});
