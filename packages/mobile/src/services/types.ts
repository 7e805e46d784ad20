// Short names for the types generated from the server's openapi.json.

import type { components } from './schema';

type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Session = Schemas['Session'];
export type Panel = Schemas['Panel'];
export type Command = Schemas['Command'];
export type CommandError = Schemas['CommandError'];
export type PanelEvent = Schemas['PanelEvent'];
export type EventPage = Schemas['EventPage'];
export type ContactNumber = Schemas['ContactNumber'];
export type Schedule = Schemas['Schedule'];
export type Member = Schemas['Member'];
export type Invite = Schemas['Invite'];
export type Notification = Schemas['Notification'];
export type ServerEvents = Schemas['ServerEvents'];
export type ApiError = Schemas['ApiError'];
export type ErrorCode = Schemas['ErrorCode'];

export type SiteType = Panel['siteType'];
export type Role = Panel['role'];
export type FirmwareStatus = Panel['firmwareStatus'];
export type Zone = Panel['zones'][number];
export type CommandType = Command['type'];
export type ArmingType = Extract<CommandType, 'arm' | 'disarm'>;
export type EventType = PanelEvent['type'];
export type ContactKind = ContactNumber['kind'];

export type ScheduleEntry = Omit<Schedule, 'id'>;

export type PanelSettings = Pick<
  Panel,
  | 'name'
  | 'siteType'
  | 'exitDelaySec'
  | 'entryDelaySec'
  | 'sirenOn'
  | 'timezone'
>;

export interface EventFilter {
  panelId?: string;
  type?: EventType;
}
