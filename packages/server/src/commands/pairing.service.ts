// Starts a pairing. PairingReplies completes it when the panel answers.
import { randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { SECONDS_PER_HOUR } from '../clock/clock.js';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database, type Transaction } from '../database/database.js';
import { pairingOffers, type CommandRow } from '../database/schema/index.js';
import {
  lockAccessiblePanel,
  type PanelAccess,
} from '../panels/panel-access.js';
import { PAIRING_KEY_BYTES } from '../protocol/index.js';
import { RateLimiter, type RateLimit } from '../rate-limits/rate-limiter.js';
import { CommandLifecycle } from './command-lifecycle.js';
import { extractPassword } from './command-text.js';
import type { Command, PairRequest, ReconnectRequest } from './commands.dto.js';

const USER_LIMIT: RateLimit = {
  name: 'pairings per user',
  maxCount: 20,
  windowSec: SECONDS_PER_HOUR,
};
const SIM_LIMIT: RateLimit = {
  name: 'pairings per SIM number',
  maxCount: 10,
  windowSec: SECONDS_PER_HOUR,
};

type PairingDetails = Omit<PairRequest, 'commandText'>;

interface Offer {
  command: CommandRow;
  timezone: string;
  pairingKey: string;
}

@Injectable()
export class PairingService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly rateLimiter: RateLimiter,
    private readonly lifecycle: CommandLifecycle
  ) {}

  async pairPanel(
    userId: string,
    { commandText, ...details }: PairRequest
  ): Promise<Command> {
    const password = extractPassword(commandText, 'pair');
    const offer = await this.database.runTransaction(transaction =>
      this.insertOffer(transaction, userId, null, details)
    );
    return this.sendOffer(offer, password);
  }

  /** Pairs an existing panel again, which keeps its members and history. */
  async reconnectPanel(
    access: PanelAccess,
    { commandText, simNumber }: ReconnectRequest
  ): Promise<Command> {
    const password = extractPassword(commandText, 'pair');
    const offer = await this.database.runTransaction(async transaction => {
      const { id, name, siteType, timezone } = await lockAccessiblePanel(
        transaction.queries,
        access
      );
      const details = { name, siteType, simNumber, timezone };
      return this.insertOffer(transaction, access.userId, id, details);
    });
    return this.sendOffer(offer, password);
  }

  private async insertOffer(
    transaction: Transaction,
    userId: string,
    panelId: string | null,
    details: PairingDetails
  ): Promise<Offer> {
    const { queries } = transaction;
    const { simNumber, timezone } = details;
    this.checkCountry(simNumber);
    await this.rateLimiter.countHit(queries, USER_LIMIT, userId);
    await this.rateLimiter.countHit(queries, SIM_LIMIT, simNumber);

    const command = await this.lifecycle.insertCommand(transaction, {
      panelId,
      userId,
      simNumber,
      type: 'pair',
      payload: details,
    });
    if (!command) {
      throw new ApiError(
        'pairingInFlight',
        'A pairing of this SIM number or panel is in flight'
      );
    }
    const pairingKey = randomBytes(PAIRING_KEY_BYTES).toString('base64url');
    await queries
      .insert(pairingOffers)
      .values({ commandId: command.id, pairingKey });
    return { command, timezone, pairingKey };
  }

  private sendOffer(
    { command, timezone, pairingKey }: Offer,
    password: string
  ): Promise<Command> {
    const instruction = { type: 'pair', password, timezone } as const;
    return this.lifecycle.sendCommand(command, instruction, pairingKey);
  }

  private checkCountry(simNumber: string): void {
    const allowedCodes = this.config.ALLOWED_COUNTRY_CODES;
    const isAllowed =
      allowedCodes.length === 0 ||
      allowedCodes.some(code => simNumber.startsWith(`+${code}`));
    if (isAllowed) return;
    throw new ApiError(
      'countryNotAllowed',
      `simNumber must have one of the calling codes ${allowedCodes.join(', ')}`,
      'simNumber'
    );
  }
}
