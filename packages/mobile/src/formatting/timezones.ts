// Hermes has no Intl.supportedValuesOf, so the list comes from a package.

import timezones from '@vvo/tzdb/raw-time-zones.json';

export interface TimezoneOption {
  name: string;
  /** Every IANA name of the zone, such as Asia/Calcutta for Asia/Kolkata. */
  aliases: string[];
  city: string;
  description: string;
  searchText: string;
}

/** "New York" for America/New_York. */
export function formatTimezone(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('_', ' ')
    .toLowerCase();
}

/** Lists `currentName` first, also when it belongs to no place, such as UTC. */
export function listTimezones(currentName: string): TimezoneOption[] {
  const options = timezones
    .map(({ name, group, countryName, alternativeName, mainCities }) => ({
      name,
      aliases: group,
      city: formatTimezone(name),
      description: `${countryName} · ${alternativeName}`,
      searchText: toSearchText(
        [...group, countryName, alternativeName, ...mainCities].join(' ')
      ),
    }))
    .sort((first, second) => (first.city < second.city ? -1 : 1));
  const match = options.find(({ aliases }) => aliases.includes(currentName));
  const current = {
    aliases: [],
    description: '',
    searchText: toSearchText(currentName),
    ...match,
    name: currentName,
    city: formatTimezone(currentName),
  };
  return [current, ...options.filter(option => option !== match)];
}

/** Matches every word of `query`, ignoring case and accents. */
export function searchTimezones(
  options: TimezoneOption[],
  query: string
): TimezoneOption[] {
  const words = toSearchText(query).split(/[\s,]+/);
  return options.filter(({ searchText }) =>
    words.every(word => searchText.includes(word))
  );
}
