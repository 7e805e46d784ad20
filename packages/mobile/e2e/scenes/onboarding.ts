import {
  requestSignInCode,
  submitInviteCode,
  submitNewPanel,
} from '../support/flows';
import type { Scene } from './scene';

export const ONBOARDING_SCENES: Record<string, Scene> = {
  async 'Sign-in'({ backend, inspectScreen, openPhone }) {
    const phone = await openPhone();
    await inspectScreen('email form', phone.getField('Email'));
    await requestSignInCode(phone, backend.createEmail('new'));
    await phone.pressButton('Sign in');
    await inspectScreen(
      'code form with an error',
      phone.page.getByRole('alert')
    );
  },

  async 'Add panel'({ devConsole, inspectScreen, openPhone, owner }) {
    const device = await devConsole.createPanel();
    await device.setRelayMode('silent');
    const phone = await openPhone({ session: owner });
    await inspectScreen('empty Panels', phone.getHeading('No panels yet'));
    await submitNewPanel(phone, device.simNumber);
    await inspectScreen('pairing', phone.getText('Text sent'));
    await devConsole.advanceTime(120);
    await inspectScreen('form with an error', phone.getText(/did not answer/));
    await phone.goBack();
    await inspectScreen('discard sheet', phone.getSheet('Discard changes?'));
  },

  async 'Join panel'({ backend, inspectScreen, openPhone, owner }) {
    const panel = await backend.pairPanel(owner);
    const member = await backend.createUser('Sam');
    const code = await backend.createInvite(owner, panel, member.email);
    const phone = await openPhone({ session: member });
    await submitInviteCode(phone, 'AAAA-AAAA');
    await inspectScreen('form with an error', phone.getText(/^That code is/));
    await phone.fillForm({ 'Invite code': code });
    await phone.pressButton('Join panel');
    await inspectScreen('PIN pad', phone.getSheet('Panel password'));
    await phone.pressSheetButton('Skip');
    await phone.openRows('Leave panel');
    await inspectScreen('leave sheet', phone.getSheet('Leave Corner shop?'));
  },
};
