import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refreshEvents } from '../cache/eventCache';
import { refreshQueries } from '../cache/queryClient';
import { getPanelResourceKey, type PanelResource } from '../cache/queryKeys';
import type { ApiClient } from '../services/client';
import {
  acceptInvite,
  createInvite,
  listInvites,
  revokeInvite,
} from '../services/invites';
import { listMembers, promoteMember, removeMember } from '../services/members';
import type { Invite, Member, Panel } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';
import { useSingleFlightMutation } from './useSingleFlightMutation';

/** A mutation that stays pending until `resource` shows its result. */
function useResourceMutation<Input, Output>(
  panelId: string,
  resource: PanelResource,
  sendRequest: (
    api: ApiClient,
    panelId: string,
    input: Input
  ) => Promise<Output>
): UseMutationResult<Output, Error, Input> {
  const { api, queryClient } = useSessionScope();
  return useSingleFlightMutation({
    mutationFn: input => sendRequest(api, panelId, input),
    onSuccess: () =>
      refreshQueries(queryClient, {
        queryKey: getPanelResourceKey(panelId, resource),
      }),
  });
}

export function useMembers(panelId: string): UseQueryResult<Member[]> {
  const { api } = useSessionScope();
  return useQuery({
    queryKey: getPanelResourceKey(panelId, 'members'),
    queryFn: () => listMembers(api, panelId),
  });
}

export function useRemoveMember(
  panelId: string
): UseMutationResult<void, Error, string> {
  return useResourceMutation(panelId, 'members', removeMember);
}

export function usePromoteMember(
  panelId: string
): UseMutationResult<void, Error, string> {
  return useResourceMutation(panelId, 'members', promoteMember);
}

export function useInvites(panelId: string): UseQueryResult<Invite[]> {
  const { api } = useSessionScope();
  return useQuery({
    queryKey: getPanelResourceKey(panelId, 'invites'),
    queryFn: () => listInvites(api, panelId),
  });
}

export function useCreateInvite(
  panelId: string
): UseMutationResult<Invite, Error, { email: string }> {
  return useResourceMutation(panelId, 'invites', createInvite);
}

export function useRevokeInvite(
  panelId: string
): UseMutationResult<void, Error, string> {
  return useResourceMutation(panelId, 'invites', revokeInvite);
}

export function useAcceptInvite(): UseMutationResult<
  Panel,
  Error,
  { code: string }
> {
  const { api, panelCache, queryClient } = useSessionScope();
  return useSingleFlightMutation({
    mutationFn: body => acceptInvite(api, body),
    onSuccess(panel) {
      panelCache.storePanel(panel);
      void refreshEvents(queryClient, { panelId: panel.id });
    },
  });
}
