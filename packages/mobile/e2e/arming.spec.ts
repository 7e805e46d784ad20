import { expect, test } from './support/fixtures';
import {
  NO_ANSWER_MESSAGE,
  TEXT_FALLBACK_LABEL,
  waitForCommand,
} from './support/flows';

test('asks for the password on a phone that has none', async ({
  member,
  openPhone,
  panel,
}) => {
  const phone = await openPhone({ session: member });
  await phone.openRows(panel.name);

  await phone.pressButton('Arm');
  await phone.enterPassword('0888');
  await phone.pressSheetButton('Continue');

  await expect(phone.getHeading('Armed')).toBeVisible();
});

test('asks again when the panel rejects the stored password', async ({
  ownerPhone: phone,
  panel,
}) => {
  await panel.device.changePassword('004321');

  await phone.pressButton('Arm');
  await expect(
    phone.getText('The panel rejected that password.')
  ).toBeVisible();
  await phone.enterPassword('004321');
  await phone.pressSheetButton('Continue');

  await expect(phone.getHeading('Armed')).toBeVisible();
});

test('offers the text fallback when the relay refuses', async ({
  ownerPhone: phone,
  panel,
}) => {
  await panel.device.setRelayMode('refuse');

  await phone.pressButton('Arm');

  await expect(phone.getSheet('Couldn’t arm the panel')).toContainText(
    'The mobile network refused the text'
  );
  await expect(phone.getButton(TEXT_FALLBACK_LABEL)).toBeVisible();
});

test('keeps the reported state when the panel does not answer', async ({
  devConsole,
  ownerPhone: phone,
  panel,
}) => {
  await panel.device.setRelayMode('silent');

  await waitForCommand(phone, () => phone.pressButton('Arm'));
  await expect(phone.getButton('Arm')).toBeDisabled();
  await devConsole.advanceTime(60);

  await expect(phone.getText(NO_ANSWER_MESSAGE)).toBeVisible();
  await expect(phone.getHeading('Disarmed')).toBeVisible();
  await expect(phone.getButton('Arm')).toBeEnabled();
});

test('names the user whose command is in flight', async ({
  memberPhone,
  ownerPhone,
  panel,
}) => {
  await panel.device.setRelayMode('silent');

  await memberPhone.pressButton('Arm');

  await expect(ownerPhone.getText('Sam is arming this panel…')).toBeVisible();
  await expect(ownerPhone.getButton('Arm')).toBeDisabled();
});
