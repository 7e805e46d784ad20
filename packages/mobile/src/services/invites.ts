import { readBody, type ApiClient } from './client';
import type { Invite, Panel } from './types';

export function listInvites(api: ApiClient, id: string): Promise<Invite[]> {
  return readBody(
    api.GET('/panels/{id}/invites', { params: { path: { id } } })
  );
}

export function createInvite(
  api: ApiClient,
  id: string,
  body: { email: string }
): Promise<Invite> {
  return readBody(
    api.POST('/panels/{id}/invites', { params: { path: { id } }, body })
  );
}

export async function revokeInvite(
  api: ApiClient,
  id: string,
  inviteId: string
): Promise<void> {
  await api.DELETE('/panels/{id}/invites/{inviteId}', {
    params: { path: { id, inviteId } },
  });
}

export function acceptInvite(
  api: ApiClient,
  body: { code: string }
): Promise<Panel> {
  return readBody(api.POST('/invites/accept', { body }));
}
