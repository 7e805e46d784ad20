// Sign-in, sign-out, deletion, signed-in phones and Alarm check.
import { readBody } from './support/Backend';
import { expect, openPanelHome, test } from './support/fixtures';
import {
  deleteAccount,
  requestSignInCode,
  signIn,
  signOut,
  waitUntilStored,
} from './support/flows';
import type { Phone } from './support/Phone';

test('names a wrong sign-in code and keeps the input', async ({
  backend,
  devConsole,
  openPhone,
}) => {
  const email = backend.createEmail('new');
  const phone = await openPhone();
  await requestSignInCode(phone, email);
  const code = await devConsole.getSignInCode(email);
  const wrongCode = code === '111111' ? '222222' : '111111';

  await phone.fillForm({ Code: wrongCode });
  await phone.pressButton('Sign in');

  await expect(phone.getText('Sign-in failed, try again.')).toBeVisible();
  await expect(phone.getText(/^That code is wrong/)).toBeVisible();
  await expect(phone.getField('Code')).toHaveValue(wrongCode);
});

test('keeps no session, password or cache after account deletion', async ({
  owner,
  ownerPhone: phone,
  panel,
}) => {
  await waitUntilStored(phone, panel.name);
  await phone.goBack();

  await deleteAccount(phone);

  await expect
    .poll(async () => Object.keys(JSON.parse(await phone.readStorage())))
    .toEqual(['preview.settings']);
  expect((await owner.api.GET('/account')).response.status).toBe(401);
});

test('shows a second account on the same phone nothing of the first', async ({
  backend,
  devConsole,
  owner,
  ownerPhone: phone,
  panel,
}) => {
  const secondEmail = backend.createEmail('second');
  await panel.device.pressKeypad('arm');
  await waitUntilStored(phone, 'keypad');
  await phone.goBack();

  await signOut(phone);
  await signIn(phone, devConsole, secondEmail);

  await expect(phone.getHeading('No panels yet')).toBeVisible();
  await phone.openTab('History');
  await expect(phone.getHeading('No events yet')).toBeVisible();
  await waitUntilStored(phone, secondEmail);
  const storage = await phone.readStorage();
  for (const value of [owner.email, owner.token, panel.id, panel.name]) {
    expect(storage).not.toContain(value);
  }
});

test('signs out a lost phone at once from Signed-in phones', async ({
  backend,
  openPhone,
  owner,
  panel,
}) => {
  const lostSession = await backend.createSession(owner.email, 'Old phone');
  const lostPhone = await openPhone({ session: lostSession, panels: [panel] });
  await openPanelHome(lostPhone, panel);
  const phone = await openPhone({ session: owner });
  await phone.openTab('Account');
  await phone.openRows('Signed-in phones');
  await expect(phone.getRow('Sign out Old phone')).toContainText('Last used');

  await phone.openRows('Sign out Old phone');
  await phone.pressSheetButton('Sign out phone');

  await expect(
    lostPhone.getText('You were signed out on this phone.')
  ).toBeVisible();
  await expect(phone.getText('No other phones')).toBeVisible();
});

test.describe('Alarm check', () => {
  async function sendTestAlarm(phone: Phone) {
    await phone.openTab('Account');
    await phone.openRows('Alarm check, Ready');
    await phone.pressButton('Send a test alarm');
  }

  test('delivers a test alarm and shows its duration', async ({
    openPhone,
    owner,
    panel,
  }) => {
    const phone = await openPhone({ session: owner, panels: [panel] });

    await sendTestAlarm(phone);
    await expect(phone.getNotifications()).toContainText('Test alarm');
    await expect(phone.getText('This is only a test')).toBeVisible();
    await phone.pressButton('Done');

    await expect(
      phone.getText(/^Test alarm arrived in [\d.]+ s$/)
    ).toBeVisible();
  });

  test('adds no event for a test alarm', async ({
    openPhone,
    owner,
    panel,
  }) => {
    const phone = await openPhone({ session: owner, panels: [panel] });

    await sendTestAlarm(phone);
    await expect(phone.getText('This is only a test')).toBeVisible();
    await phone.pressButton('Done');

    expect(await readBody(owner.api.GET('/events'))).toMatchObject({
      items: [],
    });
  });

  test('leads from a failed check to its fix', async ({ openPhone, owner }) => {
    const phone = await openPhone({
      session: owner,
      settings: { canBypassDoNotDisturb: false },
    });
    await phone.openTab('Account');
    await phone.openRows('Alarm check');
    await expect(phone.getHeading('This phone may not wake you')).toBeVisible();

    await phone.pressButton('Let alarms through');
    await phone.page
      .getByRole('checkbox', { name: 'Override Do Not Disturb' })
      .check();
    await phone.pressButton('Back to Wardline');

    await expect(phone.getHeading('Ready to wake you')).toBeVisible();
  });
});
