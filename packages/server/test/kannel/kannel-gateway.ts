// Real bearerbox and smsbox processes with deploy/kannel.conf. Only the ports,
// paths and CHANGE_ values differ, and the SMSC is Kannel's fake one.
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  findFreePort,
  startProcess,
  type RunningProcess,
} from '../support/child-process.js';
import { KANNEL_PASSWORD, WEBHOOK_SECRET } from '../support/server-process.js';

type Ports = Record<'admin' | 'smsbox' | 'sendsms' | 'smsc', number>;

export class KannelGateway {
  private readonly processes: RunningProcess[] = [];

  private constructor(
    private readonly directory: string,
    readonly ports: Ports
  ) {}

  static async start(serverPort: number): Promise<KannelGateway> {
    const gateway = new KannelGateway(
      await mkdtemp(join(tmpdir(), 'wardline-kannel-')),
      {
        admin: await findFreePort(),
        smsbox: await findFreePort(),
        sendsms: await findFreePort(),
        smsc: await findFreePort(),
      }
    );
    try {
      await gateway.writeConfiguration(serverPort);
      await gateway
        .startBox('bearerbox')
        .waitUntilReady(() => gateway.hasStatus('Status: running'));
      await gateway.startSmsbox();
      return gateway;
    } catch (error) {
      await gateway.close();
      throw error;
    }
  }

  get sendUrl(): string {
    return `http://127.0.0.1:${this.ports.sendsms}/cgi-bin/sendsms`;
  }

  async startSmsbox(): Promise<void> {
    await this.startBox('smsbox').waitUntilReady(
      async () =>
        (await this.hasStatus('smsbox:')) &&
        (await fetch(this.sendUrl)).status === 403
    );
  }

  async stopSmsbox(): Promise<void> {
    await this.processes.at(-1)?.stop();
  }

  /** Returns every file that Kannel created, and the output of its processes. */
  async readWrittenText(): Promise<string> {
    const fileNames = await readdir(this.directory);
    const contents = await Promise.all(
      fileNames
        .filter(fileName => !fileName.endsWith('.conf'))
        .map(fileName => readFile(join(this.directory, fileName), 'utf8'))
    );
    const outputs = this.processes.map(box => box.getOutput());
    return [...contents, ...outputs].join('\n');
  }

  async close(): Promise<void> {
    await Promise.all(this.processes.map(box => box.stop('SIGKILL')));
    await rm(this.directory, { recursive: true });
  }

  private startBox(name: 'bearerbox' | 'smsbox'): RunningProcess {
    const box = startProcess(
      name,
      ['-v', '2', join(this.directory, 'kannel.conf')],
      { PATH: `${process.env.PATH}:/usr/sbin` }
    );
    this.processes.push(box);
    return box;
  }

  private async hasStatus(expectedText: string): Promise<boolean> {
    const url = `http://127.0.0.1:${this.ports.admin}/status.txt`;
    const response = await fetch(url);
    return (await response.text()).includes(expectedText);
  }

  private async writeConfiguration(serverPort: number): Promise<void> {
    const { directory, ports } = this;
    const sample = await readFile('deploy/kannel.conf', 'utf8');
    const configuration = sample
      .replace('= 13000', `= ${ports.admin}`)
      .replace('= 13001', `= ${ports.smsbox}`)
      .replace('= 13013', `= ${ports.sendsms}`)
      .replace(':3000/', `:${serverPort}/`)
      .replace('CHANGE_SENDSMS_PASSWORD', KANNEL_PASSWORD)
      .replace('CHANGE_WEBHOOK_SECRET', WEBHOOK_SECRET)
      .replaceAll(/\/(etc|var\/log)\/kannel/g, directory);
    await writeFile(join(directory, 'kannel.conf'), configuration);
    await writeFile(
      join(directory, 'smsc.conf'),
      `group = smsc\nsmsc = fake\nsmsc-id = fake\nour-host = 127.0.0.1\nport = ${ports.smsc}\n`
    );
  }
}
