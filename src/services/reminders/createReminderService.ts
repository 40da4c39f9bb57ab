/** @file Holds this phone's notification permission, replans on each change and handles presses. */

import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { notificationChoiceValue, type NotificationChoice } from '../../data/collections/reminders';
import { isDoseOpen, type Dose } from '../../domain/medications/dose';
import { planReminders } from '../../domain/reminders/planner';
import { createReminderId, parseReminderId } from '../../domain/reminders/reminder';
import type { Unsubscribe } from '../../types/subscription';
import { createCoalescingTask } from '../../utils/coalescingTask';
import {
  createNotificationLabels,
  findNotificationTarget,
  formatNotification,
} from './notificationFormat';
import { loadPlanInput, PLAN_SOURCES } from './planInput';
import type {
  ReminderContext,
  ReminderDependencies,
  ReminderService,
  ReminderState,
} from './ReminderService';
import { createTriggerWriter } from './triggerWriter';

export function createReminderService(
  context: ReminderContext,
  dependencies: ReminderDependencies,
): ReminderService {
  const { platform, store, language } = context;
  const { push, clock, logError } = platform;
  const { consent, medications, ring } = dependencies;
  const storedChoice = store.getValue(notificationChoiceValue);
  const state = createStore<ReminderState>(() => ({ choice: null, access: null, target: null }));
  const triggerWriter = createTriggerWriter(context);
  const planning = createCoalescingTask(updateTriggers, (error) =>
    logError('plan reminders', error),
  );
  let subscriptions: Unsubscribe[] = [];

  async function saveChoice(choice: NotificationChoice): Promise<void> {
    await storedChoice.write(choice);
    state.setState({ choice });
  }

  /** Publishes the current access and sets the labels. Returns whether notifications are on. */
  async function prepareNotifications(): Promise<boolean> {
    if (state.getState().choice !== 'requested') return false;
    const access = await push.getAccess();
    if (!isEqual(access, state.getState().access)) state.setState({ access });
    if (access.isAllowed) await push.setLabels(createNotificationLabels(language));
    return access.isAllowed;
  }

  async function dismissObsoleteNotifications(doses: readonly Dose[]): Promise<void> {
    const openDoseIds = new Set(doses.filter(isDoseOpen).map(({ id }) => id));
    for (const id of await push.listDisplayedIds()) {
      const { kind, key } = parseReminderId(id);
      if (kind === 'openApp' || (kind === 'dose' && !openDoseIds.has(key))) await push.cancel(id);
    }
  }

  async function dismissReadingNotifications(): Promise<void> {
    for (const id of await push.listDisplayedIds()) {
      const { kind } = parseReminderId(id);
      if (kind === 'heartRate' || kind === 'morningBrief') await push.cancel(id);
    }
  }

  async function updateTriggers(): Promise<void> {
    await medications.recordTimeZone();
    const isAllowed = await prepareNotifications();
    const snapshot = await triggerWriter.readSnapshot();
    if (!isAllowed) return triggerWriter.applyPlan([], snapshot);

    const input = await loadPlanInput(context, dependencies);
    const plan = planReminders({ ...input, consumedTriggers: snapshot.consumedTriggers });
    await triggerWriter.applyPlan(
      plan.map((reminder) => formatNotification(reminder, language)),
      snapshot,
    );
    await dismissObsoleteNotifications(input.doses);
  }

  function subscribeToChanges(): Unsubscribe[] {
    const requestPlan = (): void => void planning.run();
    return [
      language.state.subscribe(requestPlan),
      consent.state.subscribe(requestPlan),
      store.onChange((name) => {
        if (name === null || PLAN_SOURCES.some((source) => source.name === name)) requestPlan();
      }),
      // A null name means that a change of consent has discarded the health data.
      store.onChange((name) => {
        if (name !== null) return;
        dismissReadingNotifications().catch((error) => logError('dismiss notifications', error));
      }),
      platform.appState.subscribe(({ isForeground }) => {
        if (isForeground) triggerWriter.invalidate();
        requestPlan();
      }),
      // The system sends no event for a new time zone. Storing one is a change that replans.
      ring.onSyncCompleted(() => {
        medications.recordTimeZone().catch((error) => logError('record time zone', error));
      }),
    ];
  }

  function disposeService(): Promise<void> {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    return planning.dispose();
  }

  return {
    state,
    dispose: disposeService,
    replan: planning.run,
    declineOffer: () => saveChoice('declined'),
    clearTarget: () => state.setState({ target: null }),

    async requestPermission() {
      await push.register();
      await saveChoice('requested');
      await planning.run();
    },

    async notify(content) {
      if (!(await prepareNotifications())) return;
      const reminder = { id: createReminderId(content.kind), content, fireAt: clock.getNow() };
      await push.schedule(formatNotification(reminder, language));
    },

    async handleMessage({ notificationId, action, opensApp }) {
      const { kind, key } = parseReminderId(notificationId);
      if (opensApp) state.setState({ target: findNotificationTarget(kind) });
      if (kind !== 'dose' || action === null) return;
      if (action === 'snooze') await medications.snoozeDose(key);
      else await medications.markDose(key, action === 'taken' ? 'taken' : 'skipped');
      await push.cancel(notificationId);
      await planning.run();
    },

    async start() {
      state.setState({ choice: await storedChoice.read() });
      subscriptions = subscribeToChanges();
      void planning.run();
    },

    async shutDown() {
      state.setState({ choice: null, access: null });
      await disposeService();
      await push.cancelAll();
    },
  };
}
