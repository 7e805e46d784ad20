// Sign-in with a one-time code that is sent by email.
import { randomInt, randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { mapUser } from '../account/account.dto.js';
import {
  addSeconds,
  Clock,
  SECONDS_PER_DAY,
  SECONDS_PER_MINUTE,
} from '../clock/clock.js';
import { ApiError } from '../common/api-error.js';
import { MAX_NAME_LENGTH } from '../common/fields.js';
import { computeHash } from '../common/hash.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database, getOnlyRow } from '../database/database.js';
import { signInChallenges, users } from '../database/schema/index.js';
import { Logger } from '../logging/logger.js';
import { Mailer } from '../mail/mailer.js';
import { composeSignInMail } from '../mail/templates.js';
import { RateLimiter, type RateLimit } from '../rate-limits/rate-limiter.js';
import type { Challenge, SignIn, VerifyRequest } from './auth.dto.js';
import { SessionsService } from './sessions.service.js';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;
const RATE_WINDOW_SEC = 15 * SECONDS_PER_MINUTE;
/** An email's daily limit, as a multiple of its limit per window. */
const DAILY_LIMIT_FACTOR = 6;

function getEmailLimits({ SIGN_IN_CODES_PER_EMAIL }: Config): RateLimit[] {
  return [
    {
      name: 'sign-in codes per email',
      maxCount: SIGN_IN_CODES_PER_EMAIL,
      windowSec: RATE_WINDOW_SEC,
    },
    {
      name: 'daily sign-in codes per email',
      maxCount: DAILY_LIMIT_FACTOR * SIGN_IN_CODES_PER_EMAIL,
      windowSec: SECONDS_PER_DAY,
    },
  ];
}

function getIpLimit({ SIGN_IN_CODES_PER_IP }: Config): RateLimit {
  return {
    name: 'sign-in codes per IP address',
    maxCount: SIGN_IN_CODES_PER_IP,
    windowSec: RATE_WINDOW_SEC,
  };
}

function hashCode(challengeId: string, code: string): string {
  return computeHash(`${challengeId}:${code}`);
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    'invalidCode',
    `code is wrong, used, expired or past ${MAX_ATTEMPT_COUNT} attempts`,
    'code'
  );
}

@Injectable()
export class SignInService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimiter: RateLimiter,
    private readonly mailer: Mailer,
    private readonly sessions: SessionsService,
    private readonly logger: Logger
  ) {}

  async sendCode(email: string, ipAddress: string): Promise<Challenge> {
    const challengeId = randomUUID();
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const emailLimits = getEmailLimits(this.config);
    const ipLimit = getIpLimit(this.config);
    await this.database.runTransaction(async ({ queries }) => {
      for (const limit of emailLimits)
        await this.rateLimiter.countHit(queries, limit, email);
      await this.rateLimiter.countHit(queries, ipLimit, ipAddress);
      await queries.insert(signInChallenges).values({
        id: challengeId,
        email,
        codeHash: hashCode(challengeId, code),
        expiresAt: addSeconds(
          this.clock.getTime(),
          CODE_LIFETIME_MIN * SECONDS_PER_MINUTE
        ),
      });
    });

    try {
      await this.mailer.sendMail(
        composeSignInMail(email, code, CODE_LIFETIME_MIN)
      );
    } catch (error) {
      this.logger.error({ error }, 'Sign-in mail was not sent');
      // An SMTP outage must not lock `email` out. The IP limit still bounds the attempts.
      for (const limit of emailLimits)
        await this.rateLimiter.undoHit(this.database.queries, limit, email);
      throw new ApiError(
        'mailUnavailable',
        'The SMTP server did not accept the mail'
      );
    }
    return { challengeId };
  }

  async verifyCode(request: VerifyRequest): Promise<SignIn> {
    const { challengeId, code, deviceName } = request;
    await this.countAttempt(challengeId);

    return this.database.runTransaction(async ({ queries }) => {
      const [challenge] = await queries
        .delete(signInChallenges)
        .where(
          and(
            eq(signInChallenges.id, challengeId),
            eq(signInChallenges.codeHash, hashCode(challengeId, code))
          )
        )
        .returning();
      if (!challenge) throw createInvalidCodeError();

      const { email } = challenge;
      const user = getOnlyRow(
        await queries
          .insert(users)
          .values({
            email,
            displayName: email.replace(/@.*/, '').slice(0, MAX_NAME_LENGTH),
            createdAt: this.clock.getTime(),
          })
          // An update that changes nothing, so that an existing user is returned.
          .onConflictDoUpdate({ target: users.email, set: { email } })
          .returning()
      );
      const token = await this.sessions.createSession(
        queries,
        user.id,
        deviceName || 'Phone'
      );
      return { token, user: mapUser(user) };
    });
  }

  /** Commits before the code is compared, so that parallel guesses all count. */
  private async countAttempt(challengeId: string): Promise<void> {
    const { rowCount } = await this.database.queries
      .update(signInChallenges)
      .set({ attemptCount: sql`${signInChallenges.attemptCount} + 1` })
      .where(
        and(
          eq(signInChallenges.id, challengeId),
          lt(signInChallenges.attemptCount, MAX_ATTEMPT_COUNT),
          gt(signInChallenges.expiresAt, this.clock.getTime())
        )
      );
    if (!rowCount) throw createInvalidCodeError();
  }
}
