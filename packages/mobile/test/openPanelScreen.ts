import type { Command, CommandType, Panel } from '../src/services/types';
import { buildCommand, buildPanel } from './fixtures';
import { advanceTime, type TestApp } from './render';
import { pressControl, renderApp } from './renderApp';

/** Opens one of Panel home's links as an owner whose password is stored. */
export async function openPanelScreen(
  linkTitle: string,
  options: { panel?: Partial<Panel>; setUp?: (app: TestApp) => void } = {}
) {
  let panel = buildPanel(options.panel);
  const app = await renderApp({
    hasPassword: true,
    setUp(testApp) {
      testApp.api.on('GET /panels', () => [panel]);
      options.setUp?.(testApp);
    },
  });
  await pressControl(new RegExp(`^${panel.name}`));
  await pressControl(new RegExp(`^${linkTitle}`));

  return {
    ...app,
    async changePanel(changes: Partial<Panel>) {
      panel = { ...panel, ...changes, revision: panel.revision + 1 };
      app.platform.emitPanelChange(panel);
      await advanceTime();
    },
    async resolveCommand(type: CommandType, status: Command['status']) {
      const command = buildCommand({ type, status });
      app.platform.emitServerEvent('command.changed', command);
      await advanceTime();
    },
  };
}
