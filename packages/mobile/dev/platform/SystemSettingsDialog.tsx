import { useState, type ReactElement } from 'react';
import {
  readPreviewSettings,
  updatePreviewSettings,
  type PreviewSettings,
} from './previewSettings';
import { SystemDialog } from './SystemDialog';
import { useSystemUi } from './systemUiStore';

export function SystemSettingsDialog(): ReactElement {
  const [settings, setSettings] = useState(readPreviewSettings);

  function renderCheckbox(
    label: string,
    isChecked: boolean | null,
    getChanges: (isChecked: boolean) => Partial<PreviewSettings>
  ): ReactElement {
    return (
      <label>
        {label}
        <input
          type="checkbox"
          checked={isChecked === true}
          onChange={event => {
            updatePreviewSettings(getChanges(event.target.checked));
            setSettings(readPreviewSettings());
          }}
        />
      </label>
    );
  }

  return (
    <SystemDialog
      title="Phone settings"
      onClose={() => useSystemUi.setState({ isSettingsOpen: false })}
    >
      {renderCheckbox(
        'Allow notifications',
        settings.permission === 'granted',
        isAllowed => ({ permission: isAllowed ? 'granted' : 'denied' })
      )}
      {renderCheckbox(
        'Alarm sound',
        settings.isAlarmChannelEnabled,
        isAlarmChannelEnabled => ({ isAlarmChannelEnabled })
      )}
      {settings.operatingSystem === 'android' && (
        <>
          {renderCheckbox(
            'Mute alarm volume',
            settings.isAlarmVolumeMuted,
            isAlarmVolumeMuted => ({ isAlarmVolumeMuted })
          )}
          {renderCheckbox(
            'Override Do Not Disturb',
            settings.canBypassDoNotDisturb,
            canBypassDoNotDisturb => ({ canBypassDoNotDisturb })
          )}
          {renderCheckbox(
            'Optimise battery use',
            settings.isBatteryOptimized,
            isBatteryOptimized => ({ isBatteryOptimized })
          )}
        </>
      )}
    </SystemDialog>
  );
}
