export { gradients, onGradient } from './colors';
export type { Gradient, Theme, Tone } from './colors';
export { MIN_TOUCH_SIZE, radius, spacing, typography } from './metrics';
export { ThemeProvider, useAppearance, useTheme } from './ThemeProvider';
