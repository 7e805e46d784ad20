import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { OffsetClock, Simulator, SmtpInbox } from './simulator/index.js';
import type { SimulationDriver } from './simulator/simulation-driver.js';

/** The running parts that the seed and the console operate. */
export interface DevEnvironment {
  application: NestFastifyApplication;
  clock: OffsetClock;
  simulator: Simulator;
  inbox: SmtpInbox;
  driver: SimulationDriver;
}
