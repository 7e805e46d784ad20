import { describe, expect, vi } from 'vitest';
import { Mailer } from '../../src/mail/mailer.js';
import { SweepService } from '../../src/sweep/sweep.service.js';
import {
  it,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  SIM_NUMBER,
  TestPhone,
} from '../support/fixtures.js';

function getRecipients({ inbox }) {
  return inbox
    .getEmails()
    .map(({ to }) => to)
    .sort();
}

describe('an unacknowledged intrusion', () => {
  it('is emailed with the panel, the zone and the local time', async ({
    environment,
    owner,
    panel,
  }) => {
    await owner.callApi(`PUT ${panel.path}/zones`, {
      zones: [{ zone: 3, name: 'Kitchen window' }],
    });
    await panel.raiseAlarm(3);
    await environment.advanceTime(30);

    expect(environment.inbox.getEmails()).toEqual([
      {
        to: owner.account.email,
        subject: 'Intrusion at Home: Zone 3 · Kitchen window',
        text: expect.stringMatching(
          /11 January 2027.* 13:00:00 \(Europe\/Amsterdam\)/
        ),
      },
    ]);
  });

  it('is not emailed within 30 s', async ({ environment, panel }) => {
    await panel.raiseAlarm();
    await environment.advanceTime(29);

    expect(getRecipients(environment)).toEqual([]);
  });

  it('is emailed once to each user', async ({
    environment,
    owner,
    member,
    panel,
  }) => {
    await TestPhone.signIn(environment, 'Owner');
    await panel.raiseAlarm();
    await environment.advanceTime(30);
    await environment.advanceTime(SECONDS_PER_HOUR);

    expect(getRecipients(environment)).toEqual([
      member.account.email,
      owner.account.email,
    ]);
  });

  it('is emailed to a user who is signed out on every phone', async ({
    environment,
    owner,
    panel,
  }) => {
    await owner.callApi('POST /auth/sign-out');
    await panel.raiseAlarm();
    await environment.advanceTime(30);

    expect(getRecipients(environment)).toEqual([owner.account.email]);
  });

  it('is emailed exactly once with two instances', async ({
    environment,
    owner,
    member,
    panel,
  }) => {
    const servers = [environment.server, await environment.startServer()];
    await panel.raiseAlarm();
    environment.clock.advanceTime(30_000);
    await Promise.all(
      servers.map(server => server.get(SweepService).runOnce())
    );
    await environment.advanceTime(SECONDS_PER_HOUR);

    expect(getRecipients(environment)).toEqual([
      member.account.email,
      owner.account.email,
    ]);
  });

  it('is emailed after a restart', async ({ environment, owner, panel }) => {
    await panel.raiseAlarm();
    await environment.restartServer();
    await environment.advanceTime(30);

    expect(getRecipients(environment)).toEqual([owner.account.email]);
  });

  it('is emailed once after an SMTP outage', async ({
    environment,
    owner,
    panel,
  }) => {
    environment.inbox.isAvailable = false;
    await panel.raiseAlarm();
    await environment.advanceTime(SECONDS_PER_HOUR);
    environment.inbox.isAvailable = true;
    await environment.advanceTime(5 * SECONDS_PER_MINUTE);
    await environment.advanceTime(5 * SECONDS_PER_MINUTE);

    expect(getRecipients(environment)).toEqual([owner.account.email]);
  });

  it('is emailed by another instance when the first never completes', async ({
    environment,
    owner,
    panel,
  }) => {
    const stalledServer = await environment.startServer();
    let releaseMailer;
    vi.spyOn(stalledServer.get(Mailer), 'sendMail').mockReturnValue(
      new Promise(resolve => (releaseMailer = resolve))
    );
    await panel.raiseAlarm();
    environment.clock.advanceTime(30_000);
    await stalledServer.get(SweepService).runOnce();

    environment.clock.advanceTime(2 * SECONDS_PER_MINUTE * 1000);
    await environment.server.get(SweepService).runOnce();
    releaseMailer();
    await environment.waitUntilIdle();

    expect(getRecipients(environment)).toEqual([owner.account.email]);
  });
});

describe('an acknowledgement', () => {
  it("by one of the user's phones prevents the email", async ({
    environment,
    owner,
    panel,
  }) => {
    await TestPhone.signIn(environment, 'Owner');
    await panel.raiseAlarm();
    await environment.advanceTime(29);
    await owner.acknowledgeNotifications(await owner.connectSocket());
    await environment.advanceTime(SECONDS_PER_HOUR);

    expect(getRecipients(environment)).toEqual([]);
  });

  it("does not prevent another user's email", async ({
    environment,
    owner,
    member,
    panel,
  }) => {
    await panel.raiseAlarm();
    await owner.acknowledgeNotifications(await owner.connectSocket());
    await environment.advanceTime(30);

    expect(getRecipients(environment)).toEqual([member.account.email]);
  });

  it('of a notification that was not displayed does not prevent the email', async ({
    environment,
    owner,
    panel,
  }) => {
    await panel.raiseAlarm();
    await owner.acknowledgeNotifications(await owner.connectSocket(), false);
    await environment.advanceTime(30);

    expect(getRecipients(environment)).toEqual([owner.account.email]);
  });
});

it('emails a tamper alarm to members too', async ({
  environment,
  member,
  panel,
}) => {
  panel.device.tripTamperSwitch();
  await environment.advanceTime(30);

  expect(environment.inbox.getEmails(member.account.email)).toMatchObject([
    { subject: 'Tamper alarm at Home' },
  ]);
});

it('emails powerLost to nobody', async ({ environment, member, panel }) => {
  const socket = await member.connectSocket();
  panel.device.setPowerSource('backup');
  await environment.advanceTime(30);

  expect(socket.getPayloads('notification')).toContainEqual(
    expect.objectContaining({ type: 'powerLost' })
  );
  expect(environment.inbox.getEmails()).toEqual([]);
});

it('emails lowBackup to owners only', async ({
  environment,
  owner,
  member,
  panel,
}) => {
  panel.device.setPowerSource('backup');
  await environment.advanceTime(9 * SECONDS_PER_HOUR + 30);

  expect(getRecipients(environment)).not.toContain(member.account.email);
  expect(environment.inbox.getEmails(owner.account.email)).toMatchObject([
    { subject: 'Backup battery low at Home' },
  ]);
});

it('emails offline to owners only', async ({ environment, owner, member }) => {
  environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
  await member.callApi('POST /status-polls', {});
  await environment.advanceTime(10 * SECONDS_PER_MINUTE);
  await environment.advanceTime(30);

  expect(environment.inbox.getEmails()).toMatchObject([
    { to: owner.account.email, subject: 'Panel offline at Home' },
  ]);
});
