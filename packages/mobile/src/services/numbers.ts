import { readBody, type ApiClient } from './client';
import type { Command, ContactNumber } from './types';

/** Resolves to null until the server has imported the panel's numbers. */
export async function listNumbers(
  api: ApiClient,
  id: string
): Promise<ContactNumber[] | null> {
  const { numbers } = await readBody(
    api.GET('/panels/{id}/numbers', { params: { path: { id } } })
  );
  return numbers;
}

export function saveNumbers(
  api: ApiClient,
  id: string,
  body: { numbers: ContactNumber[]; commandText: string }
): Promise<Command> {
  return readBody(
    api.PUT('/panels/{id}/numbers', { params: { path: { id } }, body })
  );
}
