import type { Route } from '@playwright/test';
import type { Scene, SceneContext } from '../../scenes/scene';

/** The rows that lead from Panel home to a screen with its own request. */
const PANEL_SCREENS = ['Numbers', 'Schedules', 'Members'];

/** Walks the screens that load data, with `handleRoute` on their requests. */
async function walkScreens(
  { backend, inspectScreen, openPhone, owner }: SceneContext,
  handleRoute: (route: Route) => unknown,
  placeholderSelector: string
): Promise<void> {
  const panel = await backend.pairPanel(owner);
  const phone = await openPhone({ session: owner });
  const placeholder = phone.page
    .locator(`${placeholderSelector}:not([aria-hidden="true"] *)`)
    .filter({ visible: true })
    .first();
  async function restartWithoutCache(urlPattern: RegExp): Promise<void> {
    await phone.page.unrouteAll();
    await phone.page.route(urlPattern, handleRoute);
    await phone.launchApp();
  }
  await phone.page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith('storage.')) localStorage.removeItem(key);
    }
  });

  await restartWithoutCache(/\/(panels|events|account)\b/);
  await inspectScreen('Panels', placeholder);
  await phone.openTab('History');
  await inspectScreen('History', placeholder);
  await phone.openTab('Account');
  await inspectScreen('Account', placeholder);
  await phone.openRows('Signed-in phones');
  await inspectScreen('Signed-in phones', placeholder);

  await restartWithoutCache(/\/(panels\/.+\/|events\b)/);
  await phone.openRows(panel.name);
  await inspectScreen('Panel home', placeholder);
  for (const title of PANEL_SCREENS) {
    await phone.openRows(title);
    await inspectScreen(title, placeholder);
    await phone.goBack();
  }
}

export const REQUEST_STATE_SCENES: Record<string, Scene> = {
  // A handler that does nothing leaves the request unanswered.
  Loading: context =>
    walkScreens(context, () => undefined, '[aria-label="Loading"]'),

  Error: context =>
    walkScreens(context, route => route.abort(), ':text-is("Retry")'),

  async Offline({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner);
    await panel.device.pressKeypad('arm');
    const phone = await openPhone({ session: owner });
    const notice = phone.getText(/^You’re offline\. Last updated/);
    await phone.openRows(panel.name);
    for (const title of [...PANEL_SCREENS, 'History', 'Settings', 'Firmware']) {
      await phone.openRows(title);
      await phone.page.getByLabel('Loading').waitFor({ state: 'hidden' });
      await phone.setOffline(true);
      await inspectScreen(title, notice);
      await phone.setOffline(false);
      await notice.waitFor({ state: 'hidden' });
      await phone.goBack();
    }
    await phone.setOffline(true);
    await inspectScreen('Panel home', notice);
    await phone.goBack();
    await phone.openTab('Account');
    await inspectScreen('Account', notice);
    await phone.openRows('Alarm check');
    await inspectScreen('Alarm check', phone.getHeading('To fix'));
  },
};
