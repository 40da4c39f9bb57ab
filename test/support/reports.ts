/** @file Stores the records that reports read, and renders the PDF's HTML from them. */

import { renderReportDocument } from '../../src/app/pages/Reports/pdf/reportDocument';
import { breathingStudyCollection } from '../../src/data/collections/breathingStudies';
import { dailySummaryCollection } from '../../src/data/collections/dailySummaries';
import { medicationCollection } from '../../src/data/collections/medications';
import { sleepSessionCollection } from '../../src/data/collections/sleepSessions';
import { applyNightResults, createStudy } from '../../src/domain/breathing/studyProgress';
import { createMedication, editMedication } from '../../src/domain/medications/medication';
import { ALL_WEEKDAYS } from '../../src/domain/reminders/clockTime';
import { addDays, getUtcMidnight } from '../../src/domain/time/localDate';
import { loadProfessionalReport } from '../../src/services/reports/professionalReport';
import { createSleeps } from './sleep';
import { createSummaries } from './summaries';

export function repeatDay(dayCount, values = {}) {
  return Array(dayCount).fill(values);
}

export function storeSummaries({ store }, lastDate, overrides) {
  return store.getRepository(dailySummaryCollection).put(createSummaries(lastDate, overrides));
}

export function storeSleeps({ store }, records) {
  return store.getRepository(sleepSessionCollection).put(createSleeps(records));
}

/** The medication is due daily at 20:00. `edits` holds `[time, changes]` pairs. */
export function storeMedication({ store }, startTime, { id = 'iron', edits = [], ...fields } = {}) {
  const getEditTime = (time) => ({ effectiveFrom: Date.parse(time), utcOffsetMin: 60 });
  const defaults = { name: 'Iron', dose: '14 mg', times: ['20:00'], days: ALL_WEEKDAYS };
  const medication = edits.reduce(
    (edited, [time, changes]) => editMedication(edited, changes, getEditTime(time)),
    createMedication(id, { ...defaults, ...fields }, getEditTime(startTime)),
  );
  return store.getRepository(medicationCollection).put([medication]);
}

/** Three nights of six analyzed hours with 48 events: 2.7 per hour. */
export function storeBreathingStudy({ store }, startDate, { sleepMin = 360 } = {}) {
  const results = [1, 2, 3].map((dayCount) => ({
    night: {
      date: addDays(startDate, dayCount),
      outcome: 'counted',
      sleepMin,
      usableMin: 360,
      eventCount: 16,
    },
    eventTimes: Array(16).fill(0),
    hasRecording: true,
  }));
  const study = applyNightResults(createStudy(getUtcMidnight(startDate), 'UTC'), results);
  return store.getRepository(breathingStudyCollection).put([study]);
}

export async function renderStoredReport(context, { unitSystem = 'metric', ...options } = {}) {
  const { i18n, state, getLanguageTag } = context.language;
  const defaults = { dayCount: 30, includesMedications: true, includesTags: true };
  const report = await context.platform.clock.runUntilSettled(
    loadProfessionalReport(context, { ...defaults, ...options }),
  );
  const { formatter } = state.getState();
  const languageTag = getLanguageTag();
  return renderReportDocument(report, { t: i18n.t, formatter, unitSystem, languageTag }).html;
}
