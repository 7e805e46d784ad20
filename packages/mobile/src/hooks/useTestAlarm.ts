import { type UseMutationResult } from '@tanstack/react-query';
import { sendTestAlarm } from '../services/account';
import { AppError } from '../services/errors';
import { useSessionScope, type SessionScope } from '../stores/sessionScope';
import { useAlarmReadiness } from './useNotifications';
import { useSingleFlightMutation } from './useSingleFlightMutation';

export const TEST_ALARM_TIMEOUT_MS = 30_000;

function measureTestAlarm({
  api,
  platform,
}: SessionScope): Promise<{ durationMs: number }> {
  const startedAt = Date.now();
  let stopWaiting: () => void;

  return new Promise<{ durationMs: number }>((resolve, reject) => {
    const request = sendTestAlarm(api);
    request.catch(reject);
    // The push can arrive before the response that names its id.
    const unsubscribe = platform.push.onMessage(({ id }) => {
      const durationMs = Date.now() - startedAt;
      request.then(({ notificationId }) => {
        if (notificationId === id) {
          resolve({ durationMs });
        }
      }, reject);
    });
    const timer = setTimeout(() => {
      const message = `No test push within ${TEST_ALARM_TIMEOUT_MS} ms`;
      reject(new AppError('testAlarmTimedOut', message));
    }, TEST_ALARM_TIMEOUT_MS);
    stopWaiting = () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }).finally(() => stopWaiting());
}

/** Succeeds when the test push has reached this phone. */
export function useTestAlarm(): UseMutationResult<
  { durationMs: number },
  Error,
  void
> {
  const scope = useSessionScope();
  const { refetch: refetchReadiness } = useAlarmReadiness();
  return useSingleFlightMutation({
    mutationFn: () => measureTestAlarm(scope),
    // The volume keys change a setting without a return to the foreground.
    onMutate: () => void refetchReadiness(),
  });
}
