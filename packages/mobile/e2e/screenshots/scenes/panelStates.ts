import type { Scene } from '../../scenes/scene';
import { openPanelHome } from '../../support/fixtures';
import { triggerAlarm, waitForCommand } from '../../support/flows';

export const PANEL_STATE_SCENES: Record<string, Scene> = {
  async 'Panels in use'({
    backend,
    devConsole,
    inspectScreen,
    openPhone,
    owner,
  }) {
    const pairPanel = (name: string) =>
      backend.pairPanel(owner, {
        name,
        settings: { exitDelaySec: 255, entryDelaySec: 255 },
      });
    const workshop = await pairPanel('Workshop');
    const bakery = await pairPanel('Bakery');
    const garage = await pairPanel('Garage');
    await workshop.device.pressKeypad('arm');
    await bakery.device.pressKeypad('arm');
    await devConsole.advanceTime(255);
    await workshop.device.tripSensor(1);
    await garage.device.pressKeypad('arm');
    await bakery.device.tripTamperSwitch();
    const phone = await openPhone({ session: owner });
    await phone.getNotifications().click();
    await inspectScreen('tamper alert', phone.getHeading('Tamper'));
    await phone.pressButton('Close');
    await inspectScreen('alarm and delays', phone.getRow('Bakery'));
    await phone.setOffline(true);
    await inspectScreen('offline', phone.getText(/^You’re offline/));
  },

  async 'Panel home of a member'({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner, {
      settings: { entryDelaySec: 255 },
    });
    const member = await backend.createUser('Sam');
    await backend.addMember(owner, panel, member);
    await panel.device.pressKeypad('arm');
    const phone = await openPhone({ session: member, panels: [panel] });
    await openPanelHome(phone, panel);
    await inspectScreen('armed', phone.getText('Keypad'));
    await panel.device.setPowerSource('backup');
    await phone.pressButton('Dismiss notification');
    await panel.device.tripSensor(1);
    await inspectScreen('entry delay', phone.getHeading('Entry delay'));
    await panel.device.changePassword('4321');
    await phone.pressButton('Disarm');
    await inspectScreen('wrong password', phone.getText(/^The panel rejected/));
    await phone.pressSheetButton('Cancel');
    await owner.api.DELETE('/panels/{id}', {
      params: { path: { id: panel.id } },
    });
    await inspectScreen('deleted', phone.getHeading(/no longer available/));
  },

  async 'Silent panel'({
    backend,
    devConsole,
    inspectScreen,
    openPhone,
    owner,
  }) {
    const panel = await backend.pairPanel(owner);
    const phone = await openPhone({ session: owner, panels: [panel] });
    await openPanelHome(phone, panel);
    await panel.device.setRelayMode('silent');
    await waitForCommand(phone, () => phone.pressButton('Arm'));
    await inspectScreen('arming', phone.getText(/^Waiting for the panel/));
    await devConsole.advanceTime(60);
    await inspectScreen('no answer', phone.getText(/did not answer/));
    await phone.openRows('Settings');
    await phone.fillForm({ 'Exit delay (seconds)': '90' });
    await waitForCommand(phone, () => phone.pressButton('Save'));
    await inspectScreen('saving', phone.getText('Waiting for panel…'));
    await devConsole.advanceTime(60);
    await inspectScreen('not saved', phone.getText('Not saved'));
  },

  async 'Alarm response'({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner);
    const phone = await openPhone({ session: owner, panels: [panel] });
    await openPanelHome(phone, panel);
    await triggerAlarm(panel);
    await inspectScreen('notification', phone.getNotifications());
    await phone.getNotifications().click();
    await panel.device.setRelayMode('silent');
    await waitForCommand(phone, () => phone.pressButton('Disarm'));
    await inspectScreen('disarming', phone.getText(/^Waiting for the panel/));
    await phone.setOffline(true);
    await inspectScreen('offline', phone.getText(/^You’re offline/));
  },

  async 'Firmware outcome'({
    backend,
    devConsole,
    inspectScreen,
    openPhone,
    owner,
  }) {
    const panel = await backend.pairPanel(owner);
    await panel.device.failUpgrades();
    const phone = await openPhone({ session: owner, panels: [panel] });
    await phone.openRows(panel.name, 'Firmware');
    await waitForCommand(phone, () => phone.pressButton('Upgrade'));
    await devConsole.waitUntilIdle();
    await devConsole.advanceTime(45);
    await inspectScreen('failed', phone.getHeading('Upgrade failed'));
    await panel.device.pressKeypad('arm');
    await phone.pressButton('Upgrade');
    await inspectScreen('refused', phone.getText(/^Disarm the panel before/));
  },
};
