// A test names the fixtures that it needs, and only those are created.
import { test as base, expect, type Page } from '@playwright/test';
import {
  Backend,
  type PairedPanel,
  type PanelOptions,
  type Session,
} from './Backend';
import { DevConsole } from './DevConsole';
import { startEnvironment, type Environment } from './environment';
import { Phone, seedStorage, type PhoneOptions } from './Phone';

/** Chromium logs these for each refused request and each request while offline. */
const NETWORK_ERROR_PATTERN =
  /^(Failed to load resource|WebSocket connection to .* failed)/;

export interface WorkerFixtures {
  environment: Environment;
  devConsole: DevConsole;
  backend: Backend;
}

export interface TestFixtures {
  /** Creates a phone without starting the app. */
  createPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Creates a phone and starts the app. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** The account "Olivia". */
  owner: Session;
  /** Set it with `test.use` to configure `panel`. */
  panelOptions: PanelOptions;
  /** "Corner shop": owned by `owner`, disarmed, without delays. */
  panel: PairedPanel;
  /** The account "Sam", a member of `panel`. */
  member: Session;
  /** Shows Panel home of `panel`, and has its password. */
  ownerPhone: Phone;
  /** Shows Panel home of `panel`, and has its password. */
  memberPhone: Phone;
}

function collectErrors(page: Page, errors: string[]): void {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(text)) {
      errors.push(text);
    }
  });
}

/** Resolves when the socket is up: only then is one of the buttons disabled. */
export async function openPanelHome(
  phone: Phone,
  panel: PairedPanel
): Promise<Phone> {
  await phone.openRows(panel.name);
  await expect(
    phone.page.getByRole('button', { name: /^(Arm|Disarm)$/, disabled: true })
  ).toBeVisible();
  return phone;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  environment: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, use) => {
      const environment = await startEnvironment();
      await use(environment);
      await environment.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  devConsole: [
    ({ environment }, use) => use(new DevConsole(environment.consoleUrl)),
    { scope: 'worker' },
  ],
  backend: [
    ({ environment, devConsole }, use) =>
      use(new Backend(environment.apiUrl, devConsole)),
    { scope: 'worker' },
  ],

  createPhone: async ({ browser, environment }, use, testInfo) => {
    const { previewUrl } = environment;
    const logOffset = environment.getServerOutput().length;
    const pageErrors: string[] = [];
    await use(async (options = {}) => {
      const page = await browser.newPage();
      await seedStorage(page, options);
      collectErrors(page, pageErrors);
      return new Phone(page, previewUrl);
    });
    await Promise.all(browser.contexts().map(context => context.close()));
    const serverLog = environment.getServerOutput().slice(logOffset);
    if (serverLog) await testInfo.attach('server.log', { body: serverLog });
    expect(pageErrors, 'uncaught errors and console errors').toEqual([]);
  },
  openPhone: ({ createPhone }, use) =>
    use(async options => {
      const phone = await createPhone(options);
      await phone.launchApp();
      return phone;
    }),

  owner: async ({ backend }, use) => use(await backend.createUser('Olivia')),
  panelOptions: [{}, { option: true }],
  panel: async ({ backend, owner, panelOptions }, use) =>
    use(await backend.pairPanel(owner, panelOptions)),
  member: async ({ backend, owner, panel }, use) => {
    const member = await backend.createUser('Sam');
    await backend.addMember(owner, panel, member);
    await use(member);
  },
  ownerPhone: async ({ openPhone, owner, panel }, use) => {
    const phone = await openPhone({ session: owner, panels: [panel] });
    await use(await openPanelHome(phone, panel));
  },
  memberPhone: async ({ openPhone, member, panel }, use) => {
    const phone = await openPhone({ session: member, panels: [panel] });
    await use(await openPanelHome(phone, panel));
  },
});

export { expect };
