import { PanelRelay, RelayError } from '../../src/relay/panel-relay.js';
import type { NetworkText } from './text-network.js';

export const RELAY_MODES = ['ack', 'silent', 'refuse'] as const;

/**
 * `ack` carries texts. `silent` accepts them and loses them in both directions,
 * like a panel without signal. `refuse` rejects the server's texts.
 */
export type RelayMode = (typeof RELAY_MODES)[number];

export class FakePanelRelay extends PanelRelay {
  private readonly modesBySimNumber = new Map<string, RelayMode>();

  constructor(private readonly transmitText: (text: NetworkText) => void) {
    super();
  }

  getMode(simNumber: string): RelayMode {
    return this.modesBySimNumber.get(simNumber) ?? 'ack';
  }

  setMode(simNumber: string, mode: RelayMode): void {
    this.modesBySimNumber.set(simNumber, mode);
  }

  override sendText({ to, text }: { to: string; text: string }): Promise<void> {
    if (this.getMode(to) === 'refuse') {
      return Promise.reject(
        new RelayError('relayRefused', `The relay mode of ${to} is "refuse"`)
      );
    }
    this.transmitText({ direction: 'toPanel', simNumber: to, text });
    return Promise.resolve();
  }
}
