/** @file Renders the two-page report for a health professional as self-contained HTML. */

import { colors, skies } from '../../../../config/tokens';
import { countDaysBetween } from '../../../../domain/time/localDate';
import type { ProfessionalReport } from '../../../../services/reports/professionalReport';
import { formatDateRange, type FormatContext } from '../reportFormat';
import { html, type Markup } from './markup';
import { renderBreathingResult, renderTypicalNight } from './nightSections';
import { renderAdherence, renderTagCounts } from './optionalSections';
import { STYLESHEET } from './printStyles';
import { renderTrendFigure } from './trendFigure';

const BRAND_MARK = html`<svg width="40" height="40" viewBox="0 0 40 40">
  <rect width="40" height="40" rx="10" fill="${colors.background}" />
  <circle cx="20" cy="19" r="9" fill="none" stroke="${colors.accent}" stroke-width="3.5" />
  <path
    d="M0 27Q10 21 20 26T40 25V30A10 10 0 0 1 30 40H10A10 10 0 0 1 0 30Z"
    fill="${skies.dawn.hills[1]}"
  />
</svg>`;

function renderHeader({ range, nightCount }: ProfessionalReport, context: FormatContext): Markup {
  const { t } = context;
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  return html`<header>
    ${BRAND_MARK}
    <div>
      <h1>${t('reports.pdf.title')}</h1>
      <small>${t('common.appName')} · ${t('reports.pdf.source')}</small>
    </div>
    <div>
      <h3>${formatDateRange(range, 'full', context)}</h3>
      <small>${t('reports.pdf.coverage', { nightCount, dayCount })}</small>
    </div>
  </header>`;
}

function renderSection(title: string, content: Markup): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function renderTrends({ trends }: ProfessionalReport, context: FormatContext): Markup {
  return html`<section>
    <div class="row">
      <h2>${context.t('reports.professional.trends')}</h2>
      <small>${context.t('reports.pdf.chartNote')}</small>
    </div>
    <div class="charts">${trends.map((trend) => renderTrendFigure(trend, context))}</div>
  </section>`;
}

function renderDetails(report: ProfessionalReport, context: FormatContext): Markup[] {
  const { t } = context;
  const { breathingStudy, adherence, tagCounts } = report;
  return [
    renderSection(t('reports.pdf.sleep'), renderTypicalNight(report, context)),
    renderSection(t('reports.pdf.breathing'), renderBreathingResult(breathingStudy, context)),
    adherence && renderSection(t('reports.pdf.medications'), renderAdherence(adherence, context)),
    tagCounts && renderSection(t('reports.pdf.tags'), renderTagCounts(tagCounts, context)),
    renderSection(
      t('reports.pdf.methods'),
      html`<p class="note">${t('reports.pdf.methodsText')}</p>`,
    ),
  ].filter((section) => section !== null);
}

export function renderReportDocument(
  report: ProfessionalReport,
  context: FormatContext & { languageTag: string },
): { name: string; html: string } {
  const { t, languageTag } = context;
  const pages = [renderTrends(report, context), renderDetails(report, context)].map(
    (content, index, { length: pageCount }) =>
      html`<article class="page">
        ${renderHeader(report, context)}
        <main>${content}</main>
        <footer class="row">
          <p>${t('common.disclaimer')}</p>
          <p class="nowrap">${t('reports.pdf.page', { pageNumber: index + 1, pageCount })}</p>
        </footer>
      </article>`,
  );
  const { source } = html`<!doctype html>
    <html lang="${languageTag}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${t('reports.pdf.title')}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${pages}
      </body>
    </html>`;
  return { name: `dawnring-${report.range.from}-to-${report.range.to}.pdf`, html: source };
}
