// One phone: a browser context that runs the preview, driven by role and label.
import type { Locator, Page } from '@playwright/test';
import type { PreviewSettings } from '../../dev/platform/previewSettings';
import type { Session } from './Backend';
import { PANEL_PASSWORD } from './DevConsole';

type Name = string | RegExp;

export interface PhoneOptions {
  /** Starts signed in with this session. */
  session?: Session;
  /** The panels whose password the phone has stored. */
  panels?: { id: string }[];
  settings?: Partial<PreviewSettings>;
}

/** Writes the entries that the preview's stand-ins read, at the first launch only. */
export async function seedStorage(
  page: Page,
  { session, panels = [], settings = {} }: PhoneOptions
): Promise<void> {
  const valuesByKey = {
    'preview.settings': settings,
    ...(session && {
      'secureStore.session': { token: session.token, userId: session.userId },
      'secureStore.panelPasswords': Object.fromEntries(
        panels.map(({ id }) => [id, PANEL_PASSWORD])
      ),
    }),
  };
  await page.addInitScript(entries => {
    if (location.protocol !== 'http:' || localStorage.length > 0) return;
    for (const [key, value] of entries) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, Object.entries(valuesByKey));
}

export class Phone {
  constructor(
    readonly page: Page,
    private readonly previewUrl: string
  ) {}

  /** Starts the app from cold, with what the phone has stored. */
  async launchApp(): Promise<void> {
    await this.page.goto(this.previewUrl);
  }

  /** Like `launchApp`, for an offline phone: an installed app needs no download. */
  async launchAppOffline(): Promise<void> {
    await this.page.route(`${this.previewUrl}/**`, async route =>
      route.fulfill({ response: await route.fetch() })
    );
    await this.launchApp();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Returns everything that the app has stored, secure or not, as JSON. */
  readStorage(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  /** Ignores the screens that the current one covers. */
  getText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *, [inert] *)'))
      .filter({ visible: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds a list row, whose label is its title and then its details. */
  getRow(title: string): Locator {
    const escapedTitle = title.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return this.getButton(new RegExp(`^${escapedTitle}(,|$)`));
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getSheet(title: Name): Locator {
    return this.page.getByRole('dialog', { name: title, exact: true });
  }

  getNotifications(): Locator {
    return this.page.getByTestId('system-notification');
  }

  /** The `sms:` or `tel:` URL that the app has handed to the system. */
  getOpenedLink(): Locator {
    return this.page.getByTestId('system-link');
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async pressSheetButton(name: Name): Promise<void> {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async chooseOption(name: Name): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Presses a row on each screen in turn. */
  async openRows(...titles: string[]): Promise<void> {
    for (const title of titles) await this.getRow(title).click();
  }

  async openTab(name: 'Panels' | 'History' | 'Account'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async goBack(): Promise<void> {
    await this.page
      .getByLabel(/\bback$/)
      .filter({ visible: true })
      .click();
  }

  async fillForm(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async enterPassword(password: string): Promise<void> {
    for (const digit of password) await this.pressSheetButton(digit);
  }
}
