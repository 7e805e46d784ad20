import NetInfo, {
  type NetInfoStateType,
} from '@react-native-community/netinfo';
import type { NetworkStatus, Unsubscribe } from './types';

// By default NetInfo on iOS requests a Google URL every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkStatus = {
  onChange(listener) {
    // isConnected is null while unknown, which must not block a disarm.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false)
    );
  },
};

/** Calls `listener` on a change between Wi-Fi, cellular and no network. */
export function onNetworkTypeChange(listener: () => void): Unsubscribe {
  let previousType: NetInfoStateType | undefined;
  return NetInfo.addEventListener(({ type }) => {
    const hasChanged = previousType !== undefined && type !== previousType;
    previousType = type;
    if (hasChanged) {
      listener();
    }
  });
}
