import { openPanelHome } from '../support/fixtures';
import { timeOutStatusPoll, triggerAlarm } from '../support/flows';
import type { Scene } from './scene';

export const PANEL_SCENES: Record<string, Scene> = {
  async Panels({ backend, inspectScreen, openPhone, owner }) {
    await backend.pairPanel(owner);
    const { device } = await backend.pairPanel(owner, { name: 'Cabin' });
    await device.pressKeypad('arm');
    await device.setPowerSource('backup');
    const phone = await openPhone({
      session: owner,
      settings: { operatingSystem: 'ios', permission: 'denied' },
    });
    await inspectScreen('list with banners', phone.getRow('Cabin'));
    await phone.pressButton('Add or join a panel');
    await inspectScreen('add sheet', phone.getSheet('Add or join a panel'));
  },

  async 'Panel home'({ backend, devConsole, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner, {
      settings: { exitDelaySec: 255 },
    });
    const phone = await openPhone({ session: owner, panels: [panel] });
    await openPanelHome(phone, panel);
    await inspectScreen('disarmed', phone.getText('No events yet'));
    await phone.pressButton('Arm');
    await inspectScreen('exit delay', phone.page.getByRole('timer'));
    await timeOutStatusPoll(devConsole, panel);
    await phone.pressButton('Dismiss notification');
    await inspectScreen('unknown', phone.getHeading('Unknown'));
    await phone.setOffline(true);
    await phone.pressButton('Disarm');
    await inspectScreen('text fallback sheet', phone.getSheet('No connection'));
  },

  async 'Alarm alert'({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner, {
      zones: [{ zone: 3, name: 'Kitchen window' }],
    });
    const phone = await openPhone({ session: owner, panels: [panel] });
    await openPanelHome(phone, panel);
    await triggerAlarm(panel);
    await phone.getNotifications().click();
    await inspectScreen('intrusion', phone.getHeading('Intrusion'));
    await phone.pressButton('Close');
    await inspectScreen('Panel home in alarm', phone.getHeading('Alarm'));
    await panel.device.tripTamperSwitch();
    await phone.getNotifications().click();
    await phone.pressButton('Disarm');
    await inspectScreen('disarmed', phone.getText(/^Disarmed by Olivia at/));
  },

  async History({ backend, inspectScreen, openPhone, owner }) {
    const { name, device } = await backend.pairPanel(owner);
    const phone = await openPhone({ session: owner });
    await phone.openTab('History');
    await inspectScreen('empty', phone.getHeading('No events yet'));
    await device.pressKeypad('arm');
    await device.pressKeypad('disarm');
    await inspectScreen('filled', phone.getRow('Disarmed'));
    await phone.pressButton('All panels');
    await inspectScreen('panel filter', phone.getSheet('Filter by panel'));
    await phone.chooseOption(name);
    await phone.pressButton('All types');
    await inspectScreen('type filter', phone.getSheet('Filter by type'));
    await phone.chooseOption('Armed');
    await phone.openTab('Panels');
    await phone.openRows(name, 'History');
    await inspectScreen('one panel', phone.getRow('Armed'));
    await phone.openRows('Armed');
    await inspectScreen('event sheet', phone.getSheet('Armed'));
  },
};
