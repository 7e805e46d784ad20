import { listTimezones, searchTimezones } from './timezones';

it.each([
  ['  new YORK ', 'America/New_York'],
  ['Europe/Berlin', 'Europe/Berlin'],
  ['Manchester, United Kingdom', 'Europe/London'],
  ['são paulo', 'America/Sao_Paulo'],
  ['calcutta', 'Asia/Kolkata'],
])('finds %j as %s', (query, expected) => {
  const names = searchTimezones(listTimezones(), query).map(({ name }) => name);
  expect(names).toContain(expected);
});

it('finds nothing for an unknown place', () => {
  expect(searchTimezones(listTimezones(), 'atlantis')).toEqual([]);
});
