import { createTransport } from 'nodemailer';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { SmtpInbox } from '../../dev/simulator/index.js';

let inbox: SmtpInbox;

function sendEmail(to: string, subject: string, text: string) {
  return createTransport(inbox.url).sendMail({
    from: 'server@example.com',
    to,
    subject,
    text,
  });
}

beforeEach(async () => {
  inbox = await SmtpInbox.start();
});
afterEach(() => inbox.close());

it('decodes a subject and a body with non-ASCII characters', async () => {
  await sendEmail('a@example.com', 'Café ☕', 'Zone 3 · Küche\n');
  expect(inbox.getEmails()).toEqual([
    { to: 'a@example.com', subject: 'Café ☕', text: 'Zone 3 · Küche\n' },
  ]);
});

it("finds a recipient's newest sign-in code", async () => {
  await sendEmail('a@example.com', 'Your sign-in code', '111111');
  await sendEmail('a@example.com', 'Your sign-in code', '022222');
  await sendEmail('b@example.com', 'Your sign-in code', '333333');
  await sendEmail('a@example.com', 'Intrusion', '444444');
  expect(inbox.findSignInCode(' A@example.com')?.code).toBe('022222');
});

it('answers 451 while unavailable', async () => {
  inbox.isAvailable = false;
  await expect(sendEmail('a@example.com', 'Alarm', '')).rejects.toMatchObject({
    responseCode: 451,
  });
});
