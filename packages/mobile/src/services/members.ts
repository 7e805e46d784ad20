import { readBody, type ApiClient } from './client';
import type { Member } from './types';

export function listMembers(api: ApiClient, id: string): Promise<Member[]> {
  return readBody(
    api.GET('/panels/{id}/members', { params: { path: { id } } })
  );
}

export async function promoteMember(
  api: ApiClient,
  id: string,
  userId: string
): Promise<void> {
  await api.PATCH('/panels/{id}/members/{userId}', {
    params: { path: { id, userId } },
    body: { role: 'owner' },
  });
}

export async function removeMember(
  api: ApiClient,
  id: string,
  userId: string
): Promise<void> {
  await api.DELETE('/panels/{id}/members/{userId}', {
    params: { path: { id, userId } },
  });
}

export async function leavePanel(api: ApiClient, id: string): Promise<void> {
  await api.DELETE('/panels/{id}/membership', { params: { path: { id } } });
}
