// An SMTP server on loopback that keeps the latest emails in memory.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

const RETAINED_EMAIL_COUNT = 1000;

interface Email {
  to: string;
  subject: string;
  text: string;
}

export class SmtpInbox {
  /** While false, each email gets a temporary failure, as in an outage. */
  isAvailable = true;
  private emails: Email[] = [];
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The value 0 selects the default of 30 s.
    closeTimeout: 1,
    onMailFrom: (_address, _session, callback) =>
      callback(this.isAvailable ? null : createOutageError()),
    onData: (stream, session, callback) => {
      this.storeEmail(stream, session).then(() => callback(), callback);
    },
  });

  /** Listens on `port`, by default a free one. */
  static async start(port = 0): Promise<SmtpInbox> {
    const inbox = new SmtpInbox();
    // A client that resets its connection must not end the process.
    inbox.server.on('error', () => undefined);
    await once(inbox.server.listen(port, '127.0.0.1'), 'listening');
    return inbox;
  }

  /** The value for SMTP_URL. */
  get url(): string {
    const { port } = this.server.server.address() as AddressInfo;
    return `smtp://127.0.0.1:${port}`;
  }

  /** Returns the emails to `recipient`, or all emails, newest first. */
  getEmails(recipient?: string): Email[] {
    const address = recipient?.trim().toLowerCase();
    return this.emails.filter(
      email => !address || email.to.toLowerCase() === address
    );
  }

  /** Returns the code of the newest sign-in email to `recipient`, or to anyone. */
  findSignInCode(recipient?: string): { to: string; code: string } | null {
    for (const { to, subject, text } of this.getEmails(recipient)) {
      const code = /sign-in/i.test(subject) && /\b\d{6}\b/.exec(text)?.[0];
      if (code) return { to, code };
    }
    return null;
  }

  clearEmails(): void {
    this.emails = [];
  }

  close(): Promise<void> {
    return new Promise(resolve => this.server.close(resolve));
  }

  private async storeEmail(
    stream: Readable,
    { envelope }: SMTPServerSession
  ): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(
      await buffer(stream)
    );
    const received = envelope.rcptTo.map(({ address }) => ({
      to: address,
      subject,
      text,
    }));
    this.emails = [...received, ...this.emails].slice(0, RETAINED_EMAIL_COUNT);
  }
}

function createOutageError(): Error {
  return Object.assign(new Error('The inbox is unavailable'), {
    responseCode: 451,
  });
}
