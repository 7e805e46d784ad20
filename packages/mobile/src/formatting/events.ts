import BatteryLow from 'lucide-react-native/icons/battery-low';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Cpu from 'lucide-react-native/icons/cpu';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { Panel, PanelEvent } from '../services/types';
import { PANEL_STATES, type Presentation } from './states';

export const EVENT_TYPES: Record<PanelEvent['type'], Presentation> = {
  intrusion: { label: 'Intrusion', icon: Siren, tone: 'danger' },
  tamper: { label: 'Tamper', icon: TriangleAlert, tone: 'danger' },
  armed: PANEL_STATES.armed,
  disarmed: PANEL_STATES.disarmed,
  exitStarted: { label: 'Exit delay started', icon: Timer, tone: 'warning' },
  entryStarted: { label: 'Entry delay started', icon: Timer, tone: 'warning' },
  powerLost: { label: 'Power lost', icon: ZapOff, tone: 'warning' },
  powerRestored: { label: 'Power restored', icon: Zap, tone: 'success' },
  lowBackup: { label: 'Backup battery low', icon: BatteryLow, tone: 'danger' },
  firmware: { label: 'Firmware upgrade', icon: Cpu, tone: 'primary' },
  offline: { label: 'Panel offline', icon: CloudOff, tone: 'neutral' },
};

export const EVENT_SOURCES: Record<PanelEvent['source'], string> = {
  app: 'App',
  keypad: 'Keypad',
  rfid: 'RFID tag',
  call: 'Phone call',
  sms: 'Text message',
  schedule: 'Schedule',
  panel: 'Panel',
};

/** "Zone 3 · Kitchen window", or "Zone 3" when `zoneName` is null. */
export function formatZone(zone: number, zoneName: string | null): string {
  return zoneName === null ? `Zone ${zone}` : `Zone ${zone} · ${zoneName}`;
}

/** Returns null for an event without a zone. */
export function formatEventZone(
  event: PanelEvent,
  zones: Panel['zones'] = []
): string | null {
  if (event.zone === null) {
    return null;
  }
  const namedZone = zones.find(({ zone }) => zone === event.zone);
  return formatZone(event.zone, namedZone?.name ?? null);
}

/** "Disarmed by Sam", or "Disarmed" when the event has no actor. */
export function formatEventTitle(event: PanelEvent): string {
  const { label } = EVENT_TYPES[event.type];
  return event.actorName ? `${label} by ${event.actorName}` : label;
}
