export * from './clocks.js';
export * from './fake-panel-relay.js';
export * from './simulated-panel.js';
export * from './simulator.js';
export * from './smtp-inbox.js';
export * from './text-network.js';
export {
  createPanelState,
  DEFAULT_MASTER_CODE,
  FACTORY_FIRMWARE_VERSION,
  type PanelOptions,
  type PanelState,
  type TextMessage,
} from './panel/state.js';
