import { enterAlarmCallNumber, SAVED_MESSAGE } from '../support/flows';
import type { Scene } from './scene';

export const CONFIGURATION_SCENES: Record<string, Scene> = {
  async Settings({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner, {
      settings: { entryDelaySec: 60 },
      zones: [{ zone: 3, name: 'Kitchen window' }],
    });
    const phone = await openPhone({ session: owner });
    await phone.openRows(panel.name, 'Settings');
    await inspectScreen('form', phone.getField('Exit delay (seconds)'));
    await phone.openRows('Timezone');
    await phone.fillForm({ Search: 'United' });
    await inspectScreen('Timezone', phone.getRow('London'));
    await phone.goBack();
    await phone.openRows('Zone names');
    await inspectScreen('Zone names', phone.getField('Zone'));
    await phone.goBack();
    await phone.openRows('Reconnect panel');
    await inspectScreen('Reconnect panel', phone.getField('SIM number'));
    await phone.goBack();
    await phone.openRows('Delete panel');
    await inspectScreen('delete sheet', phone.getSheet('Delete Corner shop?'));
  },

  async Numbers({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner);
    const phone = await openPhone({ session: owner });
    await phone.openRows(panel.name, 'Numbers');
    await enterAlarmCallNumber(phone, '+31612345678', 'Keyholder');
    await inspectScreen('lists with an unsaved edit', phone.getText('Unsaved'));
    await phone.openRows('Keyholder');
    await inspectScreen('editor', phone.getRow('Clear slot'));
  },

  async Schedules({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner);
    const phone = await openPhone({ session: owner, panels: [panel] });
    await phone.openRows(panel.name, 'Schedules');
    await inspectScreen('empty', phone.getHeading('No schedule.'));
    await phone.pressButton('Add entry');
    await phone.page.getByRole('checkbox', { name: 'Monday' }).click();
    await inspectScreen('editor sheet', phone.getSheet('New entry'));
    await phone.pressSheetButton('Save');
    await inspectScreen('saved', phone.getText(SAVED_MESSAGE));
  },

  async Firmware({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner);
    const phone = await openPhone({ session: owner, panels: [panel] });
    await phone.openRows(panel.name, 'Firmware');
    await inspectScreen('update ready', phone.getHeading('Update ready'));
    await phone.pressButton('Upgrade');
    await inspectScreen('upgrading', phone.getHeading('Upgrading…'));
  },
};
