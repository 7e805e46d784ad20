import { readBody } from './support/Backend';
import { expect, test } from './support/fixtures';
import { submitInviteCode, waitUntilStored } from './support/flows';

test('an invited user joins with the emailed code and arms the panel', async ({
  backend,
  devConsole,
  openPhone,
  ownerPhone,
}) => {
  const invitee = await backend.createUser('Alex');
  await ownerPhone.openRows('Members', 'Invite by email');
  await ownerPhone.fillForm({ Email: invitee.email });
  await ownerPhone.pressButton('Send invite');
  await ownerPhone.pressButton('Done');

  const phone = await openPhone({ session: invitee });
  await submitInviteCode(phone, await devConsole.getInviteCode(invitee.email));
  await phone.enterPassword('0888');
  await phone.pressSheetButton('Save password');
  await phone.pressButton('Arm');

  await expect(phone.getHeading('Armed')).toBeVisible();
  await expect(ownerPhone.getRow('Alex')).toContainText('Member');
});

test('refuses the code of a revoked invite', async ({
  backend,
  openPhone,
  owner,
  ownerPhone,
  panel,
}) => {
  const invitee = await backend.createUser('Alex');
  const code = await backend.createInvite(owner, panel, invitee.email);
  await ownerPhone.openRows('Members', invitee.email);
  await ownerPhone.pressSheetButton('Revoke invite');
  await expect(ownerPhone.getSheet('Pending invite')).toBeHidden();

  const phone = await openPhone({ session: invitee });
  await submitInviteCode(phone, code);

  await expect(phone.getText(/^That code is wrong, expired/)).toBeVisible();
});

test('removes the panel and its password from the phone of a removed member', async ({
  memberPhone,
  ownerPhone,
  panel,
}) => {
  await waitUntilStored(memberPhone, panel.name);

  await ownerPhone.openRows('Members', 'Sam');
  await ownerPhone.pressSheetButton('Remove from panel');
  await ownerPhone.pressSheetButton('Remove');

  await expect(
    memberPhone.getHeading('Panel no longer available')
  ).toBeVisible();
  await expect
    .poll(() => memberPhone.readStorage())
    .not.toMatch(new RegExp(`${panel.name}|"0888`));
});

test('tells the owner what remains to do after a removal', async ({
  member,
  ownerPhone: phone,
}) => {
  await phone.openRows('Members');
  await phone.getButton(new RegExp(member.email)).click();
  await phone.pressSheetButton('Remove from panel');
  await phone.pressSheetButton('Remove');

  await expect(phone.getSheet('Sam was removed')).toContainText(
    /stored number.*RFID tag.*panel password/
  );
});

test('stops the last owner from leaving', async ({ ownerPhone: phone }) => {
  await phone.openRows('Members', 'Leave panel');

  await expect(phone.getSheet('You are the only owner')).toBeVisible();
});

test('an owner makes a member an owner, and then leaves', async ({
  member,
  memberPhone,
  ownerPhone,
}) => {
  await ownerPhone.openRows('Members', 'Sam');
  await ownerPhone.pressSheetButton('Make owner');
  await expect(ownerPhone.getSheet('Make Sam an owner?')).toBeVisible();
  await ownerPhone.pressSheetButton('Make owner');
  await expect(memberPhone.getRow('Settings')).toBeVisible();

  await ownerPhone.openRows('Leave panel');
  await ownerPhone.pressSheetButton('Leave panel');

  await expect(ownerPhone.getHeading('No panels yet')).toBeVisible();
  expect(await readBody(member.api.GET('/panels'))).toMatchObject([
    { role: 'owner', memberCount: 1 },
  ]);
});
