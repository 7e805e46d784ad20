// The product's acceptance checks, and its main job from start to end.
import { readBody } from './support/Backend';
import { expect, openPanelHome, test } from './support/fixtures';
import {
  deleteAccount,
  NO_ANSWER_MESSAGE,
  signIn,
  submitNewPanel,
  TEXT_FALLBACK_LABEL,
} from './support/flows';

// The other files run without animations.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a new user signs in, adds a panel, arms it, gets its alarm and disarms', async ({
  backend,
  devConsole,
  openPhone,
}) => {
  const device = await devConsole.createPanel({
    settings: { exitDelaySec: 30, entryDelaySec: 15 },
  });
  const phone = await openPhone();

  await signIn(phone, devConsole, backend.createEmail('new'));
  await submitNewPanel(phone, device.simNumber);
  await expect(phone.getHeading('Disarmed')).toBeVisible();

  await phone.pressButton('Arm');
  await expect(phone.page.getByRole('timer')).toBeVisible();
  await devConsole.advanceTime(30);
  await expect(phone.getHeading('Armed')).toBeVisible();

  await device.tripSensor(3);
  await expect(phone.getHeading('Entry delay')).toBeVisible();
  await devConsole.advanceTime(15);
  await phone.getNotifications().click();
  await expect(phone.getHeading('Intrusion')).toBeVisible();
  await expect(phone.getText('Zone 3')).toBeVisible();

  await phone.pressButton('Disarm');
  await phone.pressButton('Done');
  await expect(phone.getHeading('Disarmed')).toBeVisible();
  expect(await device.getStatus()).toMatchObject({ state: 'disarmed' });
});

test('1. Empty start: a new user sees "No panels yet" and Add panel', async ({
  backend,
  devConsole,
  openPhone,
}) => {
  const phone = await openPhone();

  await signIn(phone, devConsole, backend.createEmail('new'));

  await expect(phone.getHeading('No panels yet')).toBeVisible();
  await expect(phone.getButton('Add panel')).toBeEnabled();
});

test('2. Pairing success: the panel is listed with the user as owner', async ({
  devConsole,
  openPhone,
  owner,
}) => {
  const device = await devConsole.createPanel();
  const phone = await openPhone({ session: owner });

  await submitNewPanel(phone, device.simNumber);
  await expect(phone.getHeading('Disarmed')).toBeVisible();
  await phone.goBack();

  await expect(phone.getRow('Corner shop, Disarmed, Shop')).toBeVisible();
  expect(await readBody(owner.api.GET('/panels'))).toMatchObject([
    { simNumber: device.simNumber, role: 'owner' },
  ]);
});

test('3. Pairing timeout: after 120 s without a reply no panel is saved', async ({
  devConsole,
  openPhone,
  owner,
}) => {
  const device = await devConsole.createPanel();
  await device.setRelayMode('silent');
  const phone = await openPhone({ session: owner });

  await submitNewPanel(phone, device.simNumber);
  await expect(phone.getText('Text sent')).toBeVisible();
  await devConsole.advanceTime(90);
  await expect(phone.getHeading('Waiting for panel…')).toBeVisible();
  await devConsole.advanceTime(30);

  await expect(phone.getText(NO_ANSWER_MESSAGE)).toBeVisible();
  expect(await readBody(owner.api.GET('/panels'))).toEqual([]);
});

test('4. Arming with exit delay: a countdown from 30 turns to Armed', async ({
  backend,
  devConsole,
  openPhone,
  owner,
}) => {
  const panel = await backend.pairPanel(owner, {
    settings: { exitDelaySec: 30 },
  });
  const phone = await openPhone({ session: owner, panels: [panel] });
  await openPanelHome(phone, panel);

  await phone.pressButton('Arm');
  await expect(phone.getHeading('Exit delay')).toBeVisible();
  await expect(phone.page.getByRole('timer')).toHaveAccessibleName(
    /^(2\d|30) seconds left$/
  );
  await devConsole.advanceTime(30);

  await expect(phone.getHeading('Armed')).toBeVisible();
});

