import type { EventFilter } from '../services/types';

export type PanelResource =
  'numbers' | 'schedules' | 'members' | 'invites' | 'events';

export const queryKeys = {
  account: ['account'],
  sessions: ['sessions'],
  panels: ['panels'],
  panelResources: ['panel'],
  events: ['events'],
  latestEvents: ['latestEvents'],
  commands: ['commands'],
  notificationPermission: ['notificationPermission'],
  alarmReadiness: ['alarmReadiness'],
} as const;

export function getPanelResourceKey(
  panelId: string,
  resource: PanelResource
): readonly [string, string, PanelResource] {
  return [...queryKeys.panelResources, panelId, resource];
}

export function getEventsKey(
  filter: EventFilter,
  pageSize: number
): readonly [string, EventFilter, number] {
  return [...queryKeys.events, filter, pageSize];
}

export function getCommandKey(commandId: string): readonly [string, string] {
  return [...queryKeys.commands, commandId];
}
