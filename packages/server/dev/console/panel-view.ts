import type { Snapshot } from '../../src/protocol/index.js';
import { DEMO_PANELS } from '../seed/demo-data.js';
import type {
  PanelState,
  RelayMode,
  SimulatedPanel,
  Simulator,
} from '../simulator/index.js';
import { hasPower, isInPairingMode } from '../simulator/panel/snapshot.js';

type VisibleState = Pick<
  PanelState,
  | 'simNumber'
  | 'password'
  | 'masterCode'
  | 'settings'
  | 'numbers'
  | 'schedules'
  | 'failsUpgrades'
>;

interface PanelView extends Snapshot, VisibleState {
  /** The name in the seed. A panel does not know the name that the app shows. */
  name: string | null;
  zoneNames: string[];
  hasPower: boolean;
  isPaired: boolean;
  isInPairingMode: boolean;
  relayMode: RelayMode;
}

export function createPanelView(
  panel: SimulatedPanel,
  simulator: Simulator
): PanelView {
  const state = panel.getState();
  const { simNumber, password, masterCode, failsUpgrades } = state;
  const demoPanel = DEMO_PANELS.find(demo => demo.simNumber === simNumber);
  return {
    simNumber,
    password,
    masterCode,
    name: demoPanel?.name ?? null,
    zoneNames: demoPanel?.zoneNames ?? [],
    ...panel.getSnapshot(),
    hasPower: hasPower(state),
    isPaired: state.pairing !== null,
    isInPairingMode: isInPairingMode(state),
    relayMode: simulator.relay.getMode(simNumber),
    failsUpgrades,
    settings: state.settings,
    numbers: state.numbers,
    schedules: state.schedules,
  };
}
