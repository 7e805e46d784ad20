import { PanelRelay, RelayError, type OutgoingText } from '../panel-relay.js';
import type { KannelConfig } from './kannel.config.js';

/** Shorter than the app's 15 s request timeout, so the user sees the cause. */
const SEND_TIMEOUT_MS = 10_000;

/** Sends texts through the sendsms interface of Kannel's smsbox. */
export class KannelRelay extends PanelRelay {
  constructor(
    private readonly config: KannelConfig,
    private readonly timeoutMs = SEND_TIMEOUT_MS
  ) {
    super();
  }

  /** Kannel answers 202 both when it sends the text and when it queues it. */
  async sendText(outgoingText: OutgoingText): Promise<void> {
    const status = await this.postText(outgoingText).catch((error: Error) => {
      const { message } = error.cause instanceof Error ? error.cause : error;
      throw new RelayError(
        'relayUnavailable',
        `Request to KANNEL_URL failed: ${message}`
      );
    });
    if (status === 202) return;

    throw new RelayError(
      status >= 400 && status < 500 ? 'relayRefused' : 'relayUnavailable',
      `KANNEL_URL answered with status ${status}, expected 202`
    );
  }

  /** Uses POST, because a proxy would log the text of a GET as part of the URL. */
  private async postText({
    to,
    text,
    validitySec,
  }: OutgoingText): Promise<number> {
    const response = await fetch(this.config.KANNEL_URL, {
      method: 'POST',
      headers: {
        'Content-Type': 'text/plain',
        'X-Kannel-Username': this.config.KANNEL_USERNAME,
        'X-Kannel-Password': this.config.KANNEL_PASSWORD,
        'X-Kannel-From': this.config.KANNEL_SENDER,
        'X-Kannel-To': to,
        'X-Kannel-Validity': String(Math.ceil(validitySec / 60)),
      },
      body: text,
      redirect: 'error',
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    await response.body?.cancel();
    return response.status;
  }
}
