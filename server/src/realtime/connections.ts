import type { ServerEvents, Topic } from '@menkou/contract';
import type { Socket } from 'socket.io';
import { isStaff, type Actor } from '../actor';
import type { Database } from '../db/database';
import { createSendQueue } from './sendQueue';

/** Browser tabs share one device, so a device may hold a few sockets. */
const MAX_SOCKETS_PER_DEVICE = 10;

/** A set of devices. For `community`, `residents`, `staff` and `guards`, `id` is the community's. */
export interface Audience {
  type:
    'device' | 'member' | 'occupancy' | 'station' | 'guards' | 'staff' | 'residents' | 'community';
  id: string;
}

interface ConnectedDevice {
  actor: Actor;
  /** Oldest first. */
  sockets: Socket[];
}

function listAudienceKeys(actor: Actor): string[] {
  const { deviceId, communityId } = actor;
  const keys = [`device:${deviceId}`, `community:${communityId}`];
  if (actor.role === 'panel') {
    return [...keys, `station:${actor.stationId}`];
  }
  keys.push(`member:${actor.memberId}`);
  if (actor.occupancyId) {
    keys.push(`occupancy:${actor.occupancyId}`, `residents:${communityId}`);
  }
  if (isStaff(actor)) {
    keys.push(`staff:${communityId}`);
  }
  if (actor.role === 'guard') {
    keys.push(`guards:${communityId}`);
  }
  return keys;
}

/** The connected devices, indexed by audience. Events wait for the current transaction's commit. */
export class Connections {
  private readonly devices = new Map<string, ConnectedDevice>();
  private readonly devicesByAudience = new Map<string, Set<ConnectedDevice>>();
  private readonly enqueueSend = createSendQueue();
  private readonly db: Database;

  constructor(db: Database) {
    this.db = db;
  }

  addSocket(actor: Actor, socket: Socket): void {
    const device = this.devices.get(actor.deviceId) ?? { actor, sockets: [] };
    device.sockets.push(socket);
    this.devices.set(actor.deviceId, device);
    for (const key of listAudienceKeys(device.actor)) {
      this.devicesByAudience.set(key, (this.devicesByAudience.get(key) ?? new Set()).add(device));
    }
  }

  removeSocket(deviceId: string, socket: Socket): void {
    const device = this.devices.get(deviceId);
    if (!device) {
      return;
    }
    device.sockets = device.sockets.filter(other => other !== socket);
    if (device.sockets.length > 0) {
      return;
    }
    this.devices.delete(deviceId);
    for (const key of listAudienceKeys(device.actor)) {
      const devices = this.devicesByAudience.get(key);
      if (devices?.delete(device) && devices.size === 0) {
        this.devicesByAudience.delete(key);
      }
    }
  }

  isDeviceConnected(deviceId: string): boolean {
    return this.devices.has(deviceId);
  }

  isAtSocketLimit(deviceId: string): boolean {
    return this.listSockets(deviceId).length >= MAX_SOCKETS_PER_DEVICE;
  }

  listActors(audience: Audience): Actor[] {
    return this.listDevices(audience).map(device => device.actor);
  }

  emit<Name extends keyof ServerEvents>(
    audience: Audience,
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    this.db.runAfterCommit(() => {
      for (const device of this.listDevices(audience)) {
        this.enqueueSend(() =>
          device.sockets.forEach(socket => socket.emit<string>(name, payload)),
        );
      }
    });
  }

  /**
   * Bypasses the send queue. Only the device's newest socket takes part in calls; older ones are
   * told there is none.
   */
  emitCallState(deviceId: string, state: ServerEvents['callState']): void {
    const sockets = this.listSockets(deviceId);
    for (const socket of sockets) {
      socket.emit(
        'callState',
        socket === sockets.at(-1) ? state : { call: null, waitingCalls: [] },
      );
    }
  }

  /** Tells each audience to refetch `topic`. The event carries no record data. */
  publish(topic: Topic, ...audiences: Audience[]): void {
    for (const audience of audiences) {
      this.db.runAfterCommit(
        () => this.emit(audience, 'topicChanged', { topic }),
        `${topic}:${audience.type}:${audience.id}`,
      );
    }
  }

  /** Publishes `topic` to the staff and, when there is one, to the home. */
  publishToHomeAndStaff(
    topic: Topic,
    owner: { communityId: string; occupancyId: string | null },
  ): void {
    this.publish(topic, { type: 'staff', id: owner.communityId });
    if (owner.occupancyId) {
      this.publish(topic, { type: 'occupancy', id: owner.occupancyId });
    }
  }

  /** Closes the audience's sockets, which also ends their calls. Valid sessions reconnect. */
  disconnect(audience: Audience): void {
    this.db.runAfterCommit(() => {
      const sockets = this.listDevices(audience).flatMap(device => device.sockets);
      sockets.forEach(socket => socket.disconnect(true));
    });
  }

  private listSockets(deviceId: string): Socket[] {
    return this.devices.get(deviceId)?.sockets ?? [];
  }

  private listDevices({ type, id }: Audience): ConnectedDevice[] {
    return [...(this.devicesByAudience.get(`${type}:${id}`) ?? [])];
  }
}
