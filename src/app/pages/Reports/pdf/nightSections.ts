/** @file Renders the PDF's typical night and its breathing result. */

import { stageColors } from '../../../../config/tokens';
import { BREATHING_BANDS, type BreathingStudy } from '../../../../domain/breathing/breathingStudy';
import {
  getAnalyzedMin,
  getCoveragePct,
  hasLowCoverage,
  listCountedNights,
} from '../../../../domain/breathing/studyProgress';
import { MISSING_VALUE } from '../../../../services/language/formatter';
import type { ProfessionalReport } from '../../../../services/reports/professionalReport';
import type { FormatContext } from '../reportFormat';
import { html, type Markup } from './markup';

function renderStatistic(label: string, value: string | null): Markup {
  return html`<p><strong>${value ?? MISSING_VALUE}</strong><br /><small>${label}</small></p>`;
}

export function renderTypicalNight(
  { sleepAverages, sleepHabits: habits }: ProfessionalReport,
  { t, formatter: { formatDuration, formatMinuteOfDay, formatPercent } }: FormatContext,
): Markup {
  if (!sleepAverages) return html`<p class="panel">${t('common.notMeasured')}</p>`;
  const { stages, efficiencyPct } = sleepAverages;
  const onset = habits && formatMinuteOfDay(habits.usualOnsetMinute);
  const wake = habits && formatMinuteOfDay(habits.usualWakeMinute);
  const statistics = [
    renderStatistic(t('reports.pdf.usualOnset'), onset),
    renderStatistic(t('reports.pdf.usualWake'), wake),
    renderStatistic(t('reports.pdf.variation'), habits && formatDuration(habits.variationMin)),
    renderStatistic(t('reports.pdf.efficiency'), formatPercent(efficiencyPct)),
  ];
  const segments = stages.map(
    ({ stage, durationMin }) =>
      html`<div style="flex: ${durationMin}; background: ${stageColors[stage]}"></div>`,
  );
  const legend = stages.map(
    ({ stage, durationMin }) =>
      html`<p>
        <span class="swatch" style="background: ${stageColors[stage]}"></span>
        ${t(`common.stages.${stage}`)} <b>${formatDuration(durationMin)}</b>
      </p>`,
  );

  return html`<div class="panel">
    <div class="columns">${statistics}</div>
    <div class="stage-bar">${segments}</div>
    <div class="columns">${legend}</div>
  </div>`;
}

function renderCoverageWarning(study: BreathingStudy, { t, formatter }: FormatContext): Markup {
  const percent = formatter.formatPercent(getCoveragePct(study));
  return html`<p class="note">
    <b>${t('breathing.result.lowCoverage.title', { percent })}</b> ·
    ${t('breathing.result.lowCoverage.message')}
  </p>`;
}

export function renderBreathingResult(
  study: BreathingStudy | null,
  context: FormatContext,
): Markup {
  const { t } = context;
  const { formatDate, formatDuration, formatNumber } = context.formatter;
  if (!study) return html`<p class="panel">${t('reports.pdf.noBreathing')}</p>`;
  const rate = renderStatistic(t('breathing.result.unit'), formatNumber(study.eventsPerHour, 1));
  const bands = BREATHING_BANDS.map(
    (band) =>
      html`<p class="band ${band === study.band ? 'selected' : ''}">
        <b>${t(`breathing.bands.${band}.name`)}</b><br />${t(`breathing.bands.${band}.range`)}
      </p>`,
  );
  const summary = t('breathing.result.summary', {
    count: study.events.length,
    duration: formatDuration(getAnalyzedMin(study)),
  });
  const dates = listCountedNights(study).map(({ date }) => formatDate(date, 'monthDay'));

  return html`<div class="panel">
    <div class="columns">${rate} ${bands}</div>
    ${hasLowCoverage(study) ? renderCoverageWarning(study, context) : null}
    <p class="note">
      ${summary} · ${dates.join(t('common.listSeparator'))}<br />${t('breathing.disclaimer')}
    </p>
  </div>`;
}
