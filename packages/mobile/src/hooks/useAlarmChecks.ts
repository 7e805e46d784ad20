// Evaluates each condition for an alarm to sound on this phone.

import { usePlatform } from '../platform/PlatformContext';
import { useConnection, type Connection } from './useConnection';
import {
  useAlarmReadiness,
  useNotificationPermission,
} from './useNotifications';

export type AlarmCheckId =
  'connection' | 'permission' | 'sound' | 'volume' | 'doNotDisturb' | 'battery';

export interface AlarmCheck {
  id: AlarmCheckId;
  status: 'passed' | 'failed' | 'pending';
  /** Absent when the app cannot lead to the fix. */
  applyFix?: () => Promise<void>;
}

/** `foregroundOnly`: all checks pass, but iOS suspends the closed app. */
type OverallStatus = 'ready' | 'foregroundOnly' | 'failed' | 'pending';

export interface AlarmReport {
  checks: AlarmCheck[];
  failedCount: number;
  overallStatus: OverallStatus;
}

interface AlarmChecks {
  /** Undefined until the phone's settings are read. */
  report: AlarmReport | undefined;
  error: Error | null;
  refetch: () => void;
}

function checkConnection({ isOnline, socketStatus }: Connection): AlarmCheck {
  if (!isOnline || socketStatus === 'disconnected') {
    return { id: 'connection', status: 'failed' };
  }
  const status = socketStatus === 'connected' ? 'passed' : 'pending';
  return { id: 'connection', status };
}

/** `isPassed` is null for a setting that the operating system lacks. */
function checkSetting(
  id: AlarmCheckId,
  isPassed: boolean | null,
  applyFix: () => Promise<void>
): AlarmCheck[] {
  return isPassed === null
    ? []
    : [{ id, status: isPassed ? 'passed' : 'failed', applyFix }];
}

function createReport(checks: AlarmCheck[], isIos: boolean): AlarmReport {
  const failedCount = checks.filter(({ status }) => status === 'failed').length;
  let overallStatus: OverallStatus = isIos ? 'foregroundOnly' : 'ready';
  if (failedCount > 0) {
    overallStatus = 'failed';
  } else if (checks.some(({ status }) => status === 'pending')) {
    overallStatus = 'pending';
  }
  return { checks, failedCount, overallStatus };
}

export function useAlarmChecks(): AlarmChecks {
  const { device, notifications } = usePlatform();
  const connection = useConnection();
  const { permission, requestPermission, openSettings } =
    useNotificationPermission();
  const { data: readiness, error, refetch } = useAlarmReadiness();
  const queryState = { error, refetch: () => void refetch() };
  if (readiness === undefined || permission === undefined) {
    return { ...queryState, report: undefined };
  }

  const {
    isAlarmChannelEnabled,
    isAlarmVolumeMuted,
    canBypassDoNotDisturb,
    isBatteryOptimized,
  } = readiness;
  const openChannel = (): Promise<void> =>
    notifications.openSettings('alarmChannel');
  const checks = [
    checkConnection(connection),
    ...checkSetting(
      'permission',
      permission === 'granted',
      permission === 'undetermined' ? requestPermission : openSettings
    ),
    ...checkSetting('sound', isAlarmChannelEnabled, openChannel),
    ...checkSetting(
      'volume',
      isAlarmVolumeMuted === null ? null : !isAlarmVolumeMuted,
      () => notifications.openSettings('volume')
    ),
    ...checkSetting('doNotDisturb', canBypassDoNotDisturb, openChannel),
    ...checkSetting(
      'battery',
      isBatteryOptimized === null ? null : !isBatteryOptimized,
      () => notifications.openSettings('battery')
    ),
  ];
  return {
    ...queryState,
    report: createReport(checks, device.operatingSystem === 'ios'),
  };
}
