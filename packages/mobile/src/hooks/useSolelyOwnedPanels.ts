// Finds the panels whose only owner is the signed-in user.

import { useQueries } from '@tanstack/react-query';
import { getPanelResourceKey } from '../cache/queryKeys';
import { listMembers } from '../services/members';
import type { Member, Panel } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';

interface SolelyOwnedPanels {
  /** Undefined until the server has answered: a cached list can be outdated. */
  data: Panel[] | undefined;
  error: Error | null;
  refetch: () => void;
}

function countOwners(members: Member[]): number {
  return members.filter(({ role }) => role === 'owner').length;
}

export function useSolelyOwnedPanels(panels: Panel[]): SolelyOwnedPanels {
  const { api } = useSessionScope();
  const ownedPanels = panels.filter(({ role }) => role === 'owner');
  const sharedPanels = ownedPanels.filter(({ memberCount }) => memberCount > 1);
  const queries = useQueries({
    queries: sharedPanels.map(({ id }) => ({
      queryKey: getPanelResourceKey(id, 'members'),
      queryFn: () => listMembers(api, id),
    })),
  });

  const coOwnedPanels = sharedPanels.filter(
    (_panel, index) => countOwners(queries[index]?.data ?? []) > 1
  );
  const isLoaded = queries.every(
    query => query.isFetchedAfterMount && query.isSuccess
  );
  return {
    data: isLoaded
      ? ownedPanels.filter(panel => !coOwnedPanels.includes(panel))
      : undefined,
    error: queries.find(query => query.error)?.error ?? null,
    refetch: () => queries.forEach(query => void query.refetch()),
  };
}
