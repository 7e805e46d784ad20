import { listTimezones, searchTimezones } from './timezones';

it.each([
  ['  new YORK ', 'America/New_York'],
  ['Europe/Berlin', 'Europe/Berlin'],
  ['Manchester, United Kingdom', 'Europe/London'],
  ['são paulo', 'America/Sao_Paulo'],
  ['calcutta', 'Asia/Kolkata'],
])('finds %j as %s', (query, expected) => {
  const names = searchTimezones(listTimezones('UTC'), query).map(
    ({ name }) => name
  );
  expect(names).toContain(expected);
});

it('finds nothing for an unknown place', () => {
  expect(searchTimezones(listTimezones('UTC'), 'atlantis')).toEqual([]);
});

it.each(['UTC', 'Europe/London', 'Asia/Calcutta'])(
  'lists the current timezone %s first, and once',
  name => {
    const names = listTimezones(name).map(option => option.name);
    expect(names.lastIndexOf(name)).toBe(0);
  }
);
