import type { Locator } from '@playwright/test';
import { SCENES } from '../scenes';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { CONTENT_LIMIT_SCENES } from './scenes/contentLimits';
import { FORM_STATE_SCENES } from './scenes/formStates';
import { PANEL_STATE_SCENES } from './scenes/panelStates';
import { REQUEST_STATE_SCENES } from './scenes/requestStates';

const ALL_SCENES = {
  ...SCENES,
  ...PANEL_STATE_SCENES,
  ...REQUEST_STATE_SCENES,
  ...FORM_STATE_SCENES,
  ...CONTENT_LIMIT_SCENES,
};

for (const [sceneName, runScene] of Object.entries(ALL_SCENES)) {
  test(`captures ${sceneName}`, async ({
    backend,
    devConsole,
    openPhone,
    owner,
  }) => {
    async function inspectScreen(name: string, content: Locator) {
      await expect(content).toBeVisible();
      await captureScreen(content.page(), `${sceneName} ${name}`);
    }
    await runScene({ backend, devConsole, inspectScreen, openPhone, owner });
  });
}
