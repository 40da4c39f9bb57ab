/** @file Reads what the planner needs from the store and the ring service. */

import { snoozesValue } from '../../data/collections/medications';
import { reminderSettingsCollection } from '../../data/collections/reminders';
import { batteryLogValue, pairingValue } from '../../data/collections/ring';
import { DOSE_LOOKAHEAD_DAY_COUNT, type PlanInput } from '../../domain/reminders/planner';
import type { SyncedNight } from '../../domain/reminders/ringReminders';
import { addDays } from '../../domain/time/localDate';
import { getLocalDate } from '../../domain/time/timeZone';
import { loadBatteryOverview } from '../battery/batteryReader';
import { DOSE_SOURCES, loadDoses, PENDING_DOSE_DAY_COUNT } from '../medications/medicationReader';
import { formatMorningBriefLine, loadMorningBrief } from '../sleep/morningBrief';
import { SLEEP_SOURCES } from '../sleep/sleepReader';
import type { ReminderContext, ReminderDependencies } from './ReminderService';
import { loadReminderSettings } from './reminderSettings';

/** The collections and values that `loadPlanInput` depends on. */
export const PLAN_SOURCES = [
  ...DOSE_SOURCES,
  ...SLEEP_SOURCES,
  snoozesValue,
  reminderSettingsCollection,
  batteryLogValue,
  pairingValue,
];

async function loadLastNight(
  { platform, store, language }: ReminderContext,
  syncedAt: number,
): Promise<SyncedNight | null> {
  const brief = await loadMorningBrief(store, platform.clock);
  if (!brief) return null;
  const { t } = language.i18n;
  const { formatter } = language.state.getState();
  const summary = t('reminders.notifications.morningBrief.summary', {
    score: brief.sleep.score,
    duration: formatter.formatDuration(brief.asleepMin),
    highlight: formatMorningBriefLine(brief, t, formatter),
  });
  return { date: brief.sleep.date, end: brief.sleep.end, syncedAt, summary };
}

async function loadRingInput(
  context: ReminderContext,
  { ring, consent }: ReminderDependencies,
): Promise<PlanInput['ring']> {
  const { ring: pairedRing, lastSyncAt } = ring.state.getState();
  if (!pairedRing) return null;
  const { forecast } = await loadBatteryOverview(ring, context.platform.clock);
  return {
    forecast,
    lastSyncAt,
    storesHistory: consent.state.getState().consent?.storeHealthData === true,
    lastNight: lastSyncAt === null ? null : await loadLastNight(context, lastSyncAt),
  };
}

export async function loadPlanInput(
  context: ReminderContext,
  dependencies: ReminderDependencies,
): Promise<Omit<PlanInput, 'consumedTriggers'>> {
  const { store } = context;
  const { clock } = context.platform;
  const timeZone = clock.getTimeZone();
  const today = getLocalDate(clock.getNow(), timeZone);
  const [settings, doses, snoozes, ring] = await Promise.all([
    loadReminderSettings(store),
    loadDoses(store, clock, {
      from: addDays(today, -PENDING_DOSE_DAY_COUNT),
      to: addDays(today, DOSE_LOOKAHEAD_DAY_COUNT),
    }),
    store.getValue(snoozesValue).read(),
    loadRingInput(context, dependencies),
  ]);
  return { now: clock.getNow(), timeZone, settings, doses, snoozes: snoozes ?? [], ring };
}
