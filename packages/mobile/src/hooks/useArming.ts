import { useState } from 'react';
import { useStore } from 'zustand';
import { obtainPassword, sendWithPassword } from '../commands/sendWithPassword';
import { buildCommandText, createCommand } from '../services/commands';
import {
  hasErrorCode,
  rethrowAs,
  toAppError,
  type AppError,
  type AppErrorCode,
} from '../services/errors';
import type { ArmingType, Panel } from '../services/types';
import { selectIsLive, selectIsOffline } from '../stores/connection';
import { useSessionScope } from '../stores/sessionScope';
import { useCommand } from './useCommand';
import { usePanel } from './usePanels';

/** Failures that a text straight from the phone to the panel gets around. */
const TEXT_FALLBACK_CODES: AppErrorCode[] = [
  'offline',
  'unreachable',
  'serviceUnavailable',
  'internalError',
  'relayRefused',
  'relayUnavailable',
  'tooManyWrongPasswords',
];

export interface Arming {
  send: (type: ArmingType) => void;
  /** The command in flight, whoever sent it. */
  pendingType: ArmingType | null;
  otherUserCommand: Panel['activeCommand'];
  canArm: boolean;
  canDisarm: boolean;
  /** Null while `textFallback` presents the failure. */
  error: AppError | null;
  textFallback: { type: ArmingType; error: AppError } | null;
  /** Opens the messaging app with the text of the failed command. */
  sendText: () => Promise<void>;
  dismissTextFallback: () => void;
  reset: () => void;
}

export function useArming(panelId: string): Arming {
  const scope = useSessionScope();
  const { data: panel } = usePanel(panelId);
  const isLive = useStore(scope.connection, selectIsLive);
  const isOffline = useStore(scope.connection, selectIsOffline);
  const [lastType, setLastType] = useState<ArmingType>('disarm');
  const [textError, setTextError] = useState<AppError | null>(null);

  const flow = useCommand((type: ArmingType, followRequest) => {
    setLastType(type);
    setTextError(null);
    return sendWithPassword(scope, { panelId, type }, commandText =>
      followRequest(createCommand(scope.api, panelId, { type, commandText }))
    );
  });

  async function sendText(): Promise<void> {
    flow.reset();
    const password = await obtainPassword(scope, panelId);
    if (password !== null && panel) {
      await scope.platform.links
        .openTextMessage(panel.simNumber, buildCommandText(password, lastType))
        .catch(rethrowAs('noMessagingApp'))
        .catch((error: unknown) => setTextError(toAppError(error)));
    }
  }

  // Offline, a cached command would disable both buttons indefinitely.
  const activeCommand = isOffline ? null : (panel?.activeCommand ?? null);
  const pendingType = flow.isPending ? lastType : (activeCommand?.type ?? null);
  const confirmedState = isLive ? (panel?.state ?? 'unknown') : 'unknown';
  const textFallback =
    flow.error && hasErrorCode(flow.error, ...TEXT_FALLBACK_CODES)
      ? { type: lastType, error: flow.error }
      : null;

  return {
    send: type => void flow.send(type),
    pendingType,
    otherUserCommand:
      activeCommand?.userId === scope.session?.userId ? null : activeCommand,
    canArm:
      pendingType === null &&
      (confirmedState === 'disarmed' || confirmedState === 'unknown'),
    canDisarm: pendingType === null && confirmedState !== 'disarmed',
    error: textFallback ? null : (textError ?? flow.error),
    textFallback,
    sendText,
    dismissTextFallback: flow.reset,
    reset() {
      flow.reset();
      setTextError(null);
    },
  };
}
