import { createStore, type StoreApi } from 'zustand';
import type { ConnectionStatus } from '../platform/types';

export interface ConnectionState {
  /** The phone has a network. */
  isOnline: boolean;
  /** The server answered the latest request. */
  isReachable: boolean;
  /**
   * False from a launch, a return to the foreground, a lost connection or a
   * failed list request until the next list response.
   */
  isPanelListCurrent: boolean;
  socketStatus: ConnectionStatus;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(
  socketStatus: ConnectionStatus
): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    isOnline: true,
    isReachable: true,
    isPanelListCurrent: false,
    socketStatus,
    clockOffsetMs: 0,
  }));
}

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isOnline || !state.isReachable;
}

/** True while the cached panels may have missed a change. */
export function selectIsStale(state: ConnectionState): boolean {
  return selectIsOffline(state) || !state.isPanelListCurrent;
}

/** True while the socket keeps the cache current. */
export function selectIsLive(state: ConnectionState): boolean {
  return state.socketStatus === 'connected' && !selectIsStale(state);
}

export function setServerTime(store: ConnectionStore, isoTime: string): void {
  store.setState({ clockOffsetMs: Date.parse(isoTime) - Date.now() });
}
