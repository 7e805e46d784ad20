import type { Scene } from './scene';

export const PEOPLE_SCENES: Record<string, Scene> = {
  async Members({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner);
    await backend.addMember(owner, panel, await backend.createUser('Sam'));
    const phone = await openPhone({ session: owner });
    await phone.openRows(panel.name, 'Members');
    await inspectScreen('list', phone.getRow('Sam'));
    await phone.openRows('Sam');
    await inspectScreen('member sheet', phone.getSheet('Sam'));
    await phone.pressSheetButton('Make owner');
    await inspectScreen('promote sheet', phone.getSheet('Make Sam an owner?'));
    await phone.pressSheetButton('Cancel');
    await phone.openRows('Sam');
    await phone.pressSheetButton('Remove from panel');
    await inspectScreen('remove sheet', phone.getSheet('Remove Sam?'));
    await phone.pressSheetButton('Remove');
    await inspectScreen('checklist sheet', phone.getSheet('Sam was removed'));
    await phone.pressSheetButton('Done');
    await phone.openRows('Leave panel');
    await inspectScreen(
      'last owner sheet',
      phone.getSheet('You are the only owner')
    );
  },

  async Invite({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner);
    const email = backend.createEmail('alex');
    const phone = await openPhone({ session: owner });
    await phone.openRows(panel.name, 'Members', 'Invite by email');
    await inspectScreen('form', phone.getField('Email'));
    await phone.fillForm({ Email: email });
    await phone.pressButton('Send invite');
    await inspectScreen('sent', phone.getHeading('Invite sent'));
    await phone.pressButton('Done');
    await phone.openRows(email);
    await inspectScreen('pending sheet', phone.getSheet('Pending invite'));
  },

  async Account({ backend, inspectScreen, openPhone, owner }) {
    await backend.pairPanel(owner);
    await backend.createSession(owner.email, 'Old phone');
    const phone = await openPhone({ session: owner });
    await phone.openTab('Account');
    await inspectScreen('overview', phone.getRow('Alarm check, Ready'));
    await phone.openRows('Display name');
    await inspectScreen('Display name', phone.getField('Your name'));
    await phone.goBack();
    await phone.openRows('Signed-in phones');
    await inspectScreen('Signed-in phones', phone.getText('Old phone'));
    await phone.openRows('Sign out Old phone');
    await inspectScreen('revoke sheet', phone.getSheet('Sign out Old phone?'));
    await phone.pressSheetButton('Cancel');
    await phone.goBack();
    await phone.openRows('Sign out');
    await inspectScreen('sign-out sheet', phone.getSheet('Sign out?'));
    await phone.pressSheetButton('Cancel');
    await phone.openRows('Delete account');
    await inspectScreen(
      'delete sheet',
      phone.getText(/^You are the only owner/)
    );
  },

  async 'Alarm check on Android'({ inspectScreen, openPhone, owner }) {
    const phone = await openPhone({
      session: owner,
      settings: { isBatteryOptimized: true },
    });
    await phone.openTab('Account');
    await phone.openRows('Alarm check');
    await inspectScreen('failed check', phone.getText('Connected to Wardline'));
    await phone.pressButton('Send a test alarm');
    await phone.getNotifications().click();
    await inspectScreen('test alarm', phone.getHeading('Test alarm'));
  },

  async 'Alarm check on iOS'({ backend, inspectScreen, openPhone, owner }) {
    await backend.pairPanel(owner);
    const phone = await openPhone({
      session: owner,
      settings: { operatingSystem: 'ios' },
    });
    await phone.openTab('Account');
    await phone.openRows('Alarm check');
    await inspectScreen(
      'background limit',
      phone.getHeading('Only while Wardline is open')
    );
  },
};
