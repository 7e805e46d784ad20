import { readBody, type ApiClient } from './client';
import type { EventFilter, EventPage } from './types';

export function listEvents(
  api: ApiClient,
  query: EventFilter & { cursor?: string; limit: number }
): Promise<EventPage> {
  return readBody(api.GET('/events', { params: { query } }));
}
