// What an owner stores on the panel. Nothing changes until it acknowledges.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { refreshQueries } from '../cache/queryClient';
import { getPanelResourceKey } from '../cache/queryKeys';
import { sendWithPassword } from '../commands/sendWithPassword';
import { createCommand } from '../services/commands';
import { AppError } from '../services/errors';
import { listNumbers, saveNumbers } from '../services/numbers';
import { listSchedules, saveSchedules } from '../services/schedules';
import type {
  Command,
  ContactNumber,
  PanelSettings,
  Schedule,
  ScheduleEntry,
} from '../services/types';
import { useSessionScope } from '../stores/sessionScope';
import { findUpgradeError } from '../validation/firmware';
import { useCommand, type CommandFlow } from './useCommand';

export function useNumbers(
  panelId: string
): UseQueryResult<ContactNumber[] | null> {
  const { api } = useSessionScope();
  return useQuery({
    queryKey: getPanelResourceKey(panelId, 'numbers'),
    queryFn: () => listNumbers(api, panelId),
  });
}

export function useSchedules(
  panelId: string
): UseQueryResult<Schedule[] | null> {
  const { api } = useSessionScope();
  return useQuery({
    queryKey: getPanelResourceKey(panelId, 'schedules'),
    queryFn: () => listSchedules(api, panelId),
  });
}

function useSaveList<Item>(
  panelId: string,
  type: 'numbers' | 'schedules',
  sendRequest: (items: Item[], commandText: string) => Promise<Command>
): CommandFlow<Item[]> {
  const scope = useSessionScope();
  return useCommand((items: Item[], followRequest) =>
    sendWithPassword(scope, { panelId, type }, async commandText => {
      const command = await followRequest(sendRequest(items, commandText));
      await refreshQueries(scope.queryClient, {
        queryKey: getPanelResourceKey(panelId, type),
      });
      return command;
    })
  );
}

export function useSaveNumbers(panelId: string): CommandFlow<ContactNumber[]> {
  const { api } = useSessionScope();
  return useSaveList(panelId, 'numbers', (numbers, commandText) =>
    saveNumbers(api, panelId, { numbers, commandText })
  );
}

export function useSaveSchedules(
  panelId: string
): CommandFlow<ScheduleEntry[]> {
  const { api } = useSessionScope();
  return useSaveList(panelId, 'schedules', (schedules, commandText) =>
    saveSchedules(api, panelId, { schedules, commandText })
  );
}

export function useSaveSettings(
  panelId: string
): CommandFlow<Partial<PanelSettings>> {
  const scope = useSessionScope();
  const type = 'settings';
  return useCommand((payload: Partial<PanelSettings>, followRequest) =>
    sendWithPassword(scope, { panelId, type }, commandText =>
      followRequest(
        createCommand(scope.api, panelId, { type, commandText, payload })
      )
    )
  );
}

export function useUpgradeFirmware(panelId: string): CommandFlow<void> {
  const scope = useSessionScope();
  const type = 'firmware';
  return useCommand<void>((_input, followRequest) => {
    // Checked here too, so that a refused upgrade requests no password.
    const panel = scope.panelCache.getPanel(panelId);
    const upgradeError = panel && findUpgradeError(panel);
    if (upgradeError) {
      throw new AppError(upgradeError, `Panel ${panelId} cannot upgrade`);
    }
    return sendWithPassword(scope, { panelId, type }, commandText =>
      followRequest(createCommand(scope.api, panelId, { type, commandText }))
    );
  });
}
