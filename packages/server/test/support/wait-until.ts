import { vi } from 'vitest';

const TIMEOUT_MS = 60_000;

/** Repeats `check` until it stops throwing. Unlike expect.poll, it works in hooks and concurrent tests. */
export function waitUntil<Result>(
  check: () => Result | Promise<Result>
): Promise<Result> {
  return vi.waitFor(check, { timeout: TIMEOUT_MS });
}
