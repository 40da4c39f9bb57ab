/** @file Combines the connection, frame subscriptions and the sensor lease into a `RingClient`. */

import { EventEmitter } from 'eventemitter3';

import type { Platform } from '../platform/Platform';
import type { Unsubscribe } from '../types/subscription';
import { decodeNotification } from './protocol/notification';
import type { RingClient } from './RingClient';
import { createRingConnection, type RingConnection } from './ringConnection';
import { createSensorArbiter } from './sensorArbiter';

export function createRingDriver(platform: Pick<Platform, 'bleTransport' | 'clock' | 'logError'>): {
  client: RingClient;
  connection: RingConnection;
} {
  const events = new EventEmitter<{ frame: [Uint8Array] }>();
  const connection = createRingConnection(platform, (frame) => events.emit('frame', frame));

  const onFrame: RingClient['onFrame'] = (decodeFrame, listener) => {
    // An exception must reach neither the native callback nor the other listeners.
    function handleFrame(frame: Uint8Array): void {
      try {
        const value = decodeFrame(frame);
        if (value !== null) listener(value);
      } catch (error) {
        platform.logError('handle ring frame', error);
      }
    }
    events.on('frame', handleFrame);
    return () => events.off('frame', handleFrame);
  };

  function onConnectedChange(expectedIsConnected: boolean, listener: () => void): Unsubscribe {
    return connection.state.subscribe((next, previous) => {
      const isConnected = next.status === 'connected';
      const wasConnected = previous.status === 'connected';
      if (isConnected !== wasConnected && isConnected === expectedIsConnected) listener();
    });
  }

  return {
    connection,
    client: {
      ...createSensorArbiter(platform.logError),
      onFrame,
      send: async (request) => connection.getLink().send(request),
      onNotification: (listener) => onFrame(decodeNotification, listener),
      onConnect: (listener) => onConnectedChange(true, listener),
      onDisconnect: (listener) => onConnectedChange(false, listener),
    },
  };
}
