import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { createApplication } from '../src/application.js';
import type { Config } from '../src/config/config.js';
import { OffsetClock, Simulator, type SmtpInbox } from './simulator/index.js';
import { SimulationDriver } from './simulator/simulation-driver.js';
import type { DevState } from './state-file.js';

/** The running parts that the seed and the console operate. */
export interface DevEnvironment {
  application: NestFastifyApplication;
  clock: OffsetClock;
  simulator: Simulator;
  inbox: SmtpInbox;
  driver: SimulationDriver;
}

/** Initialises the application with simulated panels. It does not listen yet. */
export async function createDevEnvironment(
  config: Config,
  inbox: SmtpInbox,
  savedState?: DevState | null
): Promise<DevEnvironment> {
  const clock = new OffsetClock(savedState?.clockOffsetMs);
  const simulator = new Simulator(clock, savedState?.panels);
  const { relay } = simulator;
  const application = await createApplication({ config, clock, relay });
  await application.init();
  const driver = new SimulationDriver(application, simulator, clock);
  return { application, clock, simulator, inbox, driver };
}
