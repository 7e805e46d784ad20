// The demo accounts and panels. Ofcom reserves +44 7700 900xxx for fiction.
import type { ScheduleEntry, StoredNumber } from '../../src/protocol/index.js';

export interface DemoAccount {
  email: string;
  displayName: string;
}

export interface DemoPanel {
  name: string;
  siteType: 'home' | 'shop' | 'office';
  simNumber: string;
  password: string;
  /** The names of zones 1, 2 and so on. */
  zoneNames: string[];
  numbers: (StoredNumber & { label: string })[];
  schedules: ScheduleEntry[];
}

export const DEMO_OWNER: DemoAccount = {
  email: 'owner@demo.example',
  displayName: 'Demo Owner',
};
export const DEMO_MEMBER: DemoAccount = {
  email: 'member@demo.example',
  displayName: 'Demo Member',
};

export const OWNER_NUMBER = '+447700900001';
export const MEMBER_NUMBER = '+447700900002';

const DEMO_NUMBERS: DemoPanel['numbers'] = [
  { kind: 'alarmCall', slot: 1, number: OWNER_NUMBER, label: 'Owner mobile' },
  { kind: 'alarmCall', slot: 2, number: MEMBER_NUMBER, label: 'Member mobile' },
  { kind: 'sms', slot: 1, number: OWNER_NUMBER, label: 'Owner mobile' },
];

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

export const HOME_PANEL: DemoPanel = {
  name: 'Home',
  siteType: 'home',
  simNumber: '+447700900101',
  password: '0888',
  zoneNames: ['Front door', 'Hallway', 'Kitchen window', 'Garage'],
  numbers: DEMO_NUMBERS,
  schedules: [],
};

export const SHOP_PANEL: DemoPanel = {
  name: 'Corner shop',
  siteType: 'shop',
  simNumber: '+447700900102',
  password: '2468',
  zoneNames: ['Entrance', 'Shop floor', 'Stockroom', 'Back door'],
  numbers: DEMO_NUMBERS,
  schedules: [
    {
      days: MONDAY_TO_SATURDAY,
      time: '08:30',
      action: 'disarm',
      enabled: true,
    },
    { days: MONDAY_TO_SATURDAY, time: '18:30', action: 'arm', enabled: true },
    { days: [7], time: '10:00', action: 'disarm', enabled: false },
  ],
};

export const CABIN_PANEL: DemoPanel = {
  name: 'Lake cabin',
  siteType: 'home',
  simNumber: '+447700900103',
  password: '1357',
  zoneNames: ['Porch door'],
  numbers: [],
  schedules: [],
};

export const STUDIO_PANEL: DemoPanel = {
  name: 'Studio',
  siteType: 'office',
  simNumber: '+447700900104',
  password: '975310',
  zoneNames: ['Reception', 'Workshop'],
  numbers: DEMO_NUMBERS,
  schedules: [],
};

export const DEMO_PANELS = [HOME_PANEL, SHOP_PANEL, CABIN_PANEL, STUDIO_PANEL];

export const UNPAIRED_PANEL = { simNumber: '+447700900105', password: '0888' };
