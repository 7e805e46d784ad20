export interface OutgoingText {
  /** The panel's SIM number in E.164. */
  to: string;
  /** Can hold a panel password or a pairing key: never log or store it. */
  text: string;
  /** The time after which the network may discard the text. */
  validitySec: number;
}

export const RELAY_ERROR_CODES = ['relayRefused', 'relayUnavailable'] as const;

type RelayErrorCode = (typeof RELAY_ERROR_CODES)[number];

export class RelayError extends Error {
  constructor(
    readonly code: RelayErrorCode,
    message: string
  ) {
    super(message);
  }
}

/** Sends texts to panels. Their answers arrive at ReportsService.receiveText(). */
export abstract class PanelRelay {
  /** Resolves when the gateway accepts the text; otherwise rejects with a RelayError. */
  abstract sendText(text: OutgoingText): Promise<void>;
}
