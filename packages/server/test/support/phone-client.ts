import { expect } from 'vitest';
import type { SmtpInbox } from '../../dev/simulator/index.js';
import { waitUntil } from './wait-until.js';

/** Calls a server process as one signed-in phone. A status other than 2xx rejects. */
export class PhoneClient {
  token = '';

  constructor(private readonly serverUrl: string) {}

  async signIn(email: string, inbox: SmtpInbox) {
    const { challengeId } = await this.send('POST', '/auth/code', { email });
    const { token } = await this.send('POST', '/auth/verify', {
      challengeId,
      code: inbox.findSignInCode(email)?.code,
    });
    this.token = token;
  }

  get(path: string) {
    return this.send('GET', path);
  }

  async send(method: string, path: string, body?: object) {
    const response = await fetch(`${this.serverUrl}${path}`, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    }
    return JSON.parse(text);
  }

  /** Sends a command, and returns it once it is neither pending nor sent. */
  async runCommand(method: string, path: string, body: object) {
    const { id } = await this.send(method, path, body);
    await waitUntil(async () =>
      expect(await this.get(`/commands/${id}`)).not.toHaveProperty(
        'resolvedAt',
        null
      )
    );
    return this.get(`/commands/${id}`);
  }
}
