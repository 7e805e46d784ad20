import { buildCommandText } from '../services/commands';
import { pairPanel, reconnectPanel } from '../services/panels';
import type { Command, SiteType } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';
import { useCommand, type CommandFlow } from './useCommand';

interface PairingInput {
  simNumber: string;
  password: string;
}

interface NewPanelInput extends PairingInput {
  name: string;
  siteType: SiteType;
}

/** The password comes from a form, and is stored once the panel accepts it. */
function usePairingCommand<Input extends PairingInput>(
  sendRequest: (input: Input, commandText: string) => Promise<Command>
): CommandFlow<Input> {
  const { passwords } = useSessionScope();
  return useCommand(async (input: Input, followRequest) => {
    const command = await followRequest(
      sendRequest(input, buildCommandText(input.password, 'pair'))
    );
    if (command.panelId !== null) {
      // The panel is paired either way. The PIN pad asks for a missing password.
      await passwords
        .savePassword(command.panelId, input.password)
        .catch(() => undefined);
    }
    return command;
  });
}

export function usePairPanel(): CommandFlow<NewPanelInput> {
  const { api } = useSessionScope();
  return usePairingCommand(
    ({ name, siteType, simNumber }: NewPanelInput, commandText) =>
      pairPanel(api, {
        name,
        siteType,
        simNumber,
        timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        commandText,
      })
  );
}

export function useReconnectPanel(panelId: string): CommandFlow<PairingInput> {
  const { api } = useSessionScope();
  return usePairingCommand(({ simNumber }, commandText) =>
    reconnectPanel(api, panelId, { simNumber, commandText })
  );
}
