// The mobile network behind Kannel's fake SMSC. A line is `<from> <to> text
// <body>`. A part of a long text has a user data header (udh) before its body.
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { TextMessage } from '../../dev/simulator/index.js';

const SINGLE_PART_LENGTH = 160;
const CONCATENATED_PART_PATTERN = /.{1,153}/g;
const LINE_PATTERN = /^(\S+) (\S+) (?:text|udh (\S+) data) (.*)$/;

/** Kannel writes a space as `+`. */
function decodeBytes(encoded: string): Buffer {
  const decoded = encoded
    .replaceAll('+', ' ')
    .replaceAll(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(decoded, 'latin1');
}

function encodeBytes(bytes: Buffer): string {
  return bytes.toString('hex').replaceAll(/../g, '%$&');
}

export class FakeSmscClient {
  private readonly partsByReference = new Map<number, string[]>();
  private nextReference = 0;

  private constructor(
    private readonly socket: Socket,
    private readonly receiveText: (message: TextMessage) => void
  ) {
    createInterface(socket).on('line', line => this.receiveLine(line));
  }

  static async connect(
    port: number,
    receiveText: (message: TextMessage) => void
  ): Promise<FakeSmscClient> {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    return new FakeSmscClient(socket, receiveText);
  }

  sendText({ from, to, text }: TextMessage): void {
    if (text.length <= SINGLE_PART_LENGTH) {
      this.socket.write(`${from} ${to} text ${text}\n`);
      return;
    }
    const parts = text.match(CONCATENATED_PART_PATTERN) ?? [];
    const reference = this.nextReference++;
    for (const [index, part] of parts.entries()) {
      const header = Buffer.from([5, 0, 3, reference, parts.length, index + 1]);
      this.socket.write(
        `${from} ${to} udh-text ${encodeBytes(header)} ${part}\n`
      );
    }
  }

  close(): void {
    this.socket.destroy();
  }

  private receiveLine(line: string): void {
    const [, from, to, header, body] = LINE_PATTERN.exec(line) ?? [];
    if (!from || !to || !body) throw new Error(`Unexpected SMSC line: ${line}`);
    const text = header ? this.reassembleText(header, body) : body;
    if (text !== null) this.receiveText({ from, to, text });
  }

  /** Returns null until the last part arrives. Kannel sends parts in order. */
  private reassembleText(header: string, body: string): string | null {
    const [reference = 0, partCount] = decodeBytes(header).subarray(3);
    const parts = this.partsByReference.get(reference) ?? [];
    parts.push(decodeBytes(body).toString());
    this.partsByReference.set(reference, parts);
    if (parts.length !== partCount) return null;

    this.partsByReference.delete(reference);
    return parts.join('');
  }
}
