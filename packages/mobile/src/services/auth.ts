import { readBody, type ApiClient } from './client';
import type { User } from './types';

export function requestCode(
  api: ApiClient,
  body: { email: string }
): Promise<{ challengeId: string }> {
  return readBody(api.POST('/auth/code', { body }));
}

export function verifyCode(
  api: ApiClient,
  body: { challengeId: string; code: string; deviceName: string }
): Promise<{ token: string; user: User }> {
  return readBody(api.POST('/auth/verify', { body }));
}

export async function revokeCurrentSession(api: ApiClient): Promise<void> {
  await api.POST('/auth/sign-out');
}
