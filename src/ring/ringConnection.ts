/** @file The single owner of the Bluetooth connection: one attempt at a time, and reconnects with backoff. */

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { BleConnection } from '../platform/BleTransport';
import type { Platform } from '../platform/Platform';
import type { ObservableState } from '../types/observableState';
import type { Unsubscribe } from '../types/subscription';
import { assertNotAborted, waitUnlessAborted } from './cancellation';
import { getConnectionProblem, type ConnectionProblem } from './connectionProblem';
import { RingError } from './RingError';
import { openRingLink, type RingLink } from './ringLink';

const CONNECT_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;
/** A link that closes sooner counts as a failed attempt, so that a flapping link backs off. */
const STABLE_LINK_MS = 10_000;

type ConnectionState = {
  status: 'connecting' | 'connected' | 'disconnected';
  problem: ConnectionProblem | null;
};

type AttemptOptions = { signal: AbortSignal; timeoutMs?: number };

export type RingConnection = {
  state: ObservableState<ConnectionState>;
  /** Throws unless the ring is connected. */
  getLink: () => RingLink;
  /** Makes up to `attemptCount` attempts with a timeout. Concurrent calls share them. */
  connect: (bleId: string, attemptCount: number) => Promise<void>;
  /** Until `disconnect`, a lost link or a failed `connect` starts attempts without a timeout. */
  enableReconnect: (bleId: string) => void;
  /** While reconnecting is enabled, makes one attempt with a timeout. `state` holds the outcome. */
  reconnectNow: () => Promise<void>;
  disconnect: () => Promise<void>;
};

export function createRingConnection(
  { bleTransport, clock, logError }: Pick<Platform, 'bleTransport' | 'clock' | 'logError'>,
  onFrame: (frame: Uint8Array) => void,
): RingConnection {
  const state = createStore<ConnectionState>(() => ({ status: 'disconnected', problem: null }));
  const radioMutex = new Mutex();
  let current: { connection: BleConnection; link: RingLink } | null = null;
  let reconnectTarget: { bleId: string; unsubscribe: Unsubscribe } | null = null;
  let controller = new AbortController();
  let pendingConnect: Promise<void> | null = null;
  let failureCount = 0;

  function cancelAttempts(): AbortSignal {
    controller.abort();
    controller = new AbortController();
    pendingConnect = null;
    return controller.signal;
  }

  function closeConnection(connection: BleConnection): Promise<void> {
    return connection.disconnect().catch((error) => logError('disconnect ring', error));
  }

  function setActiveLink(connection: BleConnection, link: RingLink): void {
    const connectedAt = clock.getNow();
    current = { connection, link };
    pendingConnect = null;
    connection.onDisconnect(() => {
      if (current?.connection !== connection) return;
      current = null;
      failureCount = clock.getNow() - connectedAt < STABLE_LINK_MS ? failureCount + 1 : 0;
      startReconnect();
      state.setState({ status: 'disconnected' });
    });
    state.setState({ status: 'connected', problem: null });
  }

  async function runAttempt(bleId: string, options: AttemptOptions): Promise<void> {
    assertNotAborted(options.signal);
    const connection = await bleTransport.connect(bleId, options);
    try {
      const link = await openRingLink(connection, clock, onFrame);
      assertNotAborted(options.signal);
      setActiveLink(connection, link);
    } catch (error) {
      await closeConnection(connection);
      throw error;
    }
  }

  /** Without an earlier failure the first attempt uses no timer, because timers stop in the background. */
  async function runAttempts(
    bleId: string,
    attemptCount: number,
    options: AttemptOptions,
  ): Promise<void> {
    for (let attemptNumber = 1; ; attemptNumber += 1) {
      if (failureCount > 0) {
        const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
        await waitUnlessAborted(clock, backoffMs, options.signal);
      }
      try {
        return await radioMutex.runExclusive(() => runAttempt(bleId, options));
      } catch (error) {
        assertNotAborted(options.signal);
        if (attemptNumber >= attemptCount || getConnectionProblem(error)) throw error;
        failureCount += 1;
      }
    }
  }

  function handleFailure(error: unknown, signal: AbortSignal): void {
    if (signal.aborted) return;
    const problem = getConnectionProblem(error);
    pendingConnect = null;
    if (!problem) startReconnect();
    state.setState({ status: 'disconnected', problem });
  }

  function startReconnect(): void {
    if (!reconnectTarget) return;
    const signal = cancelAttempts();
    runAttempts(reconnectTarget.bleId, Infinity, { signal }).catch((error) =>
      handleFailure(error, signal),
    );
  }

  function connectRing(bleId: string, attemptCount: number): Promise<void> {
    if (current) return Promise.resolve();
    if (pendingConnect) return pendingConnect;
    const signal = cancelAttempts();
    failureCount = 0;
    const attempts = runAttempts(bleId, attemptCount, { signal, timeoutMs: CONNECT_TIMEOUT_MS });
    attempts.catch((error) => handleFailure(error, signal));
    pendingConnect = attempts;
    state.setState({ status: 'connecting' });
    return attempts;
  }

  return {
    state,
    connect: connectRing,

    getLink() {
      if (current) return current.link;
      throw new RingError(
        'disconnected',
        `status must be connected, received ${state.getState().status}`,
      );
    },

    async reconnectNow() {
      if (reconnectTarget) await Promise.allSettled([connectRing(reconnectTarget.bleId, 1)]);
    },

    enableReconnect(bleId) {
      reconnectTarget?.unsubscribe();
      const unsubscribe = bleTransport.onAvailabilityChange((availability) => {
        if (availability !== 'ready' || state.getState().status !== 'disconnected') return;
        failureCount = 0;
        startReconnect();
        state.setState({ problem: null });
      });
      reconnectTarget = { bleId, unsubscribe };
    },

    async disconnect() {
      const connection = current?.connection;
      reconnectTarget?.unsubscribe();
      reconnectTarget = null;
      current = null;
      cancelAttempts();
      state.setState({ status: 'disconnected', problem: null });
      await radioMutex.runExclusive(() => connection && closeConnection(connection));
    },
  };
}