test('5. Alarm push: the member opens the push and sees zone 3', async ({
  memberPhone: phone,
  panel,
}) => {
  await panel.device.pressKeypad('arm');

  await panel.device.tripSensor(3);
  await expect(phone.getNotifications()).toHaveText(
    /Intrusion at Corner shop Zone 3/
  );
  await phone.getNotifications().click();

  await expect(phone.getHeading('Intrusion')).toBeVisible();
  await expect(phone.getText('Zone 3')).toBeVisible();
});

test('6. Stored number limit: a full list disables Add, and a duplicate is refused', async ({
  backend,
  openPhone,
  owner,
}) => {
  const panel = await backend.pairPanel(owner, {
    numbers: [
      ...[1, 2, 3, 4, 5].map(slot => ({
        kind: 'alarmCall' as const,
        slot,
        number: `+3161234000${slot}`,
        label: '',
      })),
      { kind: 'sms', slot: 1, number: '+31612345678', label: '' },
    ],
  });
  const phone = await openPhone({ session: owner });

  await phone.openRows(panel.name, 'Numbers');
  await expect(phone.getButton('Add alarm call number')).toBeDisabled();
  await phone.pressButton('Add text message number');
  await phone.fillForm({ 'Phone number': '+31612345678' });
  await phone.pressButton('Done');

  await expect(phone.getText('Number already stored.')).toBeVisible();
});

test('7. Member restrictions: owner screens are hidden, and a settings request gets 403', async ({
  member,
  memberPhone: phone,
  panel,
}) => {
  await expect(phone.getRow('History')).toBeVisible();
  for (const title of ['Settings', 'Numbers', 'Schedules', 'Firmware']) {
    await expect(phone.getRow(title)).toBeHidden();
  }

  const { response } = await member.api.POST('/panels/{id}/commands', {
    params: { path: { id: panel.id } },
    body: {
      type: 'settings',
      commandText: '0888 SETTINGS',
      payload: { sirenOn: false },
    },
  });

  expect(response.status).toBe(403);
});

test('8. Firmware guard: an armed panel refuses an upgrade', async ({
  ownerPhone: phone,
  panel,
}) => {
  await panel.device.pressKeypad('arm');
  await expect(phone.getHeading('Armed')).toBeVisible();

  await phone.openRows('Firmware');
  await phone.pressButton('Upgrade');

  await expect(
    phone.getText('Disarm the panel before upgrading.')
  ).toBeVisible();
});

test('9. Offline fallback: Disarm offers a text beside the cached status', async ({
  ownerPhone: phone,
  panel,
}) => {
  await panel.device.pressKeypad('arm');
  await expect(phone.getHeading('Armed')).toBeVisible();

  await phone.setOffline(true);
  await expect(phone.getText(/Last updated \d\d:\d\d/)).toBeVisible();
  await expect(phone.getHeading('Armed')).toBeVisible();
  await phone.pressButton('Disarm');

  await expect(phone.getButton(TEXT_FALLBACK_LABEL)).toBeVisible();
});

test('10. Schedule validation: an entry without days is not saved', async ({
  ownerPhone: phone,
  panel,
}) => {
  await phone.openRows('Schedules');
  await phone.pressButton('Add entry');

  await phone.pressSheetButton('Save');

  await expect(phone.getText('Pick at least one day.')).toBeVisible();
  expect(await panel.device.getStatus()).toMatchObject({ schedules: [] });
});

test('11. Account deletion: signing in again shows no panels', async ({
  devConsole,
  owner,
  ownerPhone: phone,
}) => {
  await phone.goBack();

  await deleteAccount(phone);
  await signIn(phone, devConsole, owner.email);

  await expect(phone.getHeading('No panels yet')).toBeVisible();
});
