export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export type Gradient = readonly [start: string, end: string];

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    card: string;
    fill: string;
    selectedFill: string;
    border: string;
    text: string;
    secondaryText: string;
    onPrimary: string;
    dangerFill: string;
    onDangerFill: string;
    backdrop: string;
    toggleThumb: string;
    toggleTrackOn: string;
    toggleTrackOff: string;
  };
  tones: Record<Tone, { foreground: string; background: string }>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F2F2F7',
    card: '#FFFFFF',
    fill: '#E5E5EB',
    selectedFill: '#FFFFFF',
    border: '#E0E0E6',
    text: '#111114',
    secondaryText: '#636368',
    onPrimary: '#FFFFFF',
    dangerFill: '#C70014',
    onDangerFill: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.42)',
    toggleThumb: '#FFFFFF',
    toggleTrackOn: '#23A047',
    toggleTrackOff: '#C7C7CC',
  },
  tones: {
    primary: { foreground: '#075DD8', background: '#DFEAFB' },
    success: { foreground: '#147034', background: '#E1F0E5' },
    warning: { foreground: '#8F5400', background: '#F8EBD6' },
    danger: { foreground: '#C70014', background: '#FBE3E5' },
    neutral: { foreground: '#5C5C61', background: '#E5E5EB' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#111113',
    card: '#232326',
    fill: '#323235',
    selectedFill: '#55555A',
    border: '#38383A',
    text: '#FFFFFF',
    secondaryText: '#A1A1A8',
    onPrimary: '#06142B',
    dangerFill: '#D92430',
    onDangerFill: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.62)',
    toggleThumb: '#FFFFFF',
    toggleTrackOn: '#30D158',
    toggleTrackOff: '#55555A',
  },
  tones: {
    primary: { foreground: '#5AA9FF', background: '#21344B' },
    success: { foreground: '#30D158', background: '#1E3B28' },
    warning: { foreground: '#FFB340', background: '#3B2F1C' },
    danger: { foreground: '#FF7A73', background: '#442527' },
    neutral: { foreground: '#B4B4BB', background: '#323235' },
  },
};

/** Gradient surfaces are dark in both themes. */
export const gradients = {
  primary: ['#0A2F66', '#0B1220'],
  success: ['#0B3D2A', '#0A1712'],
  warning: ['#5A3A05', '#1C1406'],
  danger: ['#C70014', '#4A0007'],
  neutral: ['#3A3A3C', '#1C1C1E'],
  brand: ['#0761E0', '#0A2F66'],
} as const satisfies Record<Tone | 'brand', Gradient>;

/** Colors for content on a gradient surface. */
export const onGradient = {
  text: '#FFFFFF',
  secondaryText: 'rgba(255, 255, 255, 0.88)',
  fill: 'rgba(255, 255, 255, 0.14)',
  subtleFill: 'rgba(255, 255, 255, 0.06)',
  inset: 'rgba(0, 0, 0, 0.22)',
  button: '#FFFFFF',
  buttonText: '#111114',
  accents: {
    primary: '#5AA9FF',
    success: '#30D158',
    warning: '#FFB340',
    danger: '#FFFFFF',
    neutral: '#A1A1A8',
  },
} as const;
