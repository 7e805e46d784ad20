import type { Invite, Member } from '../src/services/types';
import { buildUser, PANEL_ID } from './fixtures';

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
