import { act } from '@testing-library/react-native';
import { advanceTime, renderHookWithData } from '../../test/render';
import type { Notification } from '../services/types';
import { TEST_ALARM_TIMEOUT_MS, useTestAlarm } from './useTestAlarm';

const TEST_PUSH: Notification = {
  id: 'test-1',
  type: 'test',
  panelId: null,
  panelName: null,
  zone: null,
  zoneName: null,
  at: '2027-01-10T12:00:00.000Z',
  timezone: null,
};

async function startTestAlarm() {
  const app = await renderHookWithData(useTestAlarm);
  const respond = app.api.deferRoute('POST /account/test-alarm');
  act(() => app.result.current.mutate());
  await advanceTime();
  return { ...app, respond };
}

it('accepts a test push that arrives before the HTTP response', async () => {
  const { result, platform, respond } = await startTestAlarm();
  platform.emitNotification(TEST_PUSH);
  respond({ notificationId: TEST_PUSH.id });
  await advanceTime();
  expect(result.current.isSuccess).toBe(true);
});

it('fails a test alarm when only another push arrives', async () => {
  const { result, platform, respond } = await startTestAlarm();
  respond({ notificationId: TEST_PUSH.id });
  platform.emitNotification({ ...TEST_PUSH, id: 'earlier-test' });
  await advanceTime(TEST_ALARM_TIMEOUT_MS);
  expect(result.current.error).toMatchObject({ code: 'testAlarmTimedOut' });
});
