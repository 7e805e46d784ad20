// The cache, the text fallback, and the requests of an idle app.
import { expect, openPanelHome, test } from './support/fixtures';
import {
  TEXT_FALLBACK_LABEL,
  triggerAlarm,
  waitUntilStored,
} from './support/flows';
import { interceptHeartbeat } from './support/heartbeat';

test('shows cached panels and history on a cold start without network', async ({
  ownerPhone: phone,
  panel,
}) => {
  await panel.device.pressKeypad('arm');
  await waitUntilStored(phone, 'keypad');

  await phone.setOffline(true);
  await phone.launchAppOffline();

  await expect(phone.getRow('Corner shop, Armed')).toBeVisible();
  await expect(phone.getText(/Last updated \d\d:\d\d/)).toBeVisible();
  await phone.openTab('History');
  await expect(phone.getRow('Armed')).toBeVisible();
  await expect(phone.getText(/Last updated \d\d:\d\d/)).toBeVisible();
});

test('shows cached panels on a cold start before any response arrives', async ({
  environment,
  ownerPhone: phone,
  panel,
}) => {
  await waitUntilStored(phone, panel.name);
  // Handlers that do nothing leave each request and socket unanswered.
  await phone.page.route(`${environment.apiUrl}/**`, () => undefined);
  await phone.page.routeWebSocket(/socket\.io/, () => undefined);

  await phone.launchApp();

  await expect(phone.getRow('Corner shop, Disarmed')).toBeVisible();
  // This notice would mean that the app first waited for its request timeout.
  await expect(phone.getText(/^Can’t reach Wardline/)).toBeHidden();
});

for (const [operatingSystem, separator] of [
  ['android', '?'],
  ['ios', '&'],
] as const) {
  test(`opens the sms: link in the format of ${operatingSystem}`, async ({
    openPhone,
    owner,
    panel,
  }) => {
    const phone = await openPhone({
      session: owner,
      panels: [panel],
      settings: { operatingSystem },
    });
    await openPanelHome(phone, panel);
    await phone.setOffline(true);

    await phone.pressButton('Arm');
    await expect(phone.getSheet('No connection')).toContainText(
      'must be stored on the panel'
    );
    await phone.pressSheetButton(TEXT_FALLBACK_LABEL);

    await expect(phone.getOpenedLink()).toHaveText(
      `sms:${panel.device.simNumber}${separator}body=0888%20ARM`
    );
  });
}

test.describe('with a stored number', () => {
  const number = '+31612345678';
  test.use({
    panelOptions: { numbers: [{ kind: 'sms', slot: 1, number, label: '' }] },
  });

  test('disarms the panel with the text that Alarm alert offers offline', async ({
    memberPhone: phone,
    panel,
  }) => {
    await triggerAlarm(panel);
    await phone.getNotifications().click();
    await phone.setOffline(true);

    await phone.pressButton('Disarm');
    await phone.pressSheetButton(TEXT_FALLBACK_LABEL);
    const link = new URL(await phone.getOpenedLink().innerText());
    await panel.device.receiveText(number, link.searchParams.get('body') ?? '');

    expect(await panel.device.getStatus()).toMatchObject({ state: 'disarmed' });
  });
});

test('does not send an offline command when the network returns', async ({
  devConsole,
  ownerPhone: phone,
  panel,
}) => {
  await phone.setOffline(true);
  await phone.pressButton('Arm');
  await phone.pressSheetButton('Cancel');

  await phone.setOffline(false);
  await expect(phone.getButton('Disarm')).toBeDisabled();
  await expect(phone.getButton('Arm')).toBeEnabled();
  await devConsole.waitUntilIdle();

  expect(await panel.device.getStatus()).toMatchObject({ state: 'disarmed' });
});

test('sends no request during ten idle minutes with the socket up', async ({
  createPhone,
  owner,
  panel,
}) => {
  const phone = await createPhone({ session: owner });
  await phone.page.clock.install();
  const sendHeartbeat = await interceptHeartbeat(phone.page);
  await phone.launchApp();
  // A visited tab stays mounted, and so do its queries.
  await phone.openTab('History');
  await phone.openTab('Account');
  await phone.openTab('Panels');
  await openPanelHome(phone, panel);
  await expect(phone.getText('No events yet')).toBeVisible();
  const requestedUrls: string[] = [];
  phone.page.on('request', request => requestedUrls.push(request.url()));

  for (let elapsedSec = 0; elapsedSec < 600; elapsedSec += 20) {
    await phone.page.clock.fastForward(20_000);
    await sendHeartbeat();
  }

  expect(requestedUrls).toEqual([]);
});
