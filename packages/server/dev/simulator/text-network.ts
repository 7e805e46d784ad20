// Carries texts between the server and the panels, with injectable faults.
import { setImmediate } from 'node:timers/promises';

export interface NetworkText {
  direction: 'toPanel' | 'toServer';
  simNumber: string;
  text: string;
}

export type TextAction = 'deliver' | 'hold' | 'drop' | 'duplicate';
type TextInterceptor = (text: NetworkText) => TextAction;

/** Delivers asynchronously: in order for one SIM number, concurrently for several. */
export class TextNetwork {
  private interceptor: TextInterceptor | null = null;
  private readonly heldTexts: NetworkText[] = [];
  private readonly deliveryErrors: unknown[] = [];
  private readonly queuesBySimNumber = new Map<string, Promise<void>>();

  constructor(
    private readonly receiveText: (text: NetworkText) => Promise<void>
  ) {}

  get isIdle(): boolean {
    return this.queuesBySimNumber.size === 0;
  }

  /** `interceptor` decides the action for each later text. Null delivers all. */
  setInterceptor(interceptor: TextInterceptor | null): void {
    this.interceptor = interceptor;
  }

  /** Applies the interceptor and returns its action. */
  sendText(text: NetworkText): TextAction {
    const action = this.interceptor?.(text) ?? 'deliver';
    if (action === 'hold') this.heldTexts.push(text);
    if (action === 'deliver') this.deliverTexts([text]);
    if (action === 'duplicate') this.deliverTexts([text, text]);
    return action;
  }

  /** Removes and returns the held texts, oldest first. */
  takeHeldTexts(): NetworkText[] {
    return this.heldTexts.splice(0);
  }

  /** Queues `texts` in the given order, bypassing the interceptor. */
  deliverTexts(texts: NetworkText[]): void {
    for (const text of texts) {
      const previous = this.queuesBySimNumber.get(text.simNumber);
      const queue = this.deliverAfter(previous, text).then(() => {
        if (this.queuesBySimNumber.get(text.simNumber) === queue)
          this.queuesBySimNumber.delete(text.simNumber);
      });
      this.queuesBySimNumber.set(text.simNumber, queue);
    }
  }

  /**
   * Resolves when no text is in transit, including replies. Rejects when a
   * recipient has thrown since the previous call.
   */
  async waitUntilDelivered(): Promise<void> {
    while (!this.isIdle) await Promise.all(this.queuesBySimNumber.values());
    const errors = this.deliveryErrors.splice(0);
    if (errors.length > 0) {
      throw new Error(`Delivery failed for ${errors.length} texts`, {
        cause: errors[0],
      });
    }
  }

  private async deliverAfter(
    previous: Promise<void> | undefined,
    text: NetworkText
  ): Promise<void> {
    await (previous ?? setImmediate());
    try {
      await this.receiveText(text);
    } catch (error) {
      this.deliveryErrors.push(error);
    }
  }
}
