import type { ErrorCode } from '@contracts/errors';
import type { ServerMessage } from '@contracts/rooms';

import type { Logger } from '../logger';
import type { RoomReading, Store } from '../store';
import { findPlayer, hasVisibleChange, type Room } from './room';
import { buildEvent } from './snapshot';

/** Allows for half-open sockets. Above this count, the oldest is closed. */
const MAXIMUM_SOCKETS_PER_PLAYER = 3;

type Subscriber = {
  deviceId: string;
  sendMessage(message: ServerMessage): void;
  closeWithError(error: ErrorCode): void;
};

type Subscription = Subscriber & { sentRoom: Room | null };

export type Broadcaster = ReturnType<typeof createBroadcaster>;

function deliverReading(subscription: Subscription, reading: RoomReading | null) {
  const { deviceId, sentRoom } = subscription;
  if (!reading) return subscription.closeWithError('room_not_found');
  const { room } = reading;
  // Concurrent reads can complete out of order.
  if (sentRoom && room.revision <= sentRoom.revision) return;
  if (!findPlayer(room, deviceId)) return subscription.closeWithError('not_a_player');
  if (sentRoom && !hasVisibleChange(sentRoom, room)) return;
  subscription.sendMessage(buildEvent(sentRoom, reading, deviceId));
  subscription.sentRoom = room;
}

/** Sends room events to the sockets that are connected to this instance. */
export function createBroadcaster(store: Store, logger: Logger) {
  const subscriptionsByCode = new Map<string, Set<Subscription>>();

  async function broadcastRoom(code: string): Promise<void> {
    // A later subscription starts its own read, and its player may be absent from this one.
    const subscriptions = [...(subscriptionsByCode.get(code) ?? [])];
    if (subscriptions.length === 0) return;
    try {
      const reading = await store.readRoom(code);
      for (const subscription of subscriptions) deliverReading(subscription, reading);
    } catch (error) {
      // The clients reconnect for a snapshot, rather than stay on a stale one.
      logger.warn({ err: error }, 'Broadcast failed');
      for (const subscription of subscriptions) subscription.closeWithError('unavailable');
    }
  }

  /** Sends `state` at once. Returns a function that ends the subscription. */
  function addSubscriber(code: string, subscriber: Subscriber): () => void {
    const subscription: Subscription = { ...subscriber, sentRoom: null };
    const subscriptions = subscriptionsByCode.get(code) ?? new Set();
    subscriptionsByCode.set(code, subscriptions.add(subscription));

    const ownSubscriptions = [...subscriptions].filter(
      ({ deviceId }) => deviceId === subscriber.deviceId,
    );
    for (const excessSubscription of ownSubscriptions.slice(0, -MAXIMUM_SOCKETS_PER_PLAYER)) {
      excessSubscription.closeWithError('rate_limited');
    }

    void broadcastRoom(code);
    return () => {
      const isRemoved = subscriptions.delete(subscription);
      if (isRemoved && subscriptions.size === 0) subscriptionsByCode.delete(code);
    };
  }

  function resendAllRooms(): void {
    for (const [code, subscriptions] of subscriptionsByCode) {
      for (const subscription of subscriptions) subscription.sentRoom = null;
      void broadcastRoom(code);
    }
  }

  function listCodesWithConnectedHost(): string[] {
    const isHost = ({ deviceId, sentRoom }: Subscription) => deviceId === sentRoom?.hostId;
    return [...subscriptionsByCode]
      .filter(([, subscriptions]) => [...subscriptions].some(isHost))
      .map(([code]) => code);
  }

  return { addSubscriber, broadcastRoom, resendAllRooms, listCodesWithConnectedHost };
}
