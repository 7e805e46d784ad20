import { readBody } from './support/Backend';
import { expect, openPanelHome, test } from './support/fixtures';

test('credits an app command to the display name that its user set', async ({
  member,
  openPhone,
  ownerPhone,
  panel,
}) => {
  const phone = await openPhone({ session: member, panels: [panel] });
  await phone.openTab('Account');
  await phone.openRows('Display name');
  await phone.fillForm({ 'Your name': 'Samira' });
  await phone.pressButton('Save');
  await phone.openTab('Panels');
  await openPanelHome(phone, panel);

  await phone.pressButton('Arm');

  await ownerPhone.openRows('History');
  await expect(ownerPhone.getRow('Armed by Samira, App')).toBeVisible();
});

test.describe('with a stored number', () => {
  const number = '+31612345678';
  test.use({
    panelOptions: {
      numbers: [{ kind: 'alarmCall', slot: 1, number, label: '' }],
    },
  });

  test('credits a call to the label of its number', async ({
    ownerPhone: phone,
    panel,
  }) => {
    await phone.openRows('Numbers', '+31 6 12345678');
    await phone.fillForm({ Label: 'Keyholder' });
    await phone.pressButton('Done');
    await phone.pressButton('Save');
    await expect(phone.getText('Saved on the panel.')).toBeVisible();
    await phone.goBack();

    await panel.device.receiveCall(number, 'arm');

    await expect(phone.getText('Armed by Keyholder')).toBeVisible();
  });
});

test('credits a keypad disarm to nobody', async ({
  ownerPhone: phone,
  panel,
}) => {
  await phone.pressButton('Arm');
  await expect(phone.getText('Armed by Olivia')).toBeVisible();

  await panel.device.pressKeypad('disarm');

  await phone.openRows('History');
  await expect(phone.getRow('Disarmed, Keypad')).toBeVisible();
});

test('removes the name of a deleted account from an open History', async ({
  member,
  ownerPhone: phone,
  panel,
}) => {
  await phone.openRows('History');
  await readBody(
    member.api.POST('/panels/{id}/commands', {
      params: { path: { id: panel.id } },
      body: { type: 'arm', commandText: '0888 ARM' },
    })
  );
  await expect(phone.getRow('Armed by Sam')).toBeVisible();

  await readBody(member.api.DELETE('/account'));

  await expect(phone.getRow('Armed, App')).toBeVisible();
});

test('filters by panel and by type', async ({
  backend,
  openPhone,
  owner,
  panel,
}) => {
  const cabin = await backend.pairPanel(owner, { name: 'Cabin' });
  for (const { device } of [panel, cabin]) {
    await device.pressKeypad('arm');
    await device.pressKeypad('disarm');
  }
  const phone = await openPhone({ session: owner });
  const rows = phone.getButton(/Keypad/);
  await phone.openTab('History');
  await expect(rows).toHaveCount(4);

  await phone.pressButton('All panels');
  await phone.chooseOption('Cabin');
  await expect(rows).toHaveText([/^DisarmedCabin/, /^ArmedCabin/]);

  await phone.pressButton('All types');
  await phone.chooseOption('Armed');
  await expect(rows).toHaveText([/^ArmedCabin/]);
});

test('loads earlier events at the end of the list', async ({
  openPhone,
  owner,
  panel,
}) => {
  await panel.device.setPowerSource('backup');
  for (let cycleIndex = 0; cycleIndex < 55; cycleIndex++) {
    await panel.device.pressKeypad('arm');
    await panel.device.pressKeypad('disarm');
  }
  const phone = await openPhone({ session: owner });
  await phone.getNotifications().click();
  await phone.openRows('History');
  await phone.getRow('Armed').first().hover();

  await expect
    .poll(
      async () => {
        await phone.page.mouse.wheel(0, 10_000);
        return phone.getRow('Power lost').count();
      },
      { intervals: [100] }
    )
    .toBe(1);
});
