import { act } from '@testing-library/react-native';
import { COMMANDS_ROUTE } from '../../test/fakeApi';
import { buildCommand, buildPanel, PANEL_ID } from '../../test/fixtures';
import {
  advanceTime,
  renderHookWithData,
  type TestApp,
} from '../../test/render';
import { POLL_INTERVAL_MS } from '../cache/sync';
import { RESOLUTION_GRACE_MS } from '../commands/followCommand';
import type { ArmingType, Command, Panel } from '../services/types';
import { PASSWORDS_KEY } from '../stores/passwords';
import { useArming } from './useArming';
import { usePanel } from './usePanels';
import { usePasswordPrompt } from './usePasswords';

const COMMAND_TIMEOUT_MS = 60_000;

async function renderArming({
  hasPassword = true,
  panel = {} as Partial<Panel>,
} = {}) {
  const app = await renderHookWithData(
    () => ({
      ...useArming(PANEL_ID),
      prompt: usePasswordPrompt(),
      state: usePanel(PANEL_ID).data?.state,
    }),
    {
      hasPassword,
      setUp({ api }) {
        api.on('GET /panels', [buildPanel(panel)]);
        api.on(COMMANDS_ROUTE, buildCommand());
      },
    }
  );
  const { result, api, platform } = app;
  return {
    ...app,
    async sendCommand(type: ArmingType = 'arm') {
      act(() => result.current.send(type));
      await advanceTime();
    },
    async enterPassword(password: string) {
      act(() => result.current.prompt.submitPassword(password));
      await advanceTime();
    },
    async emitCommand(overrides: Partial<Command>) {
      platform.emitServerEvent('command.changed', buildCommand(overrides));
      await advanceTime();
    },
    getBodies: () => api.getRequests(COMMANDS_ROUTE).map(({ body }) => body),
  };
}

describe('a command sent before the screen opened', () => {
  it('reports its timeout', async () => {
    const app = await renderArming();
    await app.emitCommand({ status: 'timedOut' });
    expect(app.result.current.error?.code).toBe('timedOut');
  });

  it('is ignored when it belongs to another panel', async () => {
    const app = await renderArming();
    await app.emitCommand({ status: 'timedOut', panelId: 'panel-2' });
    expect(app.result.current.error).toBeNull();
  });
});

describe('following a command', () => {
  it('sends the stored password with its leading zero', async () => {
    const app = await renderArming();
    await app.sendCommand();
    expect(app.getBodies()).toEqual([{ type: 'arm', commandText: '0888 ARM' }]);
  });

  it('keeps the reported state and disables both buttons until the answer', async () => {
    const app = await renderArming();
    await app.sendCommand();
    expect(app.result.current).toMatchObject({
      state: 'disarmed',
      pendingType: 'arm',
      canArm: false,
      canDisarm: false,
    });
  });

  it('sends one command for a double tap', async () => {
    const app = await renderArming();
    act(() => {
      app.result.current.send('arm');
      app.result.current.send('arm');
    });
    await advanceTime();
    expect(app.getBodies()).toHaveLength(1);
  });

  it('shows the acknowledged state', async () => {
    const app = await renderArming();
    await app.sendCommand();
    const panel = buildPanel({ revision: 2, state: 'exitDelay' });
    app.api.on(`GET /panels/${PANEL_ID}`, panel);
    await app.emitCommand({ status: 'acked' });
    expect(app.result.current).toMatchObject({
      state: 'exitDelay',
      pendingType: null,
      error: null,
    });
  });

  it('finishes when the socket event precedes the HTTP response', async () => {
    const app = await renderArming();
    const respond = app.api.deferRoute(COMMANDS_ROUTE);
    await app.sendCommand();
    await app.emitCommand({ status: 'acked' });
    await app.emitCommand({ status: 'sent' });
    respond(buildCommand({ status: 'sent' }));
    await advanceTime();
    expect(app.result.current).toMatchObject({
      pendingType: null,
      error: null,
    });
  });

  it('polls the command while the socket is down', async () => {
    const app = await renderArming();
    await app.sendCommand();
    app.platform.setConnectionStatus('disconnected');
    app.api.on('GET /commands/command-1', buildCommand({ status: 'acked' }));
    await advanceTime(POLL_INTERVAL_MS);
    expect(app.result.current).toMatchObject({
      pendingType: null,
      error: null,
    });
  });

  it('reports a timeout when the panel does not answer', async () => {
    const app = await renderArming();
    await app.sendCommand();
    await app.emitCommand({ status: 'timedOut' });
    await advanceTime(COMMAND_TIMEOUT_MS);
    expect(app.result.current.error?.code).toBe('timedOut');
  });

  it('resends nothing after a timeout', async () => {
    const app = await renderArming();
    await app.sendCommand();
    await app.emitCommand({ status: 'timedOut' });
    await advanceTime(COMMAND_TIMEOUT_MS);
    expect(app.getBodies()).toHaveLength(1);
  });

  it('stops waiting when the network is lost past the deadline', async () => {
    const app = await renderArming();
    await app.sendCommand();
    app.platform.setOnline(false);
    await advanceTime(COMMAND_TIMEOUT_MS + RESOLUTION_GRACE_MS);
    expect(app.result.current.textFallback?.error.code).toBe('offline');
  });
});

