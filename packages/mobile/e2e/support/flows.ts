// Steps through the app that several tests share.
import type { PairedPanel } from './Backend';
import { PANEL_PASSWORD, type DevConsole } from './DevConsole';
import { expect } from './fixtures';
import type { Phone } from './Phone';

export const NO_ANSWER_MESSAGE =
  'Panel did not answer. Check that it is powered and has signal.';
export const SAVED_MESSAGE = 'Saved on the panel.';
export const TEXT_FALLBACK_LABEL = 'Send by text from this phone instead';

export async function requestSignInCode(
  phone: Phone,
  email: string
): Promise<void> {
  await phone.fillForm({ Email: email });
  await phone.pressButton('Email me a code');
  await expect(phone.getHeading('Check your email')).toBeVisible();
}

export async function signIn(
  phone: Phone,
  devConsole: DevConsole,
  email: string
): Promise<void> {
  await requestSignInCode(phone, email);
  await phone.fillForm({ Code: await devConsole.getSignInCode(email) });
  await phone.pressButton('Sign in');
}

/** Starts on an empty Panels list, and submits a panel named "Corner shop". */
export async function submitNewPanel(
  phone: Phone,
  simNumber: string,
  password = PANEL_PASSWORD
): Promise<void> {
  await phone.pressButton('Add panel');
  await phone.fillForm({
    Name: 'Corner shop',
    'SIM number': simNumber,
    'Panel password': password,
  });
  await phone.chooseOption('Shop');
  await phone.pressButton('Add panel');
}

/** Runs `action`, and resolves when the server has accepted its command. */
export async function waitForCommand(
  phone: Phone,
  action: () => Promise<void>
): Promise<void> {
  await Promise.all([
    phone.page.waitForResponse(response => response.status() === 202),
    action(),
  ]);
}

/** Starts on a tab. */
export async function deleteAccount(phone: Phone): Promise<void> {
  await phone.openTab('Account');
  await phone.openRows('Delete account');
  await phone.pressSheetButton('Delete account');
  await expect(phone.getField('Email')).toBeVisible();
}

/** The app writes its cache at most once a second. */
export async function waitUntilStored(
  phone: Phone,
  text: string
): Promise<void> {
  await expect.poll(() => phone.readStorage()).toContain(text);
}

/** Starts on Numbers. */
export async function enterAlarmCallNumber(
  phone: Phone,
  number: string,
  label = ''
): Promise<void> {
  await phone.pressButton('Add alarm call number');
  await phone.fillForm({ 'Phone number': number, Label: label });
  await phone.pressButton('Done');
}

/** Starts on an empty Panels list. */
export async function submitInviteCode(
  phone: Phone,
  code: string
): Promise<void> {
  await phone.pressButton('Join panel');
  await phone.fillForm({ 'Invite code': code });
  await phone.pressButton('Join panel');
}

/** Arms `panel` at its keypad and trips zone 3. */
export async function triggerAlarm({ device }: PairedPanel): Promise<void> {
  await device.pressKeypad('arm');
  await device.tripSensor(3);
}

/** Advances past a status poll (60 minutes) and its timeout (10 minutes). */
export async function timeOutStatusPoll(
  devConsole: DevConsole,
  { device }: PairedPanel
): Promise<void> {
  await device.setRelayMode('silent');
  await devConsole.advanceTime(72 * 60);
}

/** Starts on a tab. */
export async function signOut(phone: Phone): Promise<void> {
  await phone.openTab('Account');
  await phone.openRows('Sign out');
  await phone.pressSheetButton('Sign out');
}
