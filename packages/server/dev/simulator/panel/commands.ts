// Executes the commands that a server sends.
import {
  encodePanelMessage,
  type Instruction,
  type PanelError,
  type ReceivedCommand,
} from '../../../src/protocol/index.js';
import { applyArmAction } from './arming.js';
import { startUpgrade } from './firmware.js';
import {
  resendReports,
  sendReport,
  sendReportTo,
  type ReportSections,
} from './reporting.js';
import { isInPairingMode } from './snapshot.js';
import { createOrigin, type PanelContext, type PanelState } from './state.js';

type AnsweredInstruction = Exclude<
  Instruction,
  { type: 'pair' | 'resend' | 'unpair' }
>;

/** Records the id until its command expires. Returns false for a repeated id. */
function recordCommandId(state: PanelState, command: ReceivedCommand): boolean {
  const { commandId, expiresAt } = command;
  if (state.receivedCommands.some(entry => entry.commandId === commandId))
    return false;
  state.receivedCommands = [
    ...state.receivedCommands.filter(entry => entry.expiresAt > state.time),
    { commandId, expiresAt: expiresAt.getTime() },
  ];
  return true;
}

/** Pairing mode is checked before the password, so a refusal does not confirm a guess. */
function findRefusal(
  state: PanelState,
  { instruction, expiresAt }: ReceivedCommand
): PanelError | null {
  if (state.time >= expiresAt.getTime()) return 'expired';
  if (instruction.type === 'pair' && state.pairing && !isInPairingMode(state))
    return 'notInPairingMode';
  if ('password' in instruction && instruction.password !== state.password)
    return 'wrongPassword';
  return null;
}

function executePair(
  context: PanelContext,
  command: ReceivedCommand,
  sender: string,
  timezone: string
): void {
  const { state } = context;
  const { commandId, pairingKey } = command;
  const error = findRefusal(state, command);
  if (error) {
    const refusal = { kind: 'pairingRefusal', commandId, error } as const;
    context.sendText(sender, encodePanelMessage(refusal, pairingKey));
    return;
  }
  state.settings.timezone = timezone;
  state.provisionalPairing = {
    key: pairingKey,
    relayNumber: sender,
    lastSequence: 0,
    retainedReports: [],
    pendingRepeats: [],
  };
  sendReportTo(context, state.provisionalPairing, {
    reply: { commandId, error: null },
    settings: state.settings,
  });
}

function confirmProvisionalKey(state: PanelState, pairingKey: string): void {
  if (state.provisionalPairing?.key !== pairingKey) return;
  state.pairing = state.provisionalPairing;
  state.provisionalPairing = null;
  state.pairingModeEndsAt = null;
}

/** Returns the sections of the reply. A `reply` section is a refusal. */
function applyInstruction(
  state: PanelState,
  instruction: AnsweredInstruction,
  commandId: string
): ReportSections {
  const origin = createOrigin('app', { commandId });
  switch (instruction.type) {
    case 'arm':
    case 'disarm':
      return { event: applyArmAction(state, instruction.type, origin) };
    case 'settings':
      state.settings = instruction.settings;
      return { settings: state.settings };
    case 'numbers':
      state.numbers = instruction.numbers;
      return { numbers: state.numbers };
    case 'schedules':
      state.schedules = instruction.schedules;
      return { schedules: state.schedules };
    case 'firmware': {
      const error = startUpgrade(state, instruction.version, origin);
      return error ? { reply: { commandId, error } } : {};
    }
    case 'status': {
      const { settings, numbers, schedules } = state;
      return instruction.includeConfiguration
        ? { settings, numbers, schedules }
        : {};
    }
  }
}

export function executeCommand(
  context: PanelContext,
  command: ReceivedCommand,
  sender: string
): void {
  const { state } = context;
  const { commandId, instruction, pairingKey } = command;
  if (!recordCommandId(state, command)) return;
  if (instruction.type === 'pair') {
    executePair(context, command, sender, instruction.timezone);
    return;
  }

  confirmProvisionalKey(state, pairingKey);
  const error = findRefusal(state, command);
  if (error) {
    sendReport(context, { reply: { commandId, error } });
  } else if (instruction.type === 'unpair') {
    state.pairing = null;
  } else if (instruction.type === 'resend') {
    if (state.pairing)
      resendReports(context, state.pairing, instruction.sequences);
  } else {
    sendReport(context, {
      reply: { commandId, error: null },
      ...applyInstruction(state, instruction, commandId),
    });
  }
}
