/** @file A `PushService` that acts as the system's notification centre, with Android's trigger limit. */

import { sort } from 'd3-array';

import type { Clock } from '../src/platform/Clock';
import type {
  DoseAction,
  LocalNotification,
  NotificationAccess,
  NotificationMessage,
  NotificationSettingsPage,
  PushService,
} from '../src/platform/PushService';

const MAX_TRIGGER_COUNT = 50;

/** What the system keeps while the app's process is not running. Tests and the panel may change it. */
export type FakePushState = Omit<NotificationAccess, 'isAllowed'> & {
  /** A request turns `undetermined` into `granted`. */
  permission: 'undetermined' | 'granted' | 'denied';
  permissionRequestCount: number;
  pending: LocalNotification[];
  displayed: LocalNotification[];
  /** Every notification that was displayed, oldest first, with `fireAt` as the time of delivery. */
  deliveries: LocalNotification[];
  openedSettingsPages: NotificationSettingsPage[];
};

export type FakePushService = PushService & {
  /** Delivers the triggers that are due, then returns the mutable state. */
  getState: () => FakePushState;
  /** Without a listener, the press launches the app: the next listener receives it. */
  press: (notificationId: string, action?: DoseAction | null) => Promise<void>;
};

function createInitialState(): FakePushState {
  return {
    permission: 'undetermined',
    permissionRequestCount: 0,
    allowsExactAlarms: true,
    blockedChannels: [],
    pending: [],
    displayed: [],
    deliveries: [],
    openedSettingsPages: [],
  };
}

function omitId(notifications: LocalNotification[], id: string): LocalNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

export function createFakePushService(clock: Clock, state = createInitialState()): FakePushService {
  let messageListener: ((message: NotificationMessage) => Promise<void>) | null = null;
  let launchMessage: NotificationMessage | null = null;

  function deliverNotification(notification: LocalNotification): void {
    if (state.permission !== 'granted' || state.blockedChannels.includes(notification.channel))
      return;
    state.displayed = [...omitId(state.displayed, notification.id), notification];
    state.deliveries.push(notification);
  }

  function getState(): FakePushState {
    const now = clock.getNow();
    state.pending.filter(({ fireAt }) => fireAt <= now).forEach(deliverNotification);
    state.pending = state.pending.filter(({ fireAt }) => fireAt > now);
    return state;
  }

  /** Runs `operation` asynchronously on the current state, as a native call does. */
  function callSystem<Result>(operation: () => Result): Promise<Result> {
    return Promise.resolve(getState()).then(operation);
  }

  function scheduleNotification(notification: LocalNotification): void {
    const now = clock.getNow();
    if (notification.fireAt <= now) return deliverNotification({ ...notification, fireAt: now });
    const pending = [...omitId(state.pending, notification.id), notification];
    if (pending.length > MAX_TRIGGER_COUNT)
      throw new RangeError(`id=${notification.id} exceeds MAX_TRIGGER_COUNT=${MAX_TRIGGER_COUNT}`);
    state.pending = sort(pending, ({ fireAt }) => fireAt);
  }

  return {
    getState,
    schedule: (notification) => callSystem(() => scheduleNotification(notification)),
    setLabels: () => Promise.resolve(),
    listPendingIds: () => callSystem(() => state.pending.map(({ id }) => id)),
    listDisplayedIds: () => callSystem(() => state.displayed.map(({ id }) => id)),
    openSettings: (page) => callSystem(() => void state.openedSettingsPages.push(page)),

    register: () =>
      callSystem(() => {
        state.permissionRequestCount += 1;
        if (state.permission === 'undetermined') state.permission = 'granted';
      }),

    getAccess: () =>
      callSystem(() => ({
        isAllowed: state.permission === 'granted',
        allowsExactAlarms: state.allowsExactAlarms,
        blockedChannels: state.blockedChannels,
      })),

    cancel: (id) =>
      callSystem(() => {
        state.pending = omitId(state.pending, id);
        state.displayed = omitId(state.displayed, id);
      }),

    cancelAll: () =>
      callSystem(() => {
        state.pending = [];
        state.displayed = [];
      }),

    onMessage(listener) {
      messageListener = listener;
      if (launchMessage) void listener(launchMessage);
      launchMessage = null;
      return () => (messageListener = null);
    },

    async press(notificationId, action = null) {
      if (!getState().displayed.some(({ id }) => id === notificationId))
        throw new Error(`notificationId=${notificationId} is not displayed`);
      state.displayed = omitId(state.displayed, notificationId);
      const message = { notificationId, action, opensApp: action === null };
      if (messageListener) await messageListener(message);
      else launchMessage = message;
    },
  };
}
