import type { Scene } from '../../scenes/scene';
import { PANEL_PASSWORD } from '../../support/DevConsole';
import { requestSignInCode } from '../../support/flows';

export const FORM_STATE_SCENES: Record<string, Scene> = {
  async 'Sign-in failure'({ backend, inspectScreen, openPhone }) {
    const phone = await openPhone();
    await requestSignInCode(phone, backend.createEmail('new'));
    await phone.setOffline(true);
    await phone.fillForm({ Code: '123456' });
    await phone.pressButton('Sign in');
    await inspectScreen('offline', phone.getText(/^Sign-in failed/));
  },

  async 'Zone names'({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner);
    const phone = await openPhone({ session: owner });
    await phone.openRows(panel.name, 'Settings', 'Zone names');
    await inspectScreen('empty', phone.getHeading('No zone names'));
    await phone.pressButton('Add zone');
    await phone.fillForm({ Zone: '0' });
    await phone.pressButton('Save');
    await inspectScreen('field errors', phone.page.getByRole('alert').first());
  },

  async Reconnect({ backend, inspectScreen, openPhone, owner }) {
    const { name, device } = await backend.pairPanel(owner);
    await device.resetToFactory();
    await device.changePassword(PANEL_PASSWORD);
    const phone = await openPhone({ session: owner });
    await phone.openRows(name, 'Settings', 'Reconnect panel');
    await phone.fillForm({ 'Panel password': '9999' });
    await phone.pressButton('Reconnect');
    await inspectScreen('wrong password', phone.getText(/did not accept/));
    await phone.fillForm({ 'Panel password': PANEL_PASSWORD });
    await phone.pressButton('Reconnect');
    await inspectScreen('done', phone.getHeading('Panel reconnected'));
  },
};
