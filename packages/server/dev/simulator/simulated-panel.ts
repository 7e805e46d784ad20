// One panel with all of its inputs. It communicates only through texts.
import type { Clock } from '../../src/clock/clock.js';
import {
  decodeCommand,
  decodeStoredNumberText,
  type PanelEvent,
  type PowerSource,
  type Snapshot,
} from '../../src/protocol/index.js';
import {
  applyArmAction,
  applySensorTrip,
  applyTamper,
  type ArmAction,
} from './panel/arming.js';
import { executeCommand } from './panel/commands.js';
import { switchPowerSource } from './panel/power.js';
import { sendReport } from './panel/reporting.js';
import { getSnapshot, hasPower, MINUTE_MS } from './panel/snapshot.js';
import {
  createOrigin,
  createPanelState,
  type Origin,
  type PanelContext,
  type PanelState,
  type TextMessage,
} from './panel/state.js';
import { findNextDeadline, runTransitionsUntil } from './panel/transitions.js';

const PAIRING_MODE_DURATION_MS = 5 * MINUTE_MS;

/**
 * Each method first runs the transitions that are due. An input returns false
 * when the panel rejects it: an empty battery, a wrong code or an unknown caller.
 */
export class SimulatedPanel {
  private readonly context: PanelContext;

  constructor(
    private readonly state: PanelState,
    private readonly clock: Clock,
    sendText: (message: TextMessage) => void
  ) {
    this.context = {
      state,
      sendText: (to, text) => sendText({ from: state.simNumber, to, text }),
    };
  }

  get simNumber(): string {
    return this.state.simNumber;
  }

  /** Returns a JSON-serialisable copy that the constructor accepts. */
  getState(): PanelState {
    this.runDueTransitions();
    return structuredClone(this.state);
  }

  getSnapshot(): Snapshot {
    this.runDueTransitions();
    return getSnapshot(this.state);
  }

  getNextDueTime(): Date | null {
    const deadline = findNextDeadline(this.state);
    return deadline && new Date(deadline.dueAt);
  }

  runDueTransitions(): void {
    runTransitionsUntil(this.context, this.clock.getTime().getTime());
  }

  /** Takes a server's command or a stored number's `<password> ARM|DISARM`. */
  receiveText({ from, text }: Omit<TextMessage, 'to'>): boolean {
    if (!this.prepareInput()) return false;
    const { pairing, provisionalPairing, password } = this.state;
    const keys = [pairing?.key, provisionalPairing?.key];
    const command = decodeCommand(
      text,
      keys.filter(key => key !== undefined)
    );
    if (command.ok) {
      executeCommand(this.context, command.message, from);
      return true;
    }
    const request = decodeStoredNumberText(text);
    if (request?.password !== password) return false;
    return this.acceptCaller(from, request.type, 'sms');
  }

  receiveCall(from: string, action: ArmAction): boolean {
    return this.prepareInput() && this.acceptCaller(from, action, 'call');
  }

  useKeypad(action: ArmAction, password: string): boolean {
    if (!this.prepareInput() || password !== this.state.password) return false;
    this.runArmAction(action, createOrigin('keypad'));
    return true;
  }

  /** An RFID tag only disarms. */
  presentRfidTag(): boolean {
    if (!this.prepareInput()) return false;
    this.runArmAction('disarm', createOrigin('rfid'));
    return true;
  }

  tripSensor(zone: number): boolean {
    if (!this.prepareInput()) return false;
    this.reportEvent(applySensorTrip(this.state, zone));
    return true;
  }

  tripTamperSwitch(): boolean {
    if (!this.prepareInput()) return false;
    this.reportEvent(applyTamper(this.state));
    return true;
  }

  startPairingMode(masterCode: string): boolean {
    if (!this.acceptMasterCode(masterCode)) return false;
    this.state.pairingModeEndsAt = this.state.time + PAIRING_MODE_DURATION_MS;
    return true;
  }

  changePassword(masterCode: string, password: string): boolean {
    if (!this.acceptMasterCode(masterCode)) return false;
    this.state.password = password;
    return true;
  }

  /** Erases the pairing and the configuration. Keeps the codes and the firmware. */
  resetToFactory(masterCode: string): boolean {
    if (!this.acceptMasterCode(masterCode)) return false;
    const { simNumber, password, firmwareVersion, backupStartedAt, time } =
      this.state;
    const options = { simNumber, password, masterCode, firmwareVersion };
    Object.assign(this.state, createPanelState(options, new Date(time)), {
      backupStartedAt,
    });
    return true;
  }

  setPowerSource(powerSource: PowerSource): void {
    this.runDueTransitions();
    switchPowerSource(this.context, powerSource);
    this.runDueTransitions();
  }

  /** While set, each upgrade ends as `failed`. */
  setUpgradeFailure(failsUpgrades: boolean): void {
    this.runDueTransitions();
    this.state.failsUpgrades = failsUpgrades;
  }

  /** Runs the due transitions and returns whether the panel has power. */
  private prepareInput(): boolean {
    this.runDueTransitions();
    return hasPower(this.state);
  }

  private acceptMasterCode(masterCode: string): boolean {
    return this.prepareInput() && masterCode === this.state.masterCode;
  }

  private acceptCaller(
    callerNumber: string,
    action: ArmAction,
    source: 'call' | 'sms'
  ): boolean {
    if (!this.state.numbers.some(({ number }) => number === callerNumber))
      return false;
    this.runArmAction(action, createOrigin(source, { callerNumber }));
    return true;
  }

  private runArmAction(action: ArmAction, origin: Origin): void {
    this.reportEvent(applyArmAction(this.state, action, origin));
  }

  private reportEvent(event: PanelEvent | null): void {
    if (event) sendReport(this.context, { event });
  }
}
