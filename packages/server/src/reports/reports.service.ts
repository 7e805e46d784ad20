// The entry point for every text that arrives from the mobile network.
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.js';
import { panels } from '../database/schema/index.js';
import { cacheStatement } from '../database/statements.js';
import { Logger } from '../logging/logger.js';
import { decodePanelMessage, PHONE_NUMBER_PATTERN } from '../protocol/index.js';
import { PairingReplies } from './pairing-replies.js';
import { ReportApplier } from './report-applier.js';

export interface IncomingText {
  /** E.164. Gateways may omit the `+` or write it as `00`. */
  from: string;
  text: string;
}

const lockPairedPanel = cacheStatement(queries =>
  queries
    .select()
    .from(panels)
    .where(
      and(
        eq(panels.simNumber, sql.placeholder('simNumber')),
        isNotNull(panels.pairingKey)
      )
    )
    .for('no key update')
    .prepare('lock_paired_panel')
);

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly reportApplier: ReportApplier,
    private readonly pairingReplies: PairingReplies,
    private readonly logger: Logger
  ) {}

  /** Resolves after the commit. Rejects only when a retry of the same text could succeed. */
  async receiveText({ from, text }: IncomingText): Promise<void> {
    const simNumber = from.trim().replace(/^(\+|00)?/, '+');
    const isVerified =
      PHONE_NUMBER_PATTERN.test(simNumber) &&
      (await this.database.runTransaction(transaction =>
        this.applyText(transaction, simNumber, text)
      ));
    if (!isVerified) this.logger.warn('Dropped a text that no pairing signed');
  }

  /** Returns false when neither the sender's pairing nor an offered one signed `text`. */
  private async applyText(
    transaction: Transaction,
    simNumber: string,
    text: string
  ): Promise<boolean> {
    const [panel] = await lockPairedPanel(transaction.queries).execute({
      simNumber,
    });
    if (panel?.pairingKey) {
      const result = decodePanelMessage(text, panel.pairingKey);
      if (result.ok && result.message.kind === 'report') {
        await this.reportApplier.applyReport(
          transaction,
          panel,
          result.message
        );
        return true;
      }
    }
    return this.pairingReplies.receiveReply(
      transaction,
      simNumber,
      text,
      panel
    );
  }
}
