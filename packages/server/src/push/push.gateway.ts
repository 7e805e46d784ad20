// Holds the sockets of the phones that are connected to this instance.
import type { OnApplicationBootstrap } from '@nestjs/common';
import {
  WebSocketGateway,
  WebSocketServer,
  type OnGatewayInit,
} from '@nestjs/websockets';
import type { Server, Socket } from 'socket.io';
import { SessionsService, type Caller } from '../auth/sessions.service.js';
import { ApiError } from '../common/api-error.js';
import { BackgroundTasks } from '../common/background-tasks.js';
import { batchTasks } from '../common/batching.js';
import { ClusterChannel } from './cluster-channel.js';
import { NotificationsService } from './notifications.service.js';
import {
  getSessionRoom,
  getUserRoom,
  Publisher,
  type PushMessage,
} from './publisher.js';
import { acknowledgementSchema, type Acknowledgement } from './push.dto.js';

const MAX_MESSAGE_BYTES = 2048;
/** The age at which an unacknowledged delivery is emitted again. */
export const REDELIVERY_DELAY_SEC = 5;

function getCaller(socket: Socket): Caller {
  return socket.data as Caller;
}

@WebSocketGateway({
  transports: ['websocket'],
  maxHttpBufferSize: MAX_MESSAGE_BYTES,
  serveClient: false,
})
export class PushGateway implements OnGatewayInit, OnApplicationBootstrap {
  @WebSocketServer() private readonly server!: Server;
  // Batched, so that a burst of phones leaves the database connections to the alarms.
  private readonly emitPendingDeliveries = batchTasks((sessionIds: string[]) =>
    this.emitDeliveries(sessionIds, 0)
  );
  private readonly storeAcknowledgement = batchTasks(
    (acknowledgements: (Caller & Acknowledgement)[]) =>
      this.notifications.acknowledgeNotifications(acknowledgements)
  );

  constructor(
    private readonly sessions: SessionsService,
    private readonly notifications: NotificationsService,
    private readonly publisher: Publisher,
    private readonly clusterChannel: ClusterChannel<PushMessage>,
    private readonly backgroundTasks: BackgroundTasks
  ) {}

  afterInit(server: Server): void {
    server.use((socket, next) => void this.authenticateSocket(socket, next));
    server.on('connection', socket => this.registerSocket(socket));
    this.publisher.localMessages.subscribe(message =>
      this.emitMessage(message)
    );
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.clusterChannel.listen({
      onMessages: messages =>
        messages.forEach(message => this.emitMessage(message)),
      onPossibleLoss: () => this.server.emit('resync', {}),
    });
  }

  /** Covers an emit that was lost, as when an instance dies right after its commit. */
  async redeliverNotifications(): Promise<void> {
    await this.emitDeliveries(this.getSessionIds(), REDELIVERY_DELAY_SEC);
  }

  /** Counts each open socket as use, and closes those whose revocation was missed. */
  async reviewSessions(): Promise<void> {
    const sessionIds = this.getSessionIds();
    if (sessionIds.length === 0) return;
    await this.sessions.recordUse(sessionIds);
    for (const id of await this.sessions.findRevokedSessions(sessionIds)) {
      const rooms = [getSessionRoom(id)];
      this.emitMessage({ rooms, name: 'session.revoked', payload: {} });
    }
  }

  private async authenticateSocket(
    socket: Socket,
    next: (error?: Error) => void
  ): Promise<void> {
    try {
      const token: unknown = socket.handshake.auth.token;
      socket.data = await this.sessions.authenticateToken(token);
      next();
    } catch (error) {
      const code =
        error instanceof ApiError ? error.code : 'serviceUnavailable';
      next(new Error(code));
    }
  }

  private registerSocket(socket: Socket): void {
    const caller = getCaller(socket);
    void socket.join([
      getUserRoom(caller.userId),
      getSessionRoom(caller.sessionId),
    ]);
    socket.on('notification.acknowledge', (payload: unknown) => {
      const acknowledgement = acknowledgementSchema.safeParse(payload).data;
      if (!acknowledgement) return;
      this.backgroundTasks.runTask('acknowledge notification', () =>
        this.storeAcknowledgement({ ...caller, ...acknowledgement })
      );
    });
    this.backgroundTasks.runTask('emit pending deliveries', () =>
      this.emitPendingDeliveries(caller.sessionId)
    );
  }

  private async emitDeliveries(
    sessionIds: string[],
    minimumAgeSec: number
  ): Promise<void> {
    if (sessionIds.length === 0) return;
    const deliveries = await this.notifications.listDeliveries(
      sessionIds,
      minimumAgeSec
    );
    for (const { sessionId, notification } of deliveries) {
      const rooms = [getSessionRoom(sessionId)];
      this.emitMessage({ rooms, name: 'notification', payload: notification });
    }
  }

  private emitMessage({ rooms, name, payload }: PushMessage): void {
    const recipients = this.server.to(rooms);
    recipients.emit(name, payload);
    if (name === 'session.revoked') recipients.disconnectSockets(true);
  }

  private getSessionIds(): string[] {
    return [...this.server.sockets.sockets.values()].map(
      socket => getCaller(socket).sessionId
    );
  }
}
