/** @file Renders the PDF's medication adherence and tags, whose height is bounded. */

import type { AdherenceReport } from '../../../../services/medications/medicationReader';
import { getTagName } from '../../../../services/patterns/tagReader';
import type { TagCount } from '../../../../services/reports/professionalReport';
import type { FormatContext } from '../reportFormat';
import { html, type Markup } from './markup';

const MAX_MEDICATION_ROW_COUNT = 10;
const MAX_TAG_COUNT = 18;

function renderMedicationRow(
  { medication, adherence }: AdherenceReport['medications'][number],
  { t, formatter: { formatNumber, formatPercent } }: FormatContext,
): Markup {
  return html`<tr>
    <td>
      <p class="medication">
        ${medication.active ? null : html`<small>(${t('reports.pdf.paused')})</small>`}
        <b><bdi>${medication.name}</bdi></b> <bdi>${medication.dose}</bdi>
      </p>
    </td>
    <td>${formatNumber(adherence.takenCount)}</td>
    <td>${formatNumber(adherence.skippedCount)}</td>
    <td>${formatNumber(adherence.autoSkippedCount)}</td>
    <td><b>${formatPercent(adherence.takenPercent)}</b></td>
  </tr>`;
}

export function renderAdherence(
  { medications, total }: AdherenceReport,
  context: FormatContext,
): Markup {
  const { t, formatter } = context;
  if (medications.length === 0) return html`<p class="panel">${t('reports.pdf.noMedications')}</p>`;
  const listedMedications = [
    ...medications.filter(({ medication }) => medication.active),
    ...medications.filter(({ medication }) => !medication.active),
  ].slice(0, MAX_MEDICATION_ROW_COUNT);
  const omittedCount = medications.length - listedMedications.length;
  const totalText = t('reports.pdf.adherenceTotal', {
    takenCount: formatter.formatNumber(total.takenCount),
    settledCount: formatter.formatNumber(total.settledCount),
  });

  return html`<table>
      <tr>
        <th>${t('reports.pdf.medication')}</th>
        <th>${t('reports.pdf.taken')}</th>
        <th>${t('reports.pdf.skipped')}</th>
        <th>${t('reports.pdf.unmarked')}</th>
        <th>%</th>
      </tr>
      ${listedMedications.map((row) => renderMedicationRow(row, context))}
    </table>
    <p class="note">
      <b>${omittedCount > 0 ? t('reports.pdf.moreMedications', { count: omittedCount }) : null}</b>
      ${totalText}
    </p>`;
}

export function renderTagCounts(tagCounts: readonly TagCount[], { t }: FormatContext): Markup {
  if (tagCounts.length === 0) return html`<p class="panel">${t('reports.pdf.noTags')}</p>`;
  const rows = tagCounts.slice(0, MAX_TAG_COUNT).map(
    ({ tag, nightCount }) =>
      html`<p class="row">
        <bdi>${getTagName(tag, t)}</bdi>
        <b class="nowrap">${t('patterns.nightCount', { count: nightCount })}</b>
      </p>`,
  );
  return html`<div class="tags">${rows}</div>`;
}
