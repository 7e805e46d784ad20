import type { Panel } from '../services/types';

const ATTENTION_RANKS = { alarm: 0, warning: 1, none: 2 };
// Hermes creates a native collator for each localeCompare call.
const collator = new Intl.Collator();

function getAttentionRank({ state, powerSource }: Panel): number {
  if (state === 'alarm') {
    return ATTENTION_RANKS.alarm;
  }
  return state === 'unknown' || powerSource === 'backup'
    ? ATTENTION_RANKS.warning
    : ATTENTION_RANKS.none;
}

export function needsAttention(panel: Panel): boolean {
  return getAttentionRank(panel) < ATTENTION_RANKS.none;
}

/** Panels that need attention first, then by name. */
export function comparePanels(first: Panel, second: Panel): number {
  return (
    getAttentionRank(first) - getAttentionRank(second) ||
    collator.compare(first.name, second.name) ||
    collator.compare(first.id, second.id)
  );
}
