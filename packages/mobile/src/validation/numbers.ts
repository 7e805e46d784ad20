import type { ContactKind, ContactNumber } from '../services/types';
import { LIMITS } from './limits';

/** One order for equal lists: by kind, then by slot. */
export function sortNumbers(numbers: ContactNumber[]): ContactNumber[] {
  return [...numbers].sort(
    (first, second) =>
      first.kind.localeCompare(second.kind) || first.slot - second.slot
  );
}

export function findFreeSlot(
  numbers: ContactNumber[],
  kind: ContactKind
): number | undefined {
  return Array.from({ length: LIMITS.slotCount }, (_, index) => index + 1).find(
    slot => !numbers.some(entry => entry.kind === kind && entry.slot === slot)
  );
}
