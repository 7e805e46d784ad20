// Android only. Codegen reads this file, and AlarmDeliveryModule.kt implements it.

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Starts ConnectionService, or updates its notification. Rejects when the
   * service is stopped and Android forbids a start from the background.
   */
  showConnectionStatus(title: string, body: string): Promise<void>;
  stopConnectionService(): Promise<void>;
  isAlarmVolumeMuted(): Promise<boolean>;
}

export function getAlarmDeliveryModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('AlarmDelivery');
}
