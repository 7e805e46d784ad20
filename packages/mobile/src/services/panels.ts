import { readBody, type ApiClient } from './client';
import type { Command, Panel, SiteType, Zone } from './types';

export function listPanels(api: ApiClient): Promise<Panel[]> {
  return readBody(api.GET('/panels'));
}

export function getPanel(api: ApiClient, id: string): Promise<Panel> {
  return readBody(api.GET('/panels/{id}', { params: { path: { id } } }));
}

export function pairPanel(
  api: ApiClient,
  body: {
    name: string;
    siteType: SiteType;
    simNumber: string;
    timezone: string;
    commandText: string;
  }
): Promise<Command> {
  return readBody(api.POST('/panels', { body }));
}

export function reconnectPanel(
  api: ApiClient,
  id: string,
  body: { simNumber: string; commandText: string }
): Promise<Command> {
  return readBody(
    api.POST('/panels/{id}/pairing', { params: { path: { id } }, body })
  );
}

export async function deletePanel(api: ApiClient, id: string): Promise<void> {
  await api.DELETE('/panels/{id}', { params: { path: { id } } });
}

export function saveZones(
  api: ApiClient,
  id: string,
  zones: Zone[]
): Promise<Panel> {
  return readBody(
    api.PUT('/panels/{id}/zones', { params: { path: { id } }, body: { zones } })
  );
}
