import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import Siren from 'lucide-react-native/icons/siren';
import Store from 'lucide-react-native/icons/store';
import Timer from 'lucide-react-native/icons/timer';
import type { Panel } from '../services/types';
import type { Tone } from '../theme';

/** A state or event always shows as a word, an icon and a color together. */
export interface Presentation {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export const PANEL_STATES: Record<Panel['state'], Presentation> = {
  disarmed: { label: 'Disarmed', icon: ShieldOff, tone: 'primary' },
  exitDelay: { label: 'Exit delay', icon: Timer, tone: 'warning' },
  armed: { label: 'Armed', icon: ShieldCheck, tone: 'success' },
  entryDelay: { label: 'Entry delay', icon: Timer, tone: 'warning' },
  alarm: { label: 'Alarm', icon: Siren, tone: 'danger' },
  unknown: { label: 'Unknown', icon: ShieldQuestionMark, tone: 'neutral' },
};

export const SITE_TYPES = {
  home: { value: 'home', label: 'Home', icon: House },
  shop: { value: 'shop', label: 'Shop', icon: Store },
  office: { value: 'office', label: 'Office', icon: Building },
} as const satisfies Record<Panel['siteType'], unknown>;
