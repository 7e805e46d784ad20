import { advanceTime, renderHookWithData } from '../../test/render';
import { useNotificationPermission } from './useNotifications';

it('asks for an undetermined permission after sign-in', async () => {
  const { platform } = await renderHookWithData(useNotificationPermission, {
    setUp: app =>
      app.platform.notifications.getPermission.mockResolvedValue(
        'undetermined'
      ),
  });
  expect(platform.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('rechecks the permission on a return to the foreground', async () => {
  const { result, platform } = await renderHookWithData(
    useNotificationPermission
  );
  platform.notifications.getPermission.mockResolvedValue('denied');
  platform.setAppState('active');
  await advanceTime();
  expect(result.current.permission).toBe('denied');
});
