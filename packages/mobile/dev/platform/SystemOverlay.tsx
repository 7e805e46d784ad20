import type { ReactElement } from 'react';
import { NotificationBanner } from './NotificationBanner';
import { SystemDialog } from './SystemDialog';
import { SystemSettingsDialog } from './SystemSettingsDialog';
import { useSystemUi } from './systemUiStore';
import './systemOverlay.css';

/** Covers its nearest positioned ancestor: the phone frame's screen. */
export function SystemOverlay(): ReactElement {
  const { notifications, openedUrl, isSettingsOpen } = useSystemUi();
  return (
    <div className="system-overlay">
      <section className="system-banners" aria-label="Phone notifications">
        {notifications.map(notification => (
          <NotificationBanner
            key={notification.id}
            notification={notification}
          />
        ))}
      </section>
      {isSettingsOpen && <SystemSettingsDialog />}
      {openedUrl !== null && (
        <SystemDialog
          title={openedUrl.startsWith('tel:') ? 'Phone' : 'Messages'}
          onClose={() => useSystemUi.setState({ openedUrl: null })}
        >
          <p>A phone would now open this link:</p>
          <code data-testid="system-link">{openedUrl}</code>
        </SystemDialog>
      )}
    </div>
  );
}
