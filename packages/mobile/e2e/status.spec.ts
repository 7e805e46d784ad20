// Power, supervision and firmware.
import { expect, test } from './support/fixtures';
import { timeOutStatusPoll, triggerAlarm } from './support/flows';
import type { Phone } from './support/Phone';

function getCurrentStep(phone: Phone) {
  return phone.getText('In progress').locator('..');
}

test('shows the power banner while the panel is on backup power', async ({
  ownerPhone: phone,
  panel,
}) => {
  const banner = phone.getText('Power cut. 600 minutes of backup left.');

  await panel.device.setPowerSource('backup');
  await expect(banner).toBeVisible();

  await panel.device.setPowerSource('mains');
  await expect(banner).toBeHidden();
});

test('lists what to check when a silent panel becomes unknown', async ({
  devConsole,
  ownerPhone: phone,
  panel,
}) => {
  await timeOutStatusPoll(devConsole, panel);

  await expect(phone.getHeading('Unknown')).toBeVisible();
  for (const item of ['Power', 'Signal', 'SIM credit']) {
    await expect(phone.getText(item)).toBeVisible();
  }
});

test('shows each step of a firmware upgrade', async ({
  devConsole,
  ownerPhone: phone,
}) => {
  await phone.openRows('Firmware');

  await phone.pressButton('Upgrade');
  await expect(phone.getHeading('Upgrading…')).toBeVisible();
  await devConsole.advanceTime(5);
  await expect(getCurrentStep(phone)).toContainText('Downloading');
  await devConsole.advanceTime(20);
  await expect(getCurrentStep(phone)).toContainText('Installing');
  await devConsole.advanceTime(20);

  await expect(phone.getHeading('Up to date')).toBeVisible();
  await expect(phone.getText('1.5.0')).toBeVisible();
});

test('offers a failed firmware upgrade again', async ({
  devConsole,
  ownerPhone: phone,
  panel,
}) => {
  await panel.device.failUpgrades();
  await phone.openRows('Firmware');

  await phone.pressButton('Upgrade');
  await expect(phone.getHeading('Upgrading…')).toBeVisible();
  await devConsole.advanceTime(45);

  await expect(phone.getHeading('Upgrade failed')).toBeVisible();
  await expect(phone.getButton('Upgrade')).toBeEnabled();
});

test('delivers an alarm after a firmware upgrade', async ({
  devConsole,
  ownerPhone: phone,
  panel,
}) => {
  await phone.openRows('Firmware');
  await phone.pressButton('Upgrade');
  await expect(phone.getHeading('Upgrading…')).toBeVisible();
  await devConsole.advanceTime(45);
  await expect(phone.getHeading('Up to date')).toBeVisible();

  await triggerAlarm(panel);

  await expect(phone.getNotifications()).toHaveText(/Intrusion at Corner shop/);
});
