import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { CONFIG, isLoopbackHost, type Config } from '../config/config.js';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Sends plain-text mail. Requires TLS unless the SMTP host is loopback. */
@Injectable()
export class Mailer {
  private readonly transporter: Transporter;

  constructor(@Inject(CONFIG) private readonly config: Config) {
    // Only these parts of the URL are read, so its query cannot turn TLS off.
    const { protocol, hostname, port, username, password } = new URL(
      config.SMTP_URL
    );
    const isLoopback = isLoopbackHost(hostname);
    this.transporter = createTransport({
      host: hostname.replace(/^\[|\]$/g, ''),
      port: port ? Number(port) : undefined,
      secure: protocol === 'smtps:',
      requireTLS: !isLoopback,
      ignoreTLS: isLoopback,
      auth: username
        ? {
            user: decodeURIComponent(username),
            pass: decodeURIComponent(password),
          }
        : undefined,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  /** Resolves when the SMTP server has accepted `mail`. */
  async sendMail({ to, subject, text }: Mail): Promise<void> {
    await this.transporter.sendMail({
      from: this.config.MAIL_FROM,
      to: { name: '', address: to },
      subject,
      text,
    });
  }
}
