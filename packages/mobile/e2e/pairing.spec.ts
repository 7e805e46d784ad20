import { readBody } from './support/Backend';
import { expect, test } from './support/fixtures';
import { NO_ANSWER_MESSAGE, submitNewPanel } from './support/flows';
import type { Phone } from './support/Phone';

async function expectFormInput(
  phone: Phone,
  simNumber: string,
  password: string
) {
  await expect(phone.getField('Name')).toHaveValue('Corner shop');
  await expect(phone.page.getByRole('radio', { name: 'Shop' })).toBeChecked();
  await expect(phone.getField('SIM number')).toHaveValue(simNumber);
  await expect(phone.getField('Panel password')).toHaveValue(password);
}

test('names a wrong panel password and keeps the input', async ({
  devConsole,
  openPhone,
  owner,
}) => {
  const device = await devConsole.createPanel();
  const phone = await openPhone({ session: owner });

  await submitNewPanel(phone, device.simNumber, '9999');

  await expect(
    phone.getText('The panel did not accept that password.')
  ).toBeVisible();
  await expectFormInput(phone, device.simNumber, '9999');
});

test('names a refusing relay and keeps the input', async ({
  devConsole,
  openPhone,
  owner,
}) => {
  const device = await devConsole.createPanel();
  await device.setRelayMode('refuse');
  const phone = await openPhone({ session: owner });

  await submitNewPanel(phone, device.simNumber);

  await expect(phone.getText(/^The mobile network refused/)).toBeVisible();
  await expectFormInput(phone, device.simNumber, '0888');
});

test('names a silent panel and keeps the input for a retry', async ({
  devConsole,
  openPhone,
  owner,
}) => {
  const device = await devConsole.createPanel();
  await device.setRelayMode('silent');
  const phone = await openPhone({ session: owner });

  await submitNewPanel(phone, device.simNumber);
  await expect(phone.getText('Text sent')).toBeVisible();
  await devConsole.advanceTime(120);
  await expect(phone.getText(NO_ANSWER_MESSAGE)).toBeVisible();
  await expectFormInput(phone, device.simNumber, '0888');

  await device.setRelayMode('ack');
  await phone.pressButton('Add panel');
  await expect(phone.getHeading('Disarmed')).toBeVisible();
});

test('explains pairing mode for a panel that is already paired', async ({
  backend,
  openPhone,
  panel,
}) => {
  const phone = await openPhone({ session: await backend.createUser('Alex') });

  await submitNewPanel(phone, panel.device.simNumber);

  await expect(phone.getText(/Start pairing mode at its keypad/)).toBeVisible();
});

test('shows the numbers and schedules that a new panel already held', async ({
  devConsole,
  openPhone,
  owner,
}) => {
  const device = await devConsole.createPanel({
    numbers: [{ kind: 'sms', slot: 2, number: '+31612345678', label: '' }],
    schedules: [
      { days: [6, 7], time: '18:45', action: 'disarm', enabled: true },
    ],
  });
  const phone = await openPhone({ session: owner });
  await submitNewPanel(phone, device.simNumber);

  await phone.openRows('Numbers');
  await expect(phone.getRow('+31 6 12345678')).toBeVisible();
  await phone.goBack();
  await phone.openRows('Schedules');
  await expect(phone.getButton('18:45 · Disarm · Sat, Sun')).toBeVisible();
});

test('reconnects a panel after a factory reset, with its members and history', async ({
  member,
  ownerPhone: phone,
  panel,
}) => {
  await panel.device.pressKeypad('arm');
  await panel.device.pressKeypad('disarm');
  await panel.device.resetToFactory();

  await phone.openRows('Settings', 'Reconnect panel');
  await phone.fillForm({ 'Panel password': '0888' });
  await phone.pressButton('Reconnect');
  await expect(phone.getHeading('Panel reconnected')).toBeVisible();
  await phone.pressButton('Done');
  await expect(phone.getHeading('Settings')).toBeVisible();
  await phone.goBack();

  await expect(phone.getRow('Members, 2 people')).toBeVisible();
  await expect(phone.getText('Armed')).toBeVisible();
  expect(await readBody(member.api.GET('/panels'))).toMatchObject([
    { id: panel.id, isPaired: true },
  ]);
});

test('deleting a panel removes it from every phone', async ({
  memberPhone,
  ownerPhone,
}) => {
  await ownerPhone.openRows('Settings', 'Delete panel');
  await ownerPhone.pressSheetButton('Delete panel');

  await expect(ownerPhone.getHeading('No panels yet')).toBeVisible();
  await expect(
    memberPhone.getHeading('Panel no longer available')
  ).toBeVisible();
});
