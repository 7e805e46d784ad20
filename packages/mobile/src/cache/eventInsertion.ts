import type { EventPage, PanelEvent } from '../services/types';

/** The server's order: by time, then sequence, then id. */
function isNewer(first: PanelEvent, second: PanelEvent): boolean {
  const difference =
    Date.parse(first.at) - Date.parse(second.at) ||
    first.sequence - second.sequence;
  return difference === 0 ? first.id > second.id : difference > 0;
}

/** Replaces a copy of `event`, and skips it if its page is not loaded. */
export function insertEvent(
  pages: EventPage[],
  event: PanelEvent
): EventPage[] {
  const targetPage = pages.find(
    ({ items, nextCursor }) =>
      nextCursor === null || items.some(item => !isNewer(item, event))
  );
  return pages.map(page => {
    if (page !== targetPage) {
      return page;
    }
    const items = [
      ...page.items.filter(item => isNewer(item, event)),
      event,
      ...page.items.filter(item => isNewer(event, item)),
    ];
    return { ...page, items };
  });
}
