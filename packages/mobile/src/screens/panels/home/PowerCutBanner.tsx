import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { formatPowerCut, POWER_ICONS } from '../../../formatting/power';
import { MINUTE_MS } from '../../../formatting/time';
import { useServerTime } from '../../../hooks/useServerTime';
import type { Panel } from '../../../services/types';

export function PowerCutBanner({ panel }: { panel: Panel }): ReactElement {
  const now = useServerTime(MINUTE_MS);
  return (
    <Banner
      tone="warning"
      icon={POWER_ICONS.backup}
      message={formatPowerCut(panel, now)}
    />
  );
}
