import { type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import {
  requestCode,
  revokeCurrentSession,
  verifyCode,
} from '../services/auth';
import { hasErrorCode } from '../services/errors';
import type { SessionState } from '../stores/session';
import { useSessionScope } from '../stores/sessionScope';
import { useSingleFlightMutation } from './useSingleFlightMutation';

interface SessionStatus extends Pick<
  SessionState,
  'status' | 'error' | 'wasRevoked' | 'isStillListed'
> {
  /** Reads the secure store again. */
  restoreSession: () => void;
}

export function useSession(): SessionStatus {
  const { sessionStore } = useSessionScope();
  const { status, error, wasRevoked, isStillListed, restore } =
    useStore(sessionStore);
  return {
    status,
    error,
    wasRevoked,
    isStillListed,
    restoreSession: () => void restore(),
  };
}

export function useRequestCode(): UseMutationResult<
  { challengeId: string },
  Error,
  { email: string }
> {
  const { api } = useSessionScope();
  return useSingleFlightMutation({
    mutationFn: body => requestCode(api, body),
  });
}

export function useVerifyCode(): UseMutationResult<
  void,
  Error,
  { challengeId: string; code: string }
> {
  const { api, platform, sessionStore } = useSessionScope();
  return useSingleFlightMutation({
    async mutationFn(challenge) {
      const { token, user } = await verifyCode(api, {
        ...challenge,
        deviceName: platform.device.deviceName,
      });
      await sessionStore.getState().signIn({ token, userId: user.id });
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, sessionStore } = useSessionScope();
  return useSingleFlightMutation({
    async mutationFn() {
      await sessionStore.getState().signOut();
      // No restoreSession: it would need the token, which must not stay on the phone.
      revokeCurrentSession(api).catch((error: unknown) =>
        sessionStore.setState(({ session }) => ({
          isStillListed: !session && !hasErrorCode(error, 'unauthorized'),
        }))
      );
    },
  });
}
