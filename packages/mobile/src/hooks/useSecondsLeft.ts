import { useServerTime } from './useServerTime';

// Shorter than a second, so timer drift never skips a number.
const TICK_MS = 500;

/**
 * Whole seconds until `deadline` on the server's clock, or `durationSec`
 * while `deadline` is null. Re-renders its caller on every tick.
 */
export function useSecondsLeft(
  deadline: string | null,
  durationSec: number
): number {
  const now = useServerTime(TICK_MS);
  if (deadline === null) {
    return durationSec;
  }
  const secondsLeft = Math.ceil((Date.parse(deadline) - now) / 1000);
  return Math.min(Math.max(secondsLeft, 0), durationSec);
}
