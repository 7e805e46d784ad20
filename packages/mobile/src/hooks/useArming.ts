import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { getFailure } from '../commands/followCommand';
import { obtainPassword, sendWithPassword } from '../commands/sendWithPassword';
import { buildCommandText, createCommand } from '../services/commands';
import { AppError, hasErrorCode, type AppErrorCode } from '../services/errors';
import type { ArmingType, Command, Panel } from '../services/types';
import { selectIsLive, selectIsStale } from '../stores/connection';
import { useSessionScope } from '../stores/sessionScope';
import { useCommand } from './useCommand';
import { usePanel } from './usePanels';

/** Failures that do not affect a text sent from the phone to the panel. */
const TEXT_FALLBACK_CODES: AppErrorCode[] = [
  'offline',
  'unreachable',
  'serviceUnavailable',
  'internalError',
  'relayRefused',
  'relayUnavailable',
  'rateLimited',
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
  /** False without a cached panel, which holds the SIM number. */
  canSendText: boolean;
  /** Opens the messaging app with the text of the failed command. */
  sendText: () => Promise<void>;
  dismissTextFallback: () => void;
  reset: () => void;
}

export function useArming(panelId: string): Arming {
  const scope = useSessionScope();
  const { data: panel } = usePanel(panelId);
  const isLive = useStore(scope.connection, selectIsLive);
  const isStale = useStore(scope.connection, selectIsStale);
  const [lastType, setLastType] = useState<ArmingType>('disarm');
  // A failure that `flow` does not see.
  const [externalError, setExternalError] = useState<AppError | null>(null);

  const flow = useCommand((type: ArmingType, followRequest) => {
    setLastType(type);
    setExternalError(null);
    return sendWithPassword(scope, { panelId, type }, commandText =>
      followRequest(createCommand(scope.api, panelId, { type, commandText }))
    );
  });

  // A command outlives the screen, or the app process, that sent it.
  const reportUnfollowedFailure = useEffectEvent((command: Command) => {
    const isArming = command.type === 'arm' || command.type === 'disarm';
    const hasFailed =
      command.status === 'timedOut' || command.error === 'wrongPassword';
    if (
      command.panelId === panelId &&
      isArming &&
      hasFailed &&
      !flow.isPending
    ) {
      setExternalError(getFailure(command));
    }
  });
  const { push } = scope.platform;
  useEffect(
    () =>
      push.onServerEvent('command.changed', command =>
        reportUnfollowedFailure(command)
      ),
    [push]
  );

  async function sendText(): Promise<void> {
    flow.reset();
    const password = await obtainPassword(scope, panelId);
    if (password !== null && panel) {
      await scope.platform.links
        .openTextMessage(panel.simNumber, buildCommandText(password, lastType))
        // The cause is dropped: it quotes the URL, and with it the password.
        .catch(() =>
          setExternalError(
            new AppError('noMessagingApp', 'No app handles sms:')
          )
        );
    }
  }

  // A stale command would disable both buttons indefinitely.
  const activeCommand = isStale ? null : (panel?.activeCommand ?? null);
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
    error: textFallback ? null : (externalError ?? flow.error),
    textFallback,
    canSendText: Boolean(panel),
    sendText,
    dismissTextFallback: flow.reset,
    reset() {
      flow.reset();
      setExternalError(null);
    },
  };
}
