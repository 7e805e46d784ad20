import { readStoredSession } from '../../stores/session';
import type { PlatformServices } from '../types';

/** Connects without a user interface, after a reboot or an app update. */
export async function restoreConnection({
  secureStore,
  push,
}: Pick<PlatformServices, 'secureStore' | 'push'>): Promise<void> {
  const session = await readStoredSession(secureStore);
  if (session !== null) {
    await push.register(session.token);
  }
}
