import type {
  Command,
  Invite,
  Member,
  Notification,
  Panel,
  PanelEvent,
  User,
} from '../src/services/types';

export const PANEL_ID = 'panel-1';
export const USER_ID = 'user-1';
export const TOKEN = 'token-1';
export const PASSWORD = '0888';

export const INTRUSION: Notification = {
  id: 'event-1',
  type: 'intrusion',
  panelId: PANEL_ID,
  panelName: 'Corner shop',
  zone: 3,
  zoneName: 'Kitchen window',
  at: '2027-01-11T01:14:00.000Z',
  timezone: 'Europe/Berlin',
};

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'sam@example.com',
    displayName: 'Sam',
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildPanel(overrides: Partial<Panel> = {}): Panel {
  return {
    id: PANEL_ID,
    name: 'Corner shop',
    siteType: 'shop',
    simNumber: '+447400123470',
    state: 'disarmed',
    delayEndsAt: null,
    exitDelaySec: 30,
    entryDelaySec: 20,
    sirenOn: true,
    powerSource: 'mains',
    backupMinutesLeft: null,
    firmwareVersion: '2.4.1',
    firmwareAvailable: null,
    firmwareStatus: 'idle',
    lastSeenAt: '2027-01-10T12:00:00.000Z',
    timezone: 'Europe/London',
    role: 'owner',
    revision: 1,
    isPaired: true,
    zones: [],
    memberCount: 1,
    alarmCallNumberCount: 1,
    smsNumberCount: 0,
    scheduleCount: 0,
    activeCommand: null,
    ...overrides,
  };
}

export function buildCommand(overrides: Partial<Command> = {}): Command {
  return {
    id: 'command-1',
    panelId: PANEL_ID,
    userId: USER_ID,
    type: 'arm',
    status: 'sent',
    payload: null,
    createdAt: '2027-01-10T12:00:00.000Z',
    expiresAt: '2027-01-10T12:01:00.000Z',
    resolvedAt: null,
    error: null,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<PanelEvent> = {}): PanelEvent {
  return {
    id: 'event-1',
    panelId: PANEL_ID,
    type: 'armed',
    zone: null,
    source: 'app',
    at: '2027-01-10T12:00:00.000Z',
    sequence: 1,
    actorName: null,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    userId: 'user-2',
    email: 'alex@example.com',
    displayName: 'Alex',
    role: 'member',
    joinedAt: '2027-01-02T09:00:00.000Z',
    ...overrides,
  };
}

/** The signed-in user as an owner. */
export function buildOwner(): Member {
  const { id, email, displayName } = buildUser();
  return buildMember({ userId: id, email, displayName, role: 'owner' });
}

export function buildInvite(): Invite {
  return {
    id: 'invite-1',
    code: 'ABCD-EFGH',
    panelId: PANEL_ID,
    email: 'robin@example.com',
    expiresAt: '2027-01-17T12:00:00.000Z',
    usedAt: null,
  };
}
