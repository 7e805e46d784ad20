import { Injectable } from '@nestjs/common';
import { Subject } from 'rxjs';
import type { Transaction } from '../database/database.js';
import { ClusterChannel } from './cluster-channel.js';
import type { ServerEvents } from './push.dto.js';

export interface PushMessage {
  rooms: string[];
  name: keyof ServerEvents;
  payload: object;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getMemberRooms(members: { userId: string }[]): string[] {
  return members.map(({ userId }) => getUserRoom(userId));
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Publishes socket events to phones on every instance. */
@Injectable()
export class Publisher {
  /** What this instance publishes. PushGateway emits it to the local sockets. */
  readonly localMessages = new Subject<PushMessage>();

  constructor(private readonly clusterChannel: ClusterChannel<PushMessage>) {}

  /** Publishes after `transaction` commits. */
  publishEvent<Name extends keyof ServerEvents>(
    transaction: Transaction,
    rooms: string[],
    name: Name,
    payload: ServerEvents[Name]
  ): void {
    // Socket.IO would treat an empty room list as every socket.
    if (rooms.length === 0) return;
    transaction.afterCommit(() => {
      this.localMessages.next({ rooms, name, payload });
      this.clusterChannel.sendMessage({ rooms, name, payload });
    });
  }
}
