// Transitions between disarmed, exitDelay, armed, entryDelay and alarm. Each
// returns the event to report, or null when the state does not change.
import type { PanelEvent, ReportedState } from '../../../src/protocol/index.js';
import { sendReport } from './reporting.js';
import {
  createEvent,
  createOrigin,
  type Origin,
  type PanelState,
  type TimedTransition,
} from './state.js';

export type ArmAction = 'arm' | 'disarm';

function setArmState(state: PanelState, armState: ReportedState): void {
  state.armState = armState;
  state.delay = null;
}

function armPanel(state: PanelState, origin: Origin): PanelEvent | null {
  if (state.armState !== 'disarmed') return null;
  const event = createEvent('armed', origin);
  const { exitDelaySec } = state.settings;
  if (exitDelaySec === 0) {
    setArmState(state, 'armed');
    return event;
  }
  state.armState = 'exitDelay';
  state.delay = { endsAt: state.time + exitDelaySec * 1000, event };
  return createEvent('exitStarted', origin);
}

function disarmPanel(state: PanelState, origin: Origin): PanelEvent | null {
  if (state.armState === 'disarmed') return null;
  setArmState(state, 'disarmed');
  return createEvent('disarmed', origin);
}

export function applyArmAction(
  state: PanelState,
  action: ArmAction,
  origin: Origin
): PanelEvent | null {
  return action === 'arm'
    ? armPanel(state, origin)
    : disarmPanel(state, origin);
}

/** During an alarm, each further trip is another intrusion. */
export function applySensorTrip(
  state: PanelState,
  zone: number
): PanelEvent | null {
  if (state.armState !== 'armed' && state.armState !== 'alarm') return null;
  const origin = createOrigin('panel');
  const event = createEvent('intrusion', origin, zone);
  const { entryDelaySec } = state.settings;
  if (state.armState === 'alarm' || entryDelaySec === 0) {
    setArmState(state, 'alarm');
    return event;
  }
  state.armState = 'entryDelay';
  state.delay = { endsAt: state.time + entryDelaySec * 1000, event };
  return createEvent('entryStarted', origin, zone);
}

/** The tamper switch raises the alarm in every state, including disarmed. */
export function applyTamper(state: PanelState): PanelEvent {
  setArmState(state, 'alarm');
  return createEvent('tamper');
}

export const delayEnd: TimedTransition = {
  getDueAt: state => state.delay?.endsAt ?? null,
  run(context) {
    const { state } = context;
    const event = state.delay?.event;
    setArmState(state, state.armState === 'exitDelay' ? 'armed' : 'alarm');
    sendReport(context, { event });
  },
};
