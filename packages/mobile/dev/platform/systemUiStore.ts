// What the simulated operating system draws above the app.

import { create } from 'zustand';
import type { Notification } from '../../src/services/types';

interface SystemUiState {
  /** Newest first. */
  notifications: Notification[];
  pressHandler: ((notification: Notification) => void) | null;
  openedUrl: string | null;
  isSettingsOpen: boolean;
}

export const useSystemUi = create<SystemUiState>(() => ({
  notifications: [],
  pressHandler: null,
  openedUrl: null,
  isSettingsOpen: false,
}));

export function removeNotification(notificationId: string): void {
  useSystemUi.setState(({ notifications }) => ({
    notifications: notifications.filter(({ id }) => id !== notificationId),
  }));
}
