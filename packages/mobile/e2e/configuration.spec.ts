// Settings, numbers, schedules and zone names.
import { readBody } from './support/Backend';
import { expect, test } from './support/fixtures';
import {
  enterAlarmCallNumber,
  NO_ANSWER_MESSAGE,
  SAVED_MESSAGE,
  triggerAlarm,
  waitForCommand,
} from './support/flows';

test.describe('settings', () => {
  test('stores the delays and the siren switch on the panel', async ({
    ownerPhone: phone,
    panel,
  }) => {
    await phone.openRows('Settings');

    await phone.fillForm({
      'Exit delay (seconds)': '255',
      'Entry delay (seconds)': '20',
    });
    await phone.page.getByRole('switch', { name: 'Siren' }).click();
    await phone.pressButton('Save');

    await expect(phone.getText(SAVED_MESSAGE)).toBeVisible();
    expect(await panel.device.getStatus()).toMatchObject({
      settings: { exitDelaySec: 255, entryDelaySec: 20, sirenOn: false },
    });
  });

  test('warns about an entry delay over 45 s', async ({
    ownerPhone: phone,
  }) => {
    const hint = phone.getText(/^This gives an intruder/);
    await phone.openRows('Settings');

    await phone.fillForm({ 'Entry delay (seconds)': '46' });
    await expect(hint).toContainText('46 seconds');

    await phone.fillForm({ 'Entry delay (seconds)': '45' });
    await expect(hint).toBeHidden();
  });

  test('keeps an unacknowledged edit, and does not show it as saved', async ({
    devConsole,
    owner,
    ownerPhone: phone,
    panel,
  }) => {
    await panel.device.setRelayMode('silent');
    await phone.openRows('Settings');

    await phone.fillForm({ 'Exit delay (seconds)': '90' });
    await waitForCommand(phone, () => phone.pressButton('Save'));
    await devConsole.advanceTime(60);

    await expect(phone.getText('Not saved')).toBeVisible();
    await expect(phone.getText(NO_ANSWER_MESSAGE)).toBeVisible();
    await expect(phone.getField('Exit delay (seconds)')).toHaveValue('90');
    expect(await readBody(owner.api.GET('/panels'))).toMatchObject([
      { exitDelaySec: 0 },
    ]);
  });
});

test.describe('numbers', () => {
  test('links a panel without an alarm call number to Numbers, until one is stored', async ({
    ownerPhone: phone,
  }) => {
    const guidance = phone.getText('No alarm call number');
    await expect(guidance).toBeVisible();

    await phone.pressButton('Add a number');
    await enterAlarmCallNumber(phone, '+31612345678');
    await phone.pressButton('Save');
    await expect(phone.getText(SAVED_MESSAGE)).toBeVisible();
    await phone.goBack();

    await expect(phone.getRow('Numbers, 1 stored')).toBeVisible();
    await expect(guidance).toBeHidden();
  });

  test('saves the label "Café ☕" whole', async ({
    owner,
    ownerPhone: phone,
    panel,
  }) => {
    await phone.openRows('Numbers');

    await enterAlarmCallNumber(phone, '+31 6 1234 5678', 'Café ☕');
    await phone.pressButton('Save');

    await expect(phone.getText(SAVED_MESSAGE)).toBeVisible();
    await expect(phone.getRow('Café ☕')).toBeVisible();
    expect(
      await readBody(
        owner.api.GET('/panels/{id}/numbers', {
          params: { path: { id: panel.id } },
        })
      )
    ).toMatchObject({
      numbers: [{ number: '+31612345678', label: 'Café ☕' }],
    });
  });

  test('stores an edit that the panel acknowledges after the timeout', async ({
    devConsole,
    ownerPhone: phone,
    panel,
  }) => {
    await panel.device.setReportDelay(true);
    await phone.openRows('Numbers');
    await enterAlarmCallNumber(phone, '+31612345678', 'Keyholder');
    await waitForCommand(phone, () => phone.pressButton('Save'));
    await devConsole.advanceTime(60);
    await expect(phone.getText('Not saved')).toBeVisible();
    await expect(phone.getRow('Keyholder')).toContainText('Unsaved');

    await panel.device.setReportDelay(false);

    await expect(phone.getText(SAVED_MESSAGE)).toBeVisible();
    await expect(phone.getRow('Keyholder')).not.toContainText('Unsaved');
  });

  test.describe('with +31612345678 stored', () => {
    test.use({
      panelOptions: {
        numbers: [
          { kind: 'alarmCall', slot: 1, number: '+31612345678', label: '' },
        ],
      },
    });

    for (const spelling of ['+31 6 1234 5678', '0031612345678']) {
      test(`refuses ${spelling} as a duplicate`, async ({
        ownerPhone: phone,
      }) => {
        await phone.openRows('Numbers');

        await enterAlarmCallNumber(phone, spelling);

        await expect(phone.getText('Number already stored.')).toBeVisible();
      });
    }
  });
});

test('stores a schedule entry on the panel', async ({
  ownerPhone: phone,
  panel,
}) => {
  await phone.openRows('Schedules');
  await phone.pressButton('Add entry');

  await phone.chooseOption('Disarm');
  await phone.page.getByLabel('Time', { exact: true }).fill('07:30');
  await phone.page.getByRole('checkbox', { name: 'Monday' }).click();
  await phone.page.getByRole('checkbox', { name: 'Sunday' }).click();
  await phone.pressSheetButton('Save');

  await expect(phone.getText(SAVED_MESSAGE)).toBeVisible();
  expect(await panel.device.getStatus()).toMatchObject({
    schedules: [
      { days: [1, 7], time: '07:30', action: 'disarm', enabled: true },
    ],
  });
});

test('shows a zone name in the notification, Alarm alert, History and the email', async ({
  devConsole,
  member,
  ownerPhone: phone,
  panel,
}) => {
  const zoneText = 'Zone 3 · Kitchen window';
  await phone.openRows('Settings', 'Zone names');
  await phone.pressButton('Add zone');
  await phone.fillForm({ Zone: '3', Name: 'Kitchen window' });
  await phone.pressButton('Save');
  await expect(phone.getRow('Zone names, 1 zone')).toBeVisible();
  await phone.goBack();
  await phone.openRows('History');

  await triggerAlarm(panel);

  await expect(phone.getNotifications()).toContainText(zoneText);
  await phone.getNotifications().click();
  await expect(phone.getText(zoneText)).toBeVisible();
  await phone.pressButton('Close');
  await expect(phone.getRow('Intrusion')).toContainText(zoneText);
  await devConsole.advanceTime(30);
  await expect
    .poll(() => devConsole.getEmails(member.email, /^Intrusion/))
    .toMatchObject([{ text: expect.stringContaining(zoneText) }]);
});
