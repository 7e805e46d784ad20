// A panel row with the related data that the Panel DTO needs.
import { getTableColumns, sql } from 'drizzle-orm';
import {
  IS_ARMING_IN_FLIGHT,
  panels,
  type PanelRow,
  type Role,
} from '../database/schema/index.js';
import { findFirmwareUpgrade } from './firmware.js';
import type { Panel } from './panels.dto.js';

export interface PanelMember {
  userId: string;
  role: Role;
}

export interface PanelView extends PanelRow {
  members: PanelMember[];
  activeCommand: Panel['activeCommand'];
}

export const panelViewColumns = {
  ...getTableColumns(panels),
  members: sql<PanelMember[]>`(
    select coalesce(json_agg(json_build_object('userId', user_id, 'role', role)), '[]')
    from memberships where panel_id = panels.id
  )`,
  activeCommand: sql<Panel['activeCommand']>`(
    select json_build_object(
      'id', commands.id, 'type', type, 'userId', user_id,
      'userName', display_name, 'expiresAt', expires_at
    )
    from commands join users on users.id = user_id
    where panel_id = panels.id and ${IS_ARMING_IN_FLIGHT}
  )`,
};

export function mapPanel(
  panel: PanelView,
  role: Role,
  availableFirmwareVersion: string | undefined
): Panel {
  const { activeCommand } = panel;
  return {
    id: panel.id,
    revision: panel.revision,
    name: panel.name,
    siteType: panel.siteType,
    simNumber: panel.simNumber,
    isPaired: panel.pairingKey !== null,
    role,
    state: panel.state,
    delayEndsAt: panel.delayEndsAt?.toISOString() ?? null,
    exitDelaySec: panel.exitDelaySec,
    entryDelaySec: panel.entryDelaySec,
    sirenOn: panel.sirenOn,
    timezone: panel.timezone,
    powerSource: panel.powerSource,
    backupMinutesLeft: panel.backupMinutesLeft,
    firmwareVersion: panel.firmwareVersion,
    firmwareAvailable: findFirmwareUpgrade(panel, availableFirmwareVersion),
    firmwareStatus: panel.isFirmwareStalled ? 'failed' : panel.firmwareStatus,
    lastSeenAt: panel.lastSeenAt.toISOString(),
    zones: panel.zones,
    memberCount: panel.members.length,
    alarmCallNumberCount: panel.alarmCallNumberCount,
    smsNumberCount: panel.smsNumberCount,
    scheduleCount: panel.scheduleCount,
    activeCommand: activeCommand && {
      ...activeCommand,
      expiresAt: new Date(activeCommand.expiresAt).toISOString(),
    },
  };
}
