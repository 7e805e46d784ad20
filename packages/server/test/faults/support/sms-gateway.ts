// A loopback stand-in for Kannel: its sendsms interface and its webhook client.
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import type { Simulator } from '../../../dev/simulator/index.js';
import type { IncomingText } from '../../../src/reports/reports.service.js';
import { postInboundText } from '../../support/server-process.js';

const RETRY_DELAY_MS = 100;

export class SmsGateway {
  /** The instances that receive the panels' texts. */
  readonly serverUrls: string[] = [];
  /** A sendsms request for one of these numbers gets no answer. */
  readonly hangingSimNumbers = new Set<string>();
  /** Each sendsms request, oldest first. */
  readonly outgoingTexts: { to: string; text: string }[] = [];
  /** How often the webhook answered each status, or not at all. */
  readonly webhookOutcomeCounts = new Map<number | 'noResponse', number>();
  /** The hanging requests that the server has not given up. */
  hangingRequestCount = 0;
  private readonly server = createServer((request, response) => {
    // Reading fails when the sender is killed in the middle of its request.
    this.receiveRequest(request, response).catch(() => response.destroy());
  });

  private constructor(private readonly simulator: Simulator) {}

  static async start(simulator: Simulator): Promise<SmsGateway> {
    const gateway = new SmsGateway(simulator);
    // Closing an idle connection would race with the next request on it.
    gateway.server.keepAliveTimeout = 0;
    await once(gateway.server.listen(0, '127.0.0.1'), 'listening');
    simulator.connectServer(message => gateway.deliverText(message));
    return gateway;
  }

  /** The value for KANNEL_URL. */
  get url(): string {
    const { port } = this.server.address() as AddressInfo;
    return `http://127.0.0.1:${port}/cgi-bin/sendsms`;
  }

  /** Retries on one instance after another, and resolves when one has answered 200. */
  async deliverText(message: IncomingText, instanceIndex = 0): Promise<void> {
    for (let index = instanceIndex; this.server.listening; index++) {
      const serverUrl = this.serverUrls[index % this.serverUrls.length]!;
      const outcome = await postInboundText(serverUrl, message)
        .then(response => response.text().then(() => response.status))
        .catch(() => 'noResponse' as const);
      const count = this.webhookOutcomeCounts.get(outcome) ?? 0;
      this.webhookOutcomeCounts.set(outcome, count + 1);
      if (outcome === 200) return;
      await delay(RETRY_DELAY_MS);
    }
  }

  close(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  private async receiveRequest(
    request: IncomingMessage,
    response: ServerResponse
  ): Promise<void> {
    const to = String(request.headers['x-kannel-to']);
    const text = await readText(request);
    this.outgoingTexts.push({ to, text });
    if (this.hangingSimNumbers.has(to)) {
      this.hangingRequestCount++;
      response.on('close', () => this.hangingRequestCount--);
      return;
    }
    await this.simulator.relay.sendText({ to, text });
    response.writeHead(202).end('0: Accepted for delivery');
  }
}
