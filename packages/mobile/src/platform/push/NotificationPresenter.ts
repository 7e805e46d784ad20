import type { Notification } from '../../services/types';

/** The part of push delivery that belongs to the operating system. */
export interface NotificationPresenter {
  /**
   * Resolves to false when the user's settings block `notification` or mute
   * an alarm. The server then still sends its escalation email.
   */
  display(notification: Notification): Promise<boolean>;
  /** Displayed alarms whose sound loops until dismissed. Android only. */
  getLoopingAlarms(): Promise<Notification[]>;
  dismiss(notificationId: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Called once, at start-up. `handler` receives every tap. */
  setPressHandler(handler: (notification: Notification) => void): void;
}
