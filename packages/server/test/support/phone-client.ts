import { expect } from 'vitest';
import type { SmtpInbox } from '../../dev/simulator/index.js';
import { waitUntil } from './wait-until.js';

/** Calls a server process as one signed-in phone. A status other than 2xx rejects. */
export class PhoneClient {
  token = '';

  constructor(private readonly serverUrl: string) {}

  async signIn(email: string, inbox: SmtpInbox) {
    const { challengeId } = await this.callApi('POST', '/auth/code', { email });
    const { token } = await this.callApi('POST', '/auth/verify', {
      challengeId,
      code: inbox.findSignInCode(email)?.code,
    });
    this.token = token;
  }

  getResource(path: string) {
    return this.callApi('GET', path);
  }

  async callApi(method: string, path: string, body?: object) {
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
    const { id } = await this.callApi(method, path, body);
    await waitUntil(async () =>
      expect(await this.getResource(`/commands/${id}`)).not.toHaveProperty(
        'resolvedAt',
        null
      )
    );
    return this.getResource(`/commands/${id}`);
  }

  /** Resolves when the panel is paired and its configuration is imported. */
  async pairPanel(simNumber: string, password: string) {
    const { panelId: id, status } = await this.runCommand('POST', '/panels', {
      name: 'Home',
      siteType: 'home',
      simNumber,
      timezone: 'Europe/Amsterdam',
      commandText: `${password} PAIR`,
    });
    expect(status).toBe('acked');
    const path = `/panels/${id}`;
    await waitUntil(async () =>
      expect(await this.getResource(path)).not.toHaveProperty(
        'scheduleCount',
        null
      )
    );
    return { id, path };
  }
}