describe('the password', () => {
  it('is requested when missing', async () => {
    const app = await renderArming({ hasPassword: false });
    await app.sendCommand();
    expect(app.result.current.prompt.request?.reason).toBe('missing');
  });

  it('is sent after it is entered', async () => {
    const app = await renderArming({ hasPassword: false });
    await app.sendCommand();
    await app.enterPassword('0123');
    expect(app.getBodies()).toEqual([{ type: 'arm', commandText: '0123 ARM' }]);
  });

  it('is stored after it is entered', async () => {
    const app = await renderArming({ hasPassword: false });
    await app.sendCommand();
    await app.enterPassword('0123');
    expect(app.platform.secureStore.entries.get(PASSWORDS_KEY)).toContain(
      '0123'
    );
  });

  it('ends the command without an error when the PIN pad is cancelled', async () => {
    const app = await renderArming({ hasPassword: false });
    await app.sendCommand();
    act(() => app.result.current.prompt.cancelRequest());
    await advanceTime();
    expect(app.getBodies()).toEqual([]);
    expect(app.result.current).toMatchObject({
      pendingType: null,
      error: null,
    });
  });

  it('is discarded when the panel rejects it', async () => {
    const app = await renderArming();
    await app.sendCommand();
    await app.emitCommand({ status: 'failed', error: 'wrongPassword' });
    expect(app.platform.secureStore.entries.get(PASSWORDS_KEY)).toBe('{}');
  });

  it('is requested again when the panel rejects it', async () => {
    const app = await renderArming();
    await app.sendCommand();
    await app.emitCommand({ status: 'failed', error: 'wrongPassword' });
    expect(app.result.current.prompt.request?.reason).toBe('rejected');

    app.api.on(COMMANDS_ROUTE, buildCommand({ id: 'command-2' }));
    await app.enterPassword('4321');
    expect(app.getBodies()[1]).toEqual({
      type: 'arm',
      commandText: '4321 ARM',
    });
  });

  it('can be typed for a disarm while the keystore fails', async () => {
    const app = await renderArming({ panel: { state: 'alarm' } });
    app.platform.secureStore.getItem.mockRejectedValue(new Error('Keystore'));
    await app.sendCommand('disarm');
    await app.enterPassword('0888');
    expect(app.getBodies()).toEqual([
      { type: 'disarm', commandText: '0888 DISARM' },
    ]);
  });
});

describe('the text fallback', () => {
  it.each<[string, (app: TestApp) => void]>([
    ['offline', ({ platform }) => platform.setOnline(false)],
    ['unreachable', ({ api }) => api.setReachable(false)],
    [
      'relayRefused',
      ({ api }) =>
        api.on(
          COMMANDS_ROUTE,
          buildCommand({ status: 'failed', error: 'relayRefused' })
        ),
    ],
    [
      'tooManyWrongPasswords',
      ({ api }) => api.failRoute(COMMANDS_ROUTE, 429, 'tooManyWrongPasswords'),
    ],
  ])('is offered for %s', async (code, causeFailure) => {
    const app = await renderArming();
    causeFailure(app);
    await app.sendCommand('disarm');
    expect(app.result.current.textFallback).toMatchObject({
      type: 'disarm',
      error: { code },
    });
  });

  it('opens the messaging app with the command text', async () => {
    const app = await renderArming();
    app.platform.setOnline(false);
    await app.sendCommand('disarm');
    await act(() => app.result.current.sendText());
    expect(app.platform.links.openTextMessage).toHaveBeenCalledWith(
      '+447400123470',
      '0888 DISARM'
    );
  });

  it('reports a phone without a messaging app', async () => {
    const app = await renderArming();
    app.platform.links.openTextMessage.mockRejectedValue(new Error('No app'));
    app.platform.setOnline(false);
    await app.sendCommand();
    await act(() => app.result.current.sendText());
    expect(app.result.current.error?.code).toBe('noMessagingApp');
  });

  it('keeps the password out of the error of a failed sms: link', async () => {
    const app = await renderArming();
    app.platform.links.openTextMessage.mockRejectedValue(
      new Error('Could not open URL sms:+447400123470?body=0888%20ARM')
    );
    app.platform.setOnline(false);
    await app.sendCommand();
    await act(() => app.result.current.sendText());
    expect(app.result.current.error?.message).not.toContain('0888');
  });

  it('is offered when the server limits the request rate', async () => {
    const app = await renderArming();
    app.api.failRoute(COMMANDS_ROUTE, 429, 'rateLimited');
    await app.sendCommand('disarm');
    expect(app.result.current.textFallback?.type).toBe('disarm');
  });

  it('does not send the offline command when the network returns', async () => {
    const app = await renderArming();
    app.platform.setOnline(false);
    await app.sendCommand('disarm');
    app.platform.setOnline(true);
    await advanceTime(COMMAND_TIMEOUT_MS);
    expect(app.getBodies()).toEqual([]);
  });
});

describe('the buttons', () => {
  const activeCommand: Panel['activeCommand'] = {
    id: 'command-9',
    type: 'arm',
    userId: 'user-2',
    userName: 'Alex',
    expiresAt: '2027-01-10T12:01:00.000Z',
  };

  it.each([
    ['disarmed', true, false],
    ['exitDelay', false, true],
    ['armed', false, true],
    ['entryDelay', false, true],
    ['alarm', false, true],
    ['unknown', true, true],
  ] as const)(
    'in state %s have canArm %s and canDisarm %s',
    async (state, canArm, canDisarm) => {
      const { result } = await renderArming({ panel: { state } });
      expect(result.current).toMatchObject({ canArm, canDisarm });
    }
  );

  it('are disabled during the command of another user', async () => {
    const { result } = await renderArming({ panel: { activeCommand } });
    expect(result.current).toMatchObject({
      canArm: false,
      canDisarm: false,
      otherUserCommand: activeCommand,
    });
  });

  it('are both enabled offline, even with a cached command', async () => {
    const { result, platform } = await renderArming({
      panel: { activeCommand },
    });
    platform.setOnline(false);
    expect(result.current).toMatchObject({ canArm: true, canDisarm: true });
  });
});
