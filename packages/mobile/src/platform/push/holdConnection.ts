import { readStoredSession } from '../../stores/session';
import type { PlatformServices } from '../types';

/**
 * The task of ConnectionService.kt. Connects without a user interface after a
 * reboot, an app update or the death of the process. Never resolves: timers
 * run in the background until the service finishes the task.
 */
export async function holdConnection({
  secureStore,
  push,
}: Pick<PlatformServices, 'secureStore' | 'push'>): Promise<never> {
  const session = await readStoredSession(secureStore);
  await (session === null ? push.unregister() : push.register(session.token));
  return new Promise(() => {});
}
