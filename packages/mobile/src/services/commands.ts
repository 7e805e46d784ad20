import { readBody, type ApiClient } from './client';
import type { ArmingType, Command, CommandType, PanelSettings } from './types';

type CommandRequest = { commandText: string } & (
  | { type: ArmingType | 'firmware' }
  | { type: 'settings'; payload: Partial<PanelSettings> }
);

/** For arm and disarm, this is also the whole text of the SMS fallback. */
export function buildCommandText(password: string, type: CommandType): string {
  return `${password} ${type.toUpperCase()}`;
}

export function isCommandResolved({ status }: Command): boolean {
  return status !== 'pending' && status !== 'sent';
}

export function createCommand(
  api: ApiClient,
  id: string,
  body: CommandRequest
): Promise<Command> {
  return readBody(
    api.POST('/panels/{id}/commands', { params: { path: { id } }, body })
  );
}

export function getCommand(api: ApiClient, id: string): Promise<Command> {
  return readBody(api.GET('/commands/{id}', { params: { path: { id } } }));
}

/** Polls one panel, or all of the user's panels without `panelId`. */
export async function pollStatus(
  api: ApiClient,
  panelId?: string
): Promise<void> {
  await api.POST('/status-polls', { body: { panelId } });
}
