import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refreshEvents } from '../cache/eventCache';
import { refreshQueries } from '../cache/queryClient';
import { queryKeys } from '../cache/queryKeys';
import {
  deleteAccount,
  getAccount,
  listSessions,
  revokeSession,
  updateAccount,
} from '../services/account';
import type { Session, User } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';

export function useAccount(): UseQueryResult<User> {
  const { api } = useSessionScope();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: () => getAccount(api),
  });
}

export function useUpdateDisplayName(): UseMutationResult<
  User,
  Error,
  { displayName: string }
> {
  const { api, queryClient } = useSessionScope();
  return useMutation({
    mutationFn: body => updateAccount(api, body),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      queryClient.setQueryData(queryKeys.account, user);
      void refreshEvents(queryClient);
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, sessionStore } = useSessionScope();
  return useMutation({
    async mutationFn() {
      await deleteAccount(api);
      await sessionStore.getState().signOut();
    },
  });
}

export function useSessions(): UseQueryResult<Session[]> {
  const { api } = useSessionScope();
  return useQuery({
    queryKey: queryKeys.sessions,
    queryFn: () => listSessions(api),
  });
}

export function useRevokeSession(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useSessionScope();
  return useMutation({
    mutationFn: sessionId => revokeSession(api, sessionId),
    onSuccess: () =>
      refreshQueries(queryClient, { queryKey: queryKeys.sessions }),
  });
}
