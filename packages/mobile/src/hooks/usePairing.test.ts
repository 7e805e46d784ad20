import { act } from '@testing-library/react-native';
import { buildCommand, buildPanel, PANEL_ID } from '../../test/fixtures';
import { advanceTime, renderHookWithData } from '../../test/render';
import type { Command } from '../services/types';
import { PASSWORDS_KEY } from '../stores/passwords';
import { usePairPanel } from './usePairing';
import { usePanel } from './usePanels';

async function startPairing() {
  const pairCommand = buildCommand({ type: 'pair', panelId: null });
  const app = await renderHookWithData(() => ({
    ...usePairPanel(),
    panel: usePanel(PANEL_ID).data,
  }));
  app.api.on('POST /panels', pairCommand);
  app.api.on(`GET /panels/${PANEL_ID}`, buildPanel());
  act(() => {
    void app.result.current.send({
      name: 'Corner shop',
      siteType: 'shop',
      simNumber: '+447400123470',
      password: '0888',
    });
  });
  await advanceTime();

  async function resolvePairing(overrides: Partial<Command>) {
    app.platform.emitServerEvent('command.changed', {
      ...pairCommand,
      ...overrides,
    });
    await advanceTime();
  }
  return { ...app, resolvePairing };
}

it('sends the password only inside the command text', async () => {
  const { api } = await startPairing();
  expect(api.getRequests('POST /panels')[0]?.body).toEqual({
    name: 'Corner shop',
    siteType: 'shop',
    simNumber: '+447400123470',
    timezone: expect.any(String),
    commandText: '0888 PAIR',
  });
});

it('stores the panel after the acknowledgement', async () => {
  const { result, resolvePairing } = await startPairing();
  await resolvePairing({ status: 'acked', panelId: PANEL_ID });
  expect(result.current.panel).toEqual(buildPanel());
});

it('stores the password after the acknowledgement', async () => {
  const { platform, resolvePairing } = await startPairing();
  await resolvePairing({ status: 'acked', panelId: PANEL_ID });
  expect(platform.secureStore.entries.get(PASSWORDS_KEY)).toContain('0888');
});

it.each([
  ['pairingTimedOut', { status: 'timedOut' }],
  ['wrongPassword', { status: 'failed', error: 'wrongPassword' }],
] as const)('reports %s and stores no password', async (code, outcome) => {
  const { result, platform, resolvePairing } = await startPairing();
  await resolvePairing(outcome);
  expect(result.current.error?.code).toBe(code);
  expect(platform.secureStore.entries.has(PASSWORDS_KEY)).toBe(false);
});

it('stores no password when the session ends first', async () => {
  const { api, platform, resolvePairing } = await startPairing();
  const respond = api.deferRoute(`GET /panels/${PANEL_ID}`);
  await resolvePairing({ status: 'acked', panelId: PANEL_ID });
  platform.emitServerEvent('session.revoked', {});
  await advanceTime();
  respond(buildPanel());
  await advanceTime();
  expect(platform.secureStore.entries.size).toBe(0);
});
