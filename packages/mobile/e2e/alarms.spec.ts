import { expect, openPanelHome, test } from './support/fixtures';
import { triggerAlarm } from './support/flows';

test('delivers both alarms that a disconnected phone missed', async ({
  memberPhone: phone,
  panel,
}) => {
  await phone.setOffline(true);
  await expect(phone.getText(/^You’re offline/)).toBeVisible();
  await triggerAlarm(panel);
  await panel.device.tripSensor(5);
  await expect(phone.getNotifications()).toHaveCount(0);

  await phone.setOffline(false);

  await expect(phone.getNotifications()).toHaveText([/Zone 5/, /Zone 3/]);
});

test('shows a keypad disarm on every open phone', async ({
  memberPhone,
  ownerPhone,
  panel,
}) => {
  const phones = [ownerPhone, memberPhone];
  await triggerAlarm(panel);
  for (const phone of phones) await phone.getNotifications().click();

  await panel.device.pressKeypad('disarm');

  for (const phone of phones) {
    await expect(phone.getText(/^Disarmed at .* · Keypad$/)).toBeVisible();
    await phone.pressButton('Done');
    await expect(phone.getHeading('Disarmed')).toBeVisible();
  }
});

test('shows on Alarm alert who has already disarmed', async ({
  memberPhone,
  ownerPhone,
  panel,
}) => {
  await triggerAlarm(panel);

  await memberPhone.getNotifications().click();
  await memberPhone.pressButton('Disarm');

  await expect(ownerPhone.getText(/^Disarmed by Sam at /)).toBeVisible();
  await expect(ownerPhone.getButton('Disarm')).toBeHidden();
});

test('opens the dialer with the SIM number from Alarm alert', async ({
  memberPhone: phone,
  panel,
}) => {
  await triggerAlarm(panel);

  await phone.pressButton('Call panel');

  await expect(phone.getOpenedLink()).toHaveText(
    `tel:${panel.device.simNumber}`
  );
});

test('shows the notifications banner until the user allows them', async ({
  openPhone,
  owner,
}) => {
  const phone = await openPhone({
    session: owner,
    settings: { permission: 'denied' },
  });
  const banner = phone.getText(/Alarms will not arrive/);
  await expect(banner).toBeVisible();

  await phone.pressButton('Open settings');
  await phone.page
    .getByRole('checkbox', { name: 'Allow notifications' })
    .check();
  await phone.pressButton('Back to Wardline');

  await expect(banner).toBeHidden();
});

test.describe('escalation', () => {
  test('emails an alarm once, and only to the user whose phone did not acknowledge', async ({
    devConsole,
    member,
    owner,
    ownerPhone,
    panel,
  }) => {
    const getEmails = (recipient: string) =>
      devConsole.getEmails(recipient, /^Intrusion/);
    await triggerAlarm(panel);
    await ownerPhone.getNotifications().click();
    await ownerPhone.pressButton('Disarm');
    await expect(ownerPhone.getButton('Done')).toBeVisible();

    await devConsole.advanceTime(30);
    await expect.poll(() => getEmails(member.email)).toHaveLength(1);
    await devConsole.advanceTime(300);

    expect(await getEmails(member.email)).toMatchObject([
      {
        subject: 'Intrusion at Corner shop: Zone 3',
        text: expect.stringMatching(/\d\d:\d\d:\d\d \(Europe\/London\)/),
      },
    ]);
    expect(await getEmails(owner.email)).toEqual([]);
  });

  test('emails an alarm to a connected phone that cannot display it', async ({
    devConsole,
    openPhone,
    owner,
    panel,
  }) => {
    const phone = await openPhone({
      session: owner,
      settings: { permission: 'denied' },
    });
    await openPanelHome(phone, panel);
    await triggerAlarm(panel);
    await expect(phone.getHeading('Intrusion')).toBeVisible();

    await devConsole.advanceTime(30);

    await expect
      .poll(() => devConsole.getEmails(owner.email, /^Intrusion/))
      .toHaveLength(1);
  });
});
