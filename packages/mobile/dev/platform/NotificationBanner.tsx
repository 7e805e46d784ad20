import type { ReactElement } from 'react';
import { getNotificationContent } from '../../src/platform/push/notificationContent';
import type { Notification } from '../../src/services/types';
import appIconUrl from '../../assets/app-icon.svg';
import { removeNotification, useSystemUi } from './systemUiStore';

interface NotificationBannerProps {
  notification: Notification;
}

export function NotificationBanner({
  notification,
}: NotificationBannerProps): ReactElement {
  const { title, body } = getNotificationContent(notification);

  function handlePress(): void {
    removeNotification(notification.id);
    useSystemUi.getState().pressHandler?.(notification);
  }

  return (
    <div className="system-banner" role="alert">
      <button data-testid="system-notification" onClick={handlePress}>
        <img src={appIconUrl} alt="" />
        <span>
          <strong>{title}</strong> {body}
        </span>
      </button>
      <button
        aria-label="Dismiss notification"
        onClick={() => removeNotification(notification.id)}
      >
        <svg viewBox="0 0 24 24" aria-hidden>
          <path d="M6 6l12 12M18 6L6 18" />
        </svg>
      </button>
    </div>
  );
}
