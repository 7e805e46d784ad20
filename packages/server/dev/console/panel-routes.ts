import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { phoneNumberSchema } from '../../src/common/fields.js';
import { POWER_SOURCES } from '../../src/protocol/index.js';
import type { DevEnvironment } from '../environment.js';
import { RELAY_MODES, type SimulatedPanel } from '../simulator/index.js';
import { HttpError } from './http-error.js';
import { createPanelView } from './panel-view.js';
import {
  actionSchema,
  newPanelSchema,
  passwordSchema,
  zoneSchema,
} from './schemas.js';

const PANEL_PATH = '/api/panels/:simNumber';

const simNumberSchema = z.object({ simNumber: phoneNumberSchema });

export function registerPanelRoutes(
  server: FastifyInstance,
  { simulator, driver }: DevEnvironment
): void {
  function getPanel(request: FastifyRequest): SimulatedPanel {
    const { simNumber } = simNumberSchema.parse(request.params);
    const panel = simulator.findPanel(simNumber);
    if (!panel)
      throw new HttpError(404, `No simulated panel has the SIM ${simNumber}`);
    return panel;
  }

  function assertSimNumberUnused(simNumber: string): void {
    if (simulator.findPanel(simNumber))
      throw new HttpError(
        409,
        `A simulated panel already has the SIM ${simNumber}`
      );
  }

  /** `applyInput` returns false when the panel rejects the input. */
  function registerInput<Shape extends z.ZodRawShape>(
    name: string,
    bodyShape: Shape,
    applyInput: (
      panel: SimulatedPanel,
      body: z.output<z.ZodObject<Shape>>
    ) => boolean | void
  ): void {
    const bodySchema = z.object(bodyShape);
    server.post(`${PANEL_PATH}/${name}`, async request => {
      const panel = getPanel(request);
      if (applyInput(panel, bodySchema.parse(request.body ?? {})) === false) {
        throw new HttpError(
          409,
          'The panel rejected the input: wrong code, number not stored, or empty battery'
        );
      }
      await driver.waitUntilIdle();
      return createPanelView(panel, simulator);
    });
  }

  const delayedSimNumbers = new Set<string>();

  /** Holds the texts from `simNumber` while `isDelayed`, then delivers them. */
  function setReportDelay(simNumber: string, isDelayed: boolean): void {
    const { network } = simulator;
    if (isDelayed) delayedSimNumbers.add(simNumber);
    else delayedSimNumbers.delete(simNumber);
    network.setInterceptor(text =>
      text.direction === 'toServer' && delayedSimNumbers.has(text.simNumber)
        ? 'hold'
        : 'deliver'
    );
    for (const text of network.takeHeldTexts()) network.sendText(text);
  }

  server.post('/api/panels', (request, reply) => {
    const options = newPanelSchema.parse(request.body);
    assertSimNumberUnused(options.simNumber);
    const panel = simulator.addPanel(options);
    return reply.code(201).send(createPanelView(panel, simulator));
  });
  server.post(`${PANEL_PATH}/sim-card`, request => {
    const { simNumber } = simNumberSchema.parse(request.body);
    assertSimNumberUnused(simNumber);
    const panel = simulator.replaceSimCard(getPanel(request), simNumber);
    return createPanelView(panel, simulator);
  });
  server.get(PANEL_PATH, request =>
    createPanelView(getPanel(request), simulator)
  );
  server.get(`${PANEL_PATH}/texts`, request =>
    simulator.getTexts(getPanel(request).simNumber).toReversed()
  );

  const masterCode = z.string();
  registerInput(
    'relay-mode',
    { relayMode: z.enum(RELAY_MODES) },
    (panel, body) => simulator.relay.setMode(panel.simNumber, body.relayMode)
  );
  registerInput('report-delay', { isDelayed: z.boolean() }, (panel, body) =>
    setReportDelay(panel.simNumber, body.isDelayed)
  );
  registerInput('sensor-trips', { zone: zoneSchema }, (panel, body) =>
    panel.tripSensor(body.zone)
  );
  registerInput('tamper', {}, panel => panel.tripTamperSwitch());
  registerInput('rfid', {}, panel => panel.presentRfidTag());
  registerInput(
    'power-source',
    { powerSource: z.enum(POWER_SOURCES) },
    (panel, body) => panel.setPowerSource(body.powerSource)
  );
  registerInput(
    'keypad',
    { action: actionSchema, password: z.string() },
    (panel, body) => panel.useKeypad(body.action, body.password)
  );
  registerInput('pairing-mode', { masterCode }, (panel, body) =>
    panel.startPairingMode(body.masterCode)
  );
  registerInput('factory-reset', { masterCode }, (panel, body) =>
    panel.resetToFactory(body.masterCode)
  );
  registerInput(
    'password',
    { masterCode, password: passwordSchema },
    (panel, body) => panel.changePassword(body.masterCode, body.password)
  );
  registerInput(
    'calls',
    { from: phoneNumberSchema, action: actionSchema },
    (panel, body) => panel.receiveCall(body.from, body.action)
  );
  registerInput(
    'texts',
    { from: phoneNumberSchema, text: z.string() },
    (panel, body) => panel.receiveText(body)
  );
  registerInput(
    'upgrade-failure',
    { failsUpgrades: z.boolean() },
    (panel, body) => panel.setUpgradeFailure(body.failsUpgrades)
  );
}
