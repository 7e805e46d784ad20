import { createStore, type StoreApi } from 'zustand';
import type { ConnectionStatus } from '../platform/types';

export interface ConnectionState {
  /** The phone has a network. */
  isOnline: boolean;
  /** The server answered the latest request. */
  isReachable: boolean;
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
    socketStatus,
    clockOffsetMs: 0,
  }));
}

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isOnline || !state.isReachable;
}

/** True while the socket keeps the cache current. */
export function selectIsLive(state: ConnectionState): boolean {
  return state.socketStatus === 'connected' && !selectIsOffline(state);
}

export function setServerTime(store: ConnectionStore, isoTime: string): void {
  store.setState({ clockOffsetMs: Date.parse(isoTime) - Date.now() });
}
