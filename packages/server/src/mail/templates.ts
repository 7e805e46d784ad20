// The text of each email.
import type { Notification } from '../push/push.dto.js';
import type { Mail } from './mailer.js';

const ALARM_ADVICE =
  'Open Wardline to see the panel and disarm it. If you suspect a break-in, stay outside and call the police.';

const ESCALATION_TEXTS: Partial<
  Record<Notification['type'], { title: string; advice: string }>
> = {
  intrusion: { title: 'Intrusion', advice: ALARM_ADVICE },
  tamper: { title: 'Tamper alarm', advice: ALARM_ADVICE },
  lowBackup: {
    title: 'Backup battery low',
    advice:
      'The panel has about an hour of battery left, and stops protecting the site when it runs out. Restore mains power.',
  },
  offline: {
    title: 'Panel offline',
    advice:
      'The panel has stopped answering, so its alarms may not reach you. Check its power, its signal and the credit on its SIM.',
  },
};

export function composeSignInMail(
  to: string,
  code: string,
  lifetimeMin: number
): Mail {
  return {
    to,
    subject: 'Your Wardline sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for ${lifetimeMin} minutes. If you did not ask for it, ignore this email.`,
    ].join('\n\n'),
  };
}

export function composeInviteMail(
  to: string,
  invite: {
    code: string;
    panelName: string;
    inviterName: string;
    lifetimeDays: number;
  }
): Mail {
  return {
    to,
    subject: `Join ${invite.panelName} on Wardline`,
    text: [
      `${invite.inviterName} has invited you to the alarm panel “${invite.panelName}”.`,
      `Your invite code is ${invite.code}`,
      `Open Wardline, sign in with this email address, choose Join panel and enter the code. It works once, for ${invite.lifetimeDays} days.`,
      `To arm and disarm you also need the panel password. Ask ${invite.inviterName} for it.`,
    ].join('\n\n'),
  };
}

function formatLocalTime({ at, timezone }: Notification): string {
  const timeZone = timezone ?? 'UTC';
  const localTime = new Date(at).toLocaleString('en-GB', {
    timeZone,
    dateStyle: 'full',
    timeStyle: 'medium',
  });
  return `${localTime} (${timeZone})`;
}

export function composeEscalationMail(
  to: string,
  notification: Notification
): Mail {
  const { type, panelName, zone, zoneName } = notification;
  const texts = ESCALATION_TEXTS[type];
  if (!texts) throw new Error(`Notification type ${type} has no email`);

  const subject = `${texts.title} at ${panelName}`;
  const zoneText = zone && `Zone ${zone}${zoneName ? ` · ${zoneName}` : ''}`;
  const facts = [subject, zoneText, formatLocalTime(notification)];
  return {
    to,
    subject: zoneText ? `${subject}: ${zoneText}` : subject,
    text: [
      facts.filter(Boolean).join('\n'),
      texts.advice,
      'You are getting this email because none of your phones confirmed the notification. To find out why, open Account, then Alarm check.',
    ].join('\n\n'),
  };
}
