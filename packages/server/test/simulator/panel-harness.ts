// A simulated panel on a manual clock, with the server's side of the protocol.
import { randomBytes, randomUUID } from 'node:crypto';
import {
  createPanelState,
  ManualClock,
  RELAY_NUMBER,
  SimulatedPanel,
  type PanelOptions,
  type PanelState,
  type TextMessage,
} from '../../dev/simulator/index.js';
import {
  decodePanelMessage,
  encodeCommand,
  PAIRING_KEY_BYTES,
  type Instruction,
} from '../../src/protocol/index.js';

export const SIM_NUMBER = '+447700900101';
export const password = '0888';

type Options = Partial<PanelOptions> & { startTime?: string };

export function createPairingKey() {
  return randomBytes(PAIRING_KEY_BYTES).toString('base64url');
}

export class PanelHarness {
  readonly key = createPairingKey();
  readonly clock: ManualClock;
  device: SimulatedPanel;
  sentTexts: TextMessage[] = [];

  constructor({
    startTime = '2027-01-11T12:00:00Z',
    ...options
  }: Options = {}) {
    this.clock = new ManualClock(new Date(startTime));
    this.device = this.createDevice(
      createPanelState(
        { simNumber: SIM_NUMBER, password, ...options },
        this.clock.getTime()
      )
    );
  }

  /** Returns a panel that has sent reports 1 and 2, with `sentTexts` cleared. */
  static createPaired(options: Options = {}) {
    const panel = new PanelHarness(options);
    panel.sendCommand({ type: 'pair', password, timezone: 'Europe/Berlin' });
    panel.sendCommand({ type: 'status', includeConfiguration: false });
    panel.sentTexts = [];
    return panel;
  }

  static createArmed(options: Options = {}) {
    const panel = PanelHarness.createPaired(options);
    panel.device.useKeypad('arm', password);
    panel.advanceTime(30);
    panel.sentTexts = [];
    return panel;
  }

  /** Returns a command that expires in 60 s, without sending it. */
  createCommand(instruction: Instruction, key = this.key) {
    const commandId = randomUUID();
    const expiresAt = new Date(this.clock.getTime().getTime() + 60_000);
    const text = encodeCommand({ commandId, expiresAt, instruction }, key);
    return { commandId, from: RELAY_NUMBER, text };
  }

  /** Returns the command id. */
  sendCommand(instruction: Instruction, key = this.key) {
    const command = this.createCommand(instruction, key);
    this.device.receiveText(command);
    return command.commandId;
  }

  advanceTime(seconds: number) {
    this.clock.advanceTime(seconds * 1000);
    this.device.runDueTransitions();
  }

  restartFromJson() {
    const json = JSON.stringify(this.device.getState());
    this.device = this.createDevice(JSON.parse(json));
  }

  /** Returns the sent messages that `key` signs. */
  getMessages(key = this.key) {
    return this.sentTexts
      .map(({ text }) => decodePanelMessage(text, key))
      .flatMap(result => (result.ok ? [result.message] : []));
  }

  getReports(key = this.key) {
    return this.getMessages(key).filter(message => message.kind === 'report');
  }

  getEvents() {
    return this.getReports().flatMap(({ event, at }) =>
      event ? [{ ...event, at: at.toISOString() }] : []
    );
  }

  private createDevice(state: PanelState) {
    return new SimulatedPanel(state, this.clock, text =>
      this.sentTexts.push(text)
    );
  }
}
