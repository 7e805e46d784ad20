import { readBody, type ApiClient } from './client';
import type { Command, Schedule, ScheduleEntry } from './types';

/** Resolves to null until the server has imported the panel's schedules. */
export async function listSchedules(
  api: ApiClient,
  id: string
): Promise<Schedule[] | null> {
  const { schedules } = await readBody(
    api.GET('/panels/{id}/schedules', { params: { path: { id } } })
  );
  return schedules;
}

export function saveSchedules(
  api: ApiClient,
  id: string,
  body: { schedules: ScheduleEntry[]; commandText: string }
): Promise<Command> {
  return readBody(
    api.PUT('/panels/{id}/schedules', { params: { path: { id } }, body })
  );
}
