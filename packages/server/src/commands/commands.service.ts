// Commands that carry the panel password, for a panel that is paired.
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { addSeconds, Clock, SECONDS_PER_MINUTE } from '../clock/clock.js';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database, type Queries } from '../database/database.js';
import { commands } from '../database/schema/index.js';
import { cacheStatement } from '../database/statements.js';
import {
  lockAccessiblePanel,
  type PanelAccess,
} from '../panels/panel-access.js';
import { RateLimiter, type RateLimit } from '../rate-limits/rate-limiter.js';
import { CommandLifecycle } from './command-lifecycle.js';
import { planCommand, type PanelRequest } from './command-rules.js';
import { extractPassword } from './command-text.js';
import { mapCommand, type Command } from './commands.dto.js';

const MAX_WRONG_PASSWORD_COUNT = 5;
const WRONG_PASSWORD_WINDOW_MIN = 15;

const COMMAND_LIMIT: RateLimit = {
  name: 'commands per user and panel',
  maxCount: 60,
  windowSec: 15 * SECONDS_PER_MINUTE,
};

const selectCommand = cacheStatement(queries =>
  queries
    .select()
    .from(commands)
    .where(
      and(
        eq(commands.id, sql.placeholder('commandId')),
        eq(commands.userId, sql.placeholder('userId'))
      )
    )
    .prepare('select_command')
);

@Injectable()
export class CommandsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimiter: RateLimiter,
    private readonly lifecycle: CommandLifecycle
  ) {}

  async getCommand(userId: string, commandId: string): Promise<Command> {
    const [command] = await selectCommand(this.database.queries).execute({
      userId,
      commandId,
    });
    if (!command) throw new ApiError('notFound', 'No such command');
    return mapCommand(command);
  }

  async submitCommand(
    access: PanelAccess,
    request: PanelRequest
  ): Promise<Command> {
    const { userId, panelId } = access;
    const { type, commandText } = request;
    const password = extractPassword(commandText, type);

    const { command, instruction, pairingKey } =
      await this.database.runTransaction(async transaction => {
        const { queries } = transaction;
        const panel = await lockAccessiblePanel(queries, access);
        const { simNumber, pairingKey } = panel;
        if (!pairingKey)
          throw new ApiError(
            'panelNotPaired',
            'The panel must be paired again'
          );
        await this.checkRateLimits(queries, access);

        const { instruction, payload } = planCommand(
          request,
          password,
          panel,
          this.config.FIRMWARE_AVAILABLE_VERSION
        );
        const command = await this.lifecycle.insertCommand(transaction, {
          panelId,
          userId,
          simNumber,
          type,
          payload,
        });
        if (!command) {
          throw new ApiError(
            type === 'firmware' ? 'upgradeInProgress' : 'commandInFlight',
            `A command that excludes type ${type} is in flight`
          );
        }
        return { command, instruction, pairingKey };
      });
    return this.lifecycle.sendCommand(command, instruction, pairingKey);
  }

  private async checkRateLimits(
    queries: Queries,
    { userId, panelId }: PanelAccess
  ): Promise<void> {
    const windowStart = addSeconds(
      this.clock.getTime(),
      -WRONG_PASSWORD_WINDOW_MIN * SECONDS_PER_MINUTE
    );
    const wrongPasswordCount = await queries.$count(
      commands,
      and(
        eq(commands.panelId, panelId),
        gt(commands.createdAt, windowStart),
        eq(commands.userId, userId),
        eq(commands.error, 'wrongPassword')
      )
    );
    if (wrongPasswordCount >= MAX_WRONG_PASSWORD_COUNT) {
      throw new ApiError(
        'tooManyWrongPasswords',
        `${MAX_WRONG_PASSWORD_COUNT} wrong passwords in ${WRONG_PASSWORD_WINDOW_MIN} minutes`
      );
    }
    await this.rateLimiter.countHit(queries, COMMAND_LIMIT, userId + panelId);
  }
}
