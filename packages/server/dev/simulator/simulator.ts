// A set of simulated panels, connected to a server through the fake relay.
import type { Clock } from '../../src/clock/clock.js';
import { FakePanelRelay, type RelayMode } from './fake-panel-relay.js';
import {
  createPanelState,
  type PanelOptions,
  type PanelState,
} from './panel/state.js';
import { SimulatedPanel } from './simulated-panel.js';
import {
  TextNetwork,
  type NetworkText,
  type TextAction,
} from './text-network.js';

/** The sender of the server's texts. Ofcom reserves this range for fiction. */
export const RELAY_NUMBER = '+447700900000';

const LOGGED_TEXT_COUNT = 100;

type ServerReceiver = (message: {
  from: string;
  text: string;
}) => Promise<void>;

interface LoggedText extends NetworkText {
  at: Date;
  action: TextAction;
}

export interface SavedPanel {
  state: PanelState;
  relayMode: RelayMode;
}

export class Simulator {
  readonly network = new TextNetwork(text => this.receiveText(text));
  readonly relay = new FakePanelRelay(text => this.transmitText(text));
  private readonly panelsBySimNumber = new Map<string, SimulatedPanel>();
  private readonly textsBySimNumber = new Map<string, LoggedText[]>();
  private serverReceiver: ServerReceiver | null = null;

  constructor(
    private readonly clock: Clock,
    savedPanels: SavedPanel[] = []
  ) {
    for (const savedPanel of savedPanels) this.restorePanel(savedPanel);
  }

  /** Sets the recipient of the panels' texts, replacing the previous one. */
  connectServer(receiver: ServerReceiver): void {
    this.serverReceiver = receiver;
  }

  /** Adds an unpaired panel, replacing any panel with the same SIM number. */
  addPanel(options: PanelOptions): SimulatedPanel {
    const state = createPanelState(options, this.clock.getTime());
    return this.restorePanel({ state, relayMode: 'ack' });
  }

  /** Moves `panel` to `simNumber`. It keeps its pairing and its configuration. */
  replaceSimCard(panel: SimulatedPanel, simNumber: string): SimulatedPanel {
    const state = { ...panel.getState(), simNumber };
    this.panelsBySimNumber.delete(panel.simNumber);
    return this.restorePanel({ state, relayMode: 'ack' });
  }

  findPanel(simNumber: string): SimulatedPanel | undefined {
    return this.panelsBySimNumber.get(simNumber);
  }

  getPanels(): SimulatedPanel[] {
    return [...this.panelsBySimNumber.values()];
  }

  /** Returns the latest texts of `simNumber` in both directions, oldest first. */
  getTexts(simNumber: string): LoggedText[] {
    return this.textsBySimNumber.get(simNumber) ?? [];
  }

  /** Returns JSON-serialisable data that the constructor accepts. */
  exportPanels(): SavedPanel[] {
    return this.getPanels().map(panel => ({
      state: panel.getState(),
      relayMode: this.relay.getMode(panel.simNumber),
    }));
  }

  /** Returns Infinity when no panel has a deadline. */
  getMillisecondsUntilDue(): number {
    const dueAt = this.getPanels().reduce(
      (earliest, panel) =>
        Math.min(earliest, panel.getNextDueTime()?.getTime() ?? Infinity),
      Infinity
    );
    return Math.max(0, dueAt - this.clock.getTime().getTime());
  }

  runDueTransitions(): void {
    for (const panel of this.getPanels()) panel.runDueTransitions();
  }

  private restorePanel({ state, relayMode }: SavedPanel): SimulatedPanel {
    const { simNumber } = state;
    const panel = new SimulatedPanel(state, this.clock, ({ text }) =>
      this.transmitText({ direction: 'toServer', simNumber, text })
    );
    this.panelsBySimNumber.set(simNumber, panel);
    this.relay.setMode(simNumber, relayMode);
    return panel;
  }

  private transmitText(text: NetworkText): void {
    const isSilent = this.relay.getMode(text.simNumber) === 'silent';
    const action = isSilent ? 'drop' : this.network.sendText(text);
    const loggedText = { ...text, action, at: this.clock.getTime() };
    this.textsBySimNumber.set(
      text.simNumber,
      [...this.getTexts(text.simNumber), loggedText].slice(-LOGGED_TEXT_COUNT)
    );
  }

  private async receiveText({
    direction,
    simNumber,
    text,
  }: NetworkText): Promise<void> {
    if (direction === 'toPanel') {
      this.findPanel(simNumber)?.receiveText({ from: RELAY_NUMBER, text });
      return;
    }
    if (!this.serverReceiver)
      throw new Error(`No server is connected for the text from ${simNumber}`);
    await this.serverReceiver({ from: simNumber, text });
  }
}
