import { formatScheduleEntry } from './schedules';

it.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Arm · Every day'],
  [[1, 2, 3, 4, 5], 'Arm · Weekdays'],
  [[2, 3, 4, 5, 6], 'Arm · Tue to Sat'],
  [[6, 7], 'Arm · Sat, Sun'],
  [[1, 3, 5], 'Arm · Mon, Wed, Fri'],
])('formats the days %j as %s', (days, expected) => {
  expect(
    formatScheduleEntry({ days, time: '08:30', action: 'arm', enabled: true })
  ).toBe(expected);
});
