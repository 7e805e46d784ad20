// Arranges accounts and panels through the public API.
import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../src/services/schema';
import type { Zone } from '../../src/services/types';
import {
  PANEL_PASSWORD,
  type DevConsole,
  type PanelConfiguration,
  type SimulatedPanel,
} from './DevConsole';

export interface Session {
  userId: string;
  email: string;
  token: string;
  api: Client<paths>;
}

export interface PanelOptions extends PanelConfiguration {
  name?: string;
  zones?: Zone[];
}

export interface PairedPanel {
  id: string;
  name: string;
  /** The hardware behind the record. */
  device: SimulatedPanel;
}

/** Rejects unless the status is 2xx. */
export async function readBody<Body>(
  call: Promise<{ data?: Body; error?: unknown; response: Response }>
): Promise<Body> {
  const { data, error, response } = await call;
  if (!response.ok) {
    throw new Error(
      `${response.url}: ${response.status} ${JSON.stringify(error)}`
    );
  }
  return data as Body;
}

export class Backend {
  private emailCount = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly devConsole: DevConsole
  ) {}

  /** Returns an address that has no account yet. */
  createEmail(name: string): string {
    return `${name.toLowerCase()}${++this.emailCount}@example.com`;
  }

  async createSession(email: string, deviceName: string): Promise<Session> {
    const publicApi = createClient<paths>({ baseUrl: this.apiUrl });
    const { challengeId } = await readBody(
      publicApi.POST('/auth/code', { body: { email } })
    );
    const code = await this.devConsole.getSignInCode(email);
    const { token, user } = await readBody(
      publicApi.POST('/auth/verify', {
        body: { challengeId, code, deviceName },
      })
    );
    const api = createClient<paths>({
      baseUrl: this.apiUrl,
      headers: { Authorization: `Bearer ${token}` },
    });
    return { userId: user.id, email, token, api };
  }

  /** Creates an account and returns its only session. */
  async createUser(displayName: string): Promise<Session> {
    const email = this.createEmail(displayName);
    const session = await this.createSession(email, `${displayName}’s phone`);
    await readBody(session.api.PATCH('/account', { body: { displayName } }));
    return session;
  }

  /** Resolves after the server has imported the panel's configuration. */
  async pairPanel(
    { api }: Session,
    { name = 'Corner shop', zones = [], ...configuration }: PanelOptions = {}
  ): Promise<PairedPanel> {
    const device = await this.devConsole.createPanel(configuration);
    const command = await readBody(
      api.POST('/panels', {
        body: {
          name,
          siteType: 'shop',
          simNumber: device.simNumber,
          timezone: 'Europe/London',
          commandText: `${PANEL_PASSWORD} PAIR`,
        },
      })
    );
    await this.devConsole.waitUntilIdle();
    const { panelId: id, status } = await readBody(
      api.GET('/commands/{id}', { params: { path: { id: command.id } } })
    );
    if (id === null) {
      throw new Error(`Pairing ${device.simNumber} has the status ${status}`);
    }
    await readBody(
      api.PUT('/panels/{id}/zones', {
        params: { path: { id } },
        body: { zones },
      })
    );
    return { id, name, device };
  }

  /** Returns the invite's code. */
  async createInvite(
    { api }: Session,
    { id }: PairedPanel,
    email: string
  ): Promise<string> {
    const { code } = await readBody(
      api.POST('/panels/{id}/invites', {
        params: { path: { id } },
        body: { email },
      })
    );
    return code;
  }

  async addMember(
    owner: Session,
    panel: PairedPanel,
    member: Session
  ): Promise<void> {
    const code = await this.createInvite(owner, panel, member.email);
    await readBody(member.api.POST('/invites/accept', { body: { code } }));
  }
}
