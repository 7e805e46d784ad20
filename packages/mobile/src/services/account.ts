import { readBody, type ApiClient } from './client';
import type { Session, User } from './types';

export function getAccount(api: ApiClient): Promise<User> {
  return readBody(api.GET('/account'));
}

export function updateAccount(
  api: ApiClient,
  body: { displayName: string }
): Promise<User> {
  return readBody(api.PATCH('/account', { body }));
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.DELETE('/account');
}

export function listSessions(api: ApiClient): Promise<Session[]> {
  return readBody(api.GET('/account/sessions'));
}

export async function revokeSession(api: ApiClient, id: string): Promise<void> {
  await api.DELETE('/account/sessions/{id}', { params: { path: { id } } });
}

export function sendTestAlarm(
  api: ApiClient
): Promise<{ notificationId: string }> {
  return readBody(api.POST('/account/test-alarm'));
}
