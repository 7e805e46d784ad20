// A client of the dev console's JSON routes: the inbox, the clock, the panels.
import type { ContactNumber, ScheduleEntry } from '../../src/services/types';

export const PANEL_PASSWORD = '0888';
const MASTER_CODE = '1234';

export interface Email {
  subject: string;
  text: string;
}

export interface PanelConfiguration {
  settings?: { exitDelaySec?: number; entryDelaySec?: number };
  numbers?: ContactNumber[];
  schedules?: ScheduleEntry[];
}

interface PanelStatus extends Required<PanelConfiguration> {
  state: string;
}

async function requestJson<Body>(url: string, body?: object): Promise<Body> {
  const response = await fetch(
    url,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }
  );
  if (!response.ok) {
    throw new Error(`${url}: ${response.status} ${await response.text()}`);
  }
  return (await response.json()) as Body;
}

/** Each input resolves after the server has received the resulting reports. */
export class SimulatedPanel {
  constructor(
    readonly simNumber: string,
    private readonly url: string
  ) {}

  getStatus(): Promise<PanelStatus> {
    return requestJson(this.url);
  }

  setRelayMode(relayMode: 'ack' | 'silent' | 'refuse'): Promise<void> {
    return this.sendInput('relay-mode', { relayMode });
  }

  /** Holds the panel's texts while `isDelayed`, then delivers them. */
  setReportDelay(isDelayed: boolean): Promise<void> {
    return this.sendInput('report-delay', { isDelayed });
  }

  tripSensor(zone: number): Promise<void> {
    return this.sendInput('sensor-trips', { zone });
  }

  tripTamperSwitch(): Promise<void> {
    return this.sendInput('tamper');
  }

  setPowerSource(powerSource: 'mains' | 'backup'): Promise<void> {
    return this.sendInput('power-source', { powerSource });
  }

  pressKeypad(action: 'arm' | 'disarm'): Promise<void> {
    return this.sendInput('keypad', { action, password: PANEL_PASSWORD });
  }

  receiveCall(from: string, action: 'arm' | 'disarm'): Promise<void> {
    return this.sendInput('calls', { from, action });
  }

  receiveText(from: string, text: string): Promise<void> {
    return this.sendInput('texts', { from, text });
  }

  resetToFactory(): Promise<void> {
    return this.sendInput('factory-reset', { masterCode: MASTER_CODE });
  }

  changePassword(password: string): Promise<void> {
    return this.sendInput('password', { masterCode: MASTER_CODE, password });
  }

  failUpgrades(): Promise<void> {
    return this.sendInput('upgrade-failure', { failsUpgrades: true });
  }

  private async sendInput(input: string, body: object = {}): Promise<void> {
    await requestJson(`${this.url}/${input}`, body);
  }
}

export class DevConsole {
  private panelCount = 0;

  constructor(private readonly url: string) {}

  /** Creates an unpaired panel. Its delays default to 0. */
  async createPanel(
    configuration: PanelConfiguration = {}
  ): Promise<SimulatedPanel> {
    const simNumber = `+${447700900100 + this.panelCount++}`;
    await requestJson(`${this.url}/api/panels`, {
      ...configuration,
      simNumber,
      password: PANEL_PASSWORD,
      settings: {
        exitDelaySec: 0,
        entryDelaySec: 0,
        ...configuration.settings,
      },
    });
    return new SimulatedPanel(simNumber, `${this.url}/api/panels/${simNumber}`);
  }

  /** Advances the clock of the server and all its panels, not the phones'. */
  async advanceTime(seconds: number): Promise<void> {
    await requestJson(`${this.url}/api/clock/advance`, { seconds });
  }

  /** Resolves after every pending text and email is delivered. */
  waitUntilIdle(): Promise<void> {
    return this.advanceTime(0);
  }

  /** Returns the emails to `recipient` whose subject matches, newest first. */
  async getEmails(recipient: string, subject: RegExp): Promise<Email[]> {
    await this.waitUntilIdle();
    const emails = await requestJson<Email[]>(
      `${this.url}/api/mail?to=${encodeURIComponent(recipient)}`
    );
    return emails.filter(email => subject.test(email.subject));
  }

  getSignInCode(recipient: string): Promise<string> {
    return this.getCode(recipient, /sign-in code/, /\b\d{6}\b/);
  }

  getInviteCode(recipient: string): Promise<string> {
    return this.getCode(recipient, /^Join /, /\b[A-Z\d]{4}-[A-Z\d]{4}\b/);
  }

  private async getCode(
    recipient: string,
    subject: RegExp,
    pattern: RegExp
  ): Promise<string> {
    const [email] = await this.getEmails(recipient, subject);
    const code = email?.text.match(pattern)?.[0];
    if (code === undefined) {
      throw new Error(`No email ${subject} to ${recipient} matches ${pattern}`);
    }
    return code;
  }
}
