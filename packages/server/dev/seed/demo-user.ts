// A demo account's calls to the HTTP API, as the app makes them.
import type { DevEnvironment } from '../environment.js';
import type { SimulatedPanel } from '../simulator/index.js';
import type { DemoAccount, DemoPanel } from './demo-data.js';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface CommandResponse {
  id: string;
  panelId: string;
  status: string;
  error: string | null;
}

export interface PairedPanel {
  id: string;
  password: string;
  device: SimulatedPanel;
}

export class DemoUser {
  private token = '';

  constructor(
    private readonly environment: DevEnvironment,
    private readonly account: DemoAccount
  ) {}

  async signIn(): Promise<void> {
    const { email, displayName } = this.account;
    const { challengeId } = await this.sendRequest<{ challengeId: string }>(
      'POST',
      '/auth/code',
      { email }
    );
    const code = this.environment.inbox.findSignInCode(email)?.code;
    const session = await this.sendRequest<{ token: string }>(
      'POST',
      '/auth/verify',
      { challengeId, code }
    );
    this.token = session.token;
    await this.sendRequest('PATCH', '/account', { displayName });
  }

  async signOut(): Promise<void> {
    await this.sendRequest('POST', '/auth/sign-out');
  }

  async deleteOwnedPanels(): Promise<void> {
    const panels = await this.sendRequest<{ id: string; role: string }[]>(
      'GET',
      '/panels'
    );
    for (const { id, role } of panels)
      if (role === 'owner') await this.sendRequest('DELETE', `/panels/${id}`);
  }

  /** Installs a simulated panel, pairs it and saves its configuration. */
  async addPanel(panel: DemoPanel, timezone: string): Promise<PairedPanel> {
    const { name, siteType, simNumber, password, numbers, schedules } = panel;
    const device = this.environment.simulator.addPanel({ simNumber, password });
    const { panelId } = await this.sendCommand('POST', '/panels', {
      name,
      siteType,
      simNumber,
      timezone,
      commandText: `${password} PAIR`,
    });
    const path = `/panels/${panelId}`;
    await this.sendCommand('PUT', `${path}/numbers`, {
      numbers,
      commandText: `${password} NUMBERS`,
    });
    await this.sendCommand('PUT', `${path}/schedules`, {
      schedules,
      commandText: `${password} SCHEDULES`,
    });
    await this.sendRequest('PUT', `${path}/zones`, {
      zones: panel.zoneNames.map((name, index) => ({ zone: index + 1, name })),
    });
    return { id: panelId, password, device };
  }

  async sharePanel(panel: PairedPanel, invitee: DemoUser): Promise<void> {
    const { code } = await this.sendRequest<{ code: string }>(
      'POST',
      `/panels/${panel.id}/invites`,
      { email: invitee.account.email }
    );
    await invitee.sendRequest('POST', '/invites/accept', { code });
  }

  async sendArmCommand(
    panel: PairedPanel,
    type: 'arm' | 'disarm'
  ): Promise<void> {
    await this.sendCommand('POST', `/panels/${panel.id}/commands`, {
      type,
      commandText: `${panel.password} ${type.toUpperCase()}`,
    });
  }

  /** Throws unless the panel acknowledges the command. */
  private async sendCommand(
    method: Method,
    url: string,
    payload: object
  ): Promise<CommandResponse> {
    const { id } = await this.sendRequest<CommandResponse>(
      method,
      url,
      payload
    );
    const command = await this.sendRequest<CommandResponse>(
      'GET',
      `/commands/${id}`
    );
    if (command.status !== 'acked') {
      throw new Error(
        `The command of ${method} ${url} has status ${command.status} and error ${command.error}`
      );
    }
    return command;
  }

  /** Resolves after the resulting texts and emails are delivered. */
  private async sendRequest<Body>(
    method: Method,
    url: string,
    payload?: object
  ): Promise<Body> {
    const { application, driver } = this.environment;
    const headers = { authorization: `Bearer ${this.token}` };
    const { statusCode, body } = await application.inject({
      method,
      url,
      headers,
      payload,
    });
    if (statusCode >= 400)
      throw new Error(`${method} ${url} answered ${statusCode}: ${body}`);
    await driver.waitUntilIdle();
    return JSON.parse(body || 'null') as Body;
  }
}
