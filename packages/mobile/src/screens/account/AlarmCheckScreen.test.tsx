import { screen } from '@testing-library/react-native';
import type { FakePlatform } from '../../../test/fakePlatform';
import { buildEvent, buildPanel } from '../../../test/fixtures';
import { advanceTime } from '../../../test/render';
import { pressControl, renderApp } from '../../../test/renderApp';
import { TEST_ALARM_TIMEOUT_MS } from '../../hooks/useTestAlarm';
import type { AlarmReadiness } from '../../platform/types';
import { ERROR_MESSAGES } from '../../services/errors';

const READY = 'Ready to wake you';

function setReadiness(
  platform: FakePlatform,
  overrides: Partial<AlarmReadiness> = {}
) {
  platform.notifications.getAlarmReadiness.mockResolvedValue({
    isAlarmChannelEnabled: true,
    isAlarmVolumeMuted: false,
    canBypassDoNotDisturb: true,
    isBatteryOptimized: false,
    ...overrides,
  });
}

function configureIphone(platform: FakePlatform) {
  platform.device.operatingSystem = 'ios';
  setReadiness(platform, {
    isAlarmVolumeMuted: null,
    canBypassDoNotDisturb: null,
    isBatteryOptimized: null,
  });
}

async function openAlarmCheck(
  configurePlatform?: (platform: FakePlatform) => void,
  panel = buildPanel()
) {
  const app = await renderApp({
    setUp({ api, platform }) {
      api.on('GET /panels', [panel]);
      api.on('POST /account/test-alarm', { notificationId: 'test-1' });
      configurePlatform?.(platform);
    },
  });
  await pressControl('Account');
  await pressControl(/^Alarm check/);
  return app;
}

describe('Alarm check', () => {
  it('reports a phone that passes every check as ready', async () => {
    await openAlarmCheck();

    expect(screen.getByText(READY)).toBeTruthy();
  });

  it.each([
    ['Turn on the sound', 'alarmChannel', { isAlarmChannelEnabled: false }],
    ['Open sound settings', 'volume', { isAlarmVolumeMuted: true }],
    ['Let alarms through', 'alarmChannel', { canBypassDoNotDisturb: false }],
    ['Open battery settings', 'battery', { isBatteryOptimized: true }],
  ])('offers "%s", which opens the %s page', async (label, page, overrides) => {
    const { platform } = await openAlarmCheck(phone =>
      setReadiness(phone, overrides)
    );
    await pressControl(label);

    expect(platform.notifications.openSettings).toHaveBeenCalledWith(page);
  });

  it('is not ready while notifications are denied', async () => {
    await openAlarmCheck(phone =>
      phone.notifications.getPermission.mockResolvedValue('denied')
    );

    expect(screen.getByText('This phone may not wake you')).toBeTruthy();
    expect(screen.getByText('Notifications are off')).toBeTruthy();
  });

  it('is not ready while the alarm volume is muted', async () => {
    await openAlarmCheck(phone =>
      setReadiness(phone, { isAlarmVolumeMuted: true })
    );

    expect(screen.getByText('The alarm volume is muted')).toBeTruthy();
    expect(screen.queryByText(READY)).toBeNull();
  });

  it('detects a volume that is muted while the screen is open', async () => {
    const { platform } = await openAlarmCheck();
    setReadiness(platform, { isAlarmVolumeMuted: true });
    await pressControl('Send a test alarm');
    await advanceTime();

    expect(screen.getByText('The alarm volume is muted')).toBeTruthy();
  });

  it('is not ready while the socket is down', async () => {
    const { platform } = await openAlarmCheck();
    platform.setConnectionStatus('disconnected');
    await advanceTime();

    expect(screen.getByText('Not connected')).toBeTruthy();
    expect(screen.queryByText(READY)).toBeNull();
  });

  it('checks again on return from the system settings', async () => {
    const { platform } = await openAlarmCheck(phone =>
      setReadiness(phone, { isBatteryOptimized: true })
    );
    setReadiness(platform);
    platform.setAppState('active');
    await advanceTime();

    expect(screen.getByText(READY)).toBeTruthy();
  });

  it('shows how long the test alarm took', async () => {
    const { platform } = await openAlarmCheck();
    await pressControl('Send a test alarm');
    await advanceTime(1_200);
    platform.emitNotification({
      id: 'test-1',
      type: 'test',
      at: buildEvent().at,
      panelId: null,
      panelName: null,
      zone: null,
      zoneName: null,
      timezone: null,
    });
    await advanceTime();
    await pressControl('Done');

    expect(screen.getByText('Test alarm arrived in 1.2 s')).toBeTruthy();
  });

  it('is not ready when the test alarm never arrives', async () => {
    await openAlarmCheck();
    await pressControl('Send a test alarm');
    await advanceTime(TEST_ALARM_TIMEOUT_MS);

    expect(screen.getByText(ERROR_MESSAGES.testAlarmTimedOut)).toBeTruthy();
    expect(screen.queryByText(READY)).toBeNull();
  });
});

describe('Alarm check on an iPhone', () => {
  it('says that a closed app gets an email instead of a push', async () => {
    await openAlarmCheck(configureIphone);

    expect(screen.getByText('A closed app gets no alarms')).toBeTruthy();
    expect(screen.getByText(/An email follows after 30 seconds/)).toBeTruthy();
  });

  it('is not ready although every check passes', async () => {
    await openAlarmCheck(configureIphone);

    expect(screen.getByText('A closed app gets no alarms')).toBeTruthy();
    expect(screen.queryByText(READY)).toBeNull();
  });

  it('leads an owner to the stored numbers', async () => {
    const { api } = await openAlarmCheck(configureIphone);
    api.on('GET /panels/panel-1/numbers', { numbers: [] });
    await pressControl(/^Corner shop, Store your number/);

    expect(screen.getByRole('heading', { name: 'Alarm calls' })).toBeTruthy();
  });

  it('tells a member to ask an owner', async () => {
    await openAlarmCheck(configureIphone, buildPanel({ role: 'member' }));

    expect(screen.getByText(/Ask an owner to store your number/)).toBeTruthy();
  });
});
