import type { Scene } from '../../scenes/scene';
import { triggerAlarm } from '../../support/flows';

// Each name has the maximum length, 40 characters.
const PANEL_NAME = 'Northumberland Avenue workshop and store';
const ZONE_NAME = 'Stockroom window behind the loading dock';
const PERSON_NAME = 'Alexandria Featherstonehaugh-Cholmondley';

export const CONTENT_LIMIT_SCENES: Record<string, Scene> = {
  async 'Long names'({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner, {
      name: PANEL_NAME,
      zones: [{ zone: 3, name: ZONE_NAME }],
    });
    await owner.api.PATCH('/account', { body: { displayName: PERSON_NAME } });
    const phone = await openPhone({ session: owner, panels: [panel] });
    await inspectScreen('Panels', phone.getRow(PANEL_NAME));
    await phone.openRows(PANEL_NAME);
    await triggerAlarm(panel);
    await phone.getNotifications().click();
    await inspectScreen('Alarm alert', phone.getHeading('Intrusion'));
    await phone.pressButton('Disarm');
    await inspectScreen('Alarm alert disarmed', phone.getButton('Done'));
    await phone.pressButton('Done');
    await inspectScreen('Panel home', phone.getHeading('Disarmed'));
    await phone.openRows('Members');
    await inspectScreen('Members', phone.getRow('Invite by email'));
    await phone.goBack();
    await phone.goBack();
    await phone.openTab('Account');
    await inspectScreen('Account', phone.getText(PERSON_NAME));
    await phone.openTab('History');
    await inspectScreen('History', phone.getRow('Intrusion'));
    await phone.pressButton('All panels');
    await phone.chooseOption(PANEL_NAME);
    await phone.openRows('Intrusion');
    await inspectScreen('event sheet', phone.getSheet('Intrusion'));
  },

  async 'Full lists'({ backend, inspectScreen, openPhone, owner }) {
    const weekdays = [1, 2, 3, 4, 5];
    const panel = await backend.pairPanel(owner, {
      schedules: [
        { days: weekdays, time: '08:30', action: 'disarm', enabled: true },
        { days: [1, 3, 5, 6], time: '17:45', action: 'arm', enabled: true },
        { days: [6, 7], time: '23:00', action: 'arm', enabled: false },
      ],
      numbers: [1, 2, 3, 4, 5].map(slot => ({
        kind: 'alarmCall',
        slot,
        number: `+44770090000${slot}`,
        label: '',
      })),
    });
    const phone = await openPhone({ session: owner });
    await phone.openRows(panel.name, 'Numbers');
    await inspectScreen('Numbers', phone.getText('5 of 5'));
    await phone.goBack();
    await phone.openRows('Schedules');
    await inspectScreen('Schedules', phone.getText('08:30'));
    await phone.pressButton(/^08:30/);
    await inspectScreen('entry sheet', phone.getSheet('Edit entry'));
    await phone.page.getByLabel('Dismiss').click({ position: { x: 0, y: 0 } });
    await phone.pressButton('Add');
    await phone.pressSheetButton('Save');
    await inspectScreen('no days', phone.getText('Pick at least one day.'));
  },

  async 'New account'({ inspectScreen, openPhone, owner }) {
    const phone = await openPhone({ session: owner });
    await phone.openTab('Account');
    await phone.openRows('Alarm check');
    await phone.pressButton('Send a test alarm');
    await phone.getNotifications().click();
    await phone.pressButton('Done');
    await inspectScreen('Alarm check', phone.getText(/^Test alarm arrived/));
    await phone.goBack();
    await phone.openTab('Panels');
    await phone.pressButton('Add panel');
    await inspectScreen('Add panel', phone.getField('Name'));
    await phone.pressButton('Add panel');
    await inspectScreen('field errors', phone.page.getByRole('alert').first());
  },
};
