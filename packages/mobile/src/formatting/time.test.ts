import {
  formatCountdown,
  formatDay,
  formatMinutes,
  formatRelativeTime,
  formatTime,
  formatTimestamp,
} from './time';

// Timestamps without an offset are in the phone's timezone.
const NOW = '2027-01-11T00:30:00';

it('formats a time in the given timezone on a 24-hour clock', () => {
  expect(formatTime('2027-01-10T23:05:00Z', 'Europe/Berlin')).toBe('00:05');
});

it.each([
  ['2027-01-11T00:00:00', 'Today'],
  ['2027-01-10T23:59:00', 'Yesterday'],
  ['2027-01-09T23:59:00', '9 Jan'],
  ['2026-12-31T12:00:00', '31 Dec 2026'],
])('formats the day of %s as "%s"', (timestamp, expected) => {
  expect(formatDay(timestamp, NOW)).toBe(expected);
});

it.each([
  ['2027-01-11T00:05:00', '00:05'],
  ['2027-01-10T22:41:00', '22:41 yesterday'],
  ['2027-01-09T22:41:00', '22:41 on 9 Jan'],
])('formats the timestamp %s as "%s"', (timestamp, expected) => {
  expect(formatTimestamp(timestamp, NOW)).toBe(expected);
});

it.each([
  ['2027-01-11T00:35:00', 'just now'],
  ['2027-01-11T00:29:01', 'just now'],
  ['2027-01-11T00:26:00', '4 min ago'],
  ['2027-01-10T21:00:00', '3 h ago'],
  ['2027-01-10T00:30:00', '1 day ago'],
])('formats the time since %s as "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
});

it.each([
  [0, '0 min'],
  [440, '7 h 20 min'],
  [600, '10 h'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

it('pads the seconds of a countdown', () => {
  expect(formatCountdown(61)).toBe('1:01');
});

it('uses the phone’s timezone for a name that Intl does not know', () => {
  expect(formatTime(NOW, 'Europe/Future_City')).toBe('00:30');
});
