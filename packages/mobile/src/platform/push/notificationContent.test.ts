import { INTRUSION } from '../../../test/fixtures';
import { getNotificationContent } from './notificationContent';

it("states the panel, the zone and the time in the panel's timezone", () => {
  expect(getNotificationContent(INTRUSION)).toMatchObject({
    title: 'Intrusion at Corner shop',
    body: 'Zone 3 · Kitchen window at 02:14',
  });
});

it('describes a tamper event that has no zone', () => {
  const tamper = { ...INTRUSION, type: 'tamper', zone: null } as const;
  expect(getNotificationContent(tamper).body).toBe(
    'The panel was opened or moved at 02:14.'
  );
});

it('marks a test alarm as a test', () => {
  const test = { ...INTRUSION, type: 'test', timezone: null } as const;
  expect(getNotificationContent(test).title).toBe('Test alarm');
});

it.each([
  ['intrusion', true],
  ['tamper', true],
  ['test', true],
  ['powerLost', false],
  ['lowBackup', false],
  ['offline', false],
] as const)('classifies %s with isAlarm %s', (type, expected) => {
  expect(getNotificationContent({ ...INTRUSION, type }).isAlarm).toBe(expected);
});
