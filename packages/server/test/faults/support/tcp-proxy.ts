// A loopback TCP proxy that injects network faults between a server and a service.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `reset` closes each new connection. `hang` accepts it and never answers. */
type ProxyMode = 'forward' | 'reset' | 'hang';

const DEFAULT_POSTGRESQL_PORT = 5432;

export class TcpProxy {
  /** Applies to new connections. */
  mode: ProxyMode = 'forward';
  private readonly clientSockets = new Set<Socket>();
  private readonly serviceSockets = new Set<Socket>();
  private readonly frozenSockets = new WeakSet<Socket>();
  private readonly server = createServer({ noDelay: true }, socket =>
    this.acceptConnection(socket)
  );

  private constructor(private readonly serviceUrl: URL) {}

  static async start(serviceUrl: string): Promise<TcpProxy> {
    const proxy = new TcpProxy(new URL(serviceUrl));
    await once(proxy.server.listen(0, '127.0.0.1'), 'listening');
    return proxy;
  }

  /** The service's URL with the proxy's address. */
  get url(): string {
    const url = new URL(this.serviceUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  get connectionCount(): number {
    return this.clientSockets.size;
  }

  dropConnections(): void {
    for (const socket of this.getSockets()) socket.destroy();
  }

  /** Discards all later data of the open connections, and tells neither end of a close. */
  freezeConnections(): void {
    for (const socket of this.getSockets()) {
      this.frozenSockets.add(socket);
      socket.unpipe().resume();
    }
  }

  close(): void {
    this.server.close();
    this.dropConnections();
  }

  private getSockets(): Socket[] {
    return [...this.clientSockets, ...this.serviceSockets];
  }

  private acceptConnection(clientSocket: Socket): void {
    trackSocket(clientSocket, this.clientSockets);
    if (this.mode === 'reset') clientSocket.resetAndDestroy();
    if (this.mode === 'hang') clientSocket.resume();
    if (this.mode !== 'forward') return;

    const serviceSocket = connect({
      host: this.serviceUrl.hostname,
      port: Number(this.serviceUrl.port || DEFAULT_POSTGRESQL_PORT),
      noDelay: true,
    });
    trackSocket(serviceSocket, this.serviceSockets);
    this.forwardData(clientSocket, serviceSocket);
    this.forwardData(serviceSocket, clientSocket);
  }

  private forwardData(source: Socket, destination: Socket): void {
    source.pipe(destination);
    source.on('close', () => {
      if (!this.frozenSockets.has(source)) destination.destroySoon();
    });
  }
}

function trackSocket(socket: Socket, openSockets: Set<Socket>): void {
  openSockets.add(socket);
  socket.on('close', () => openSockets.delete(socket));
  // Resets are the purpose of this proxy, and `close` follows each error.
  socket.on('error', () => undefined);
}
