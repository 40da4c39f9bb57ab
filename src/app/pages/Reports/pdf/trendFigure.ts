/** @file Renders one metric's daily values as a captioned inline SVG chart. */

import { bisector, mean } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { roundToDecimals } from '../../../../domain/math/arithmetic';
import { addDays, countDaysBetween } from '../../../../domain/time/localDate';
import type { ReportTrend } from '../../../../services/reports/professionalReport';
import {
  getBoundingTicks,
  getValueDomain,
  splitAtGaps,
  type ChartPoint,
} from '../../../components/charts/chartGeometry';
import { createReportFormat, formatWithUnit, type FormatContext } from '../reportFormat';
import { html, type Markup } from './markup';
import { getPrintColor } from './printColors';

const WIDTH = 312;
const HEIGHT = 136;
const PLOT = { left: 3, right: 274, top: 8, bottom: 116 };
const AVERAGE_RADIUS_DAYS = 3;
const DATE_LABELS = [
  { fraction: 0, anchor: 'start' },
  { fraction: 0.5, anchor: 'middle' },
  { fraction: 1, anchor: 'end' },
];

const dayBisector = bisector(({ x }: ChartPoint) => x);

/** `x` is a day index. The window spans days without a reading. */
function getMovingAverage(points: ChartPoint[]): ChartPoint[] {
  return points.map(({ x, y }) => {
    const startIndex = dayBisector.left(points, x - AVERAGE_RADIUS_DAYS);
    const endIndex = dayBisector.right(points, x + AVERAGE_RADIUS_DAYS);
    return { x, y: mean(points.slice(startIndex, endIndex), (point) => point.y) ?? y };
  });
}

function renderChart(trend: ReportTrend, context: FormatContext): Markup {
  const { metric, range, values } = trend;
  const { convertValue, formatTick, limits } = createReportFormat(metric, context);
  const lastDayIndex = countDaysBetween(range.from, range.to);
  const points = values.map(({ date, value }) => ({
    x: countDaysBetween(range.from, date),
    y: convertValue(value),
  }));
  // Mirrored points centre a deviation's axis on zero.
  const mirroredPoints =
    metric === 'temperatureDeviation' ? points.map(({ x, y }) => ({ x, y: -y })) : [];
  const [low, middle, high] = getBoundingTicks(
    getValueDomain([...points, ...mirroredPoints], limits),
  );
  const scaleX = scaleLinear([0, lastDayIndex], [PLOT.left, PLOT.right]);
  const scaleY = scaleLinear([low, high], [PLOT.bottom, PLOT.top]);
  const getX = ({ x }: ChartPoint): number => roundToDecimals(scaleX(x), 1);
  const getY = ({ y }: ChartPoint): number => roundToDecimals(scaleY(y), 1);
  const createRulePath = (value: number): string => `M${PLOT.left},${scaleY(value)}H${PLOT.right}`;

  const valueTicks = [low, middle, high].map(
    (value) =>
      html`<path d="${createRulePath(value)}" stroke="var(--rule)" stroke-width="0.7" />
        <text x="${PLOT.right + 6}" y="${scaleY(value) + 3}">${formatTick(value)}</text>`,
  );
  const dateLabels = DATE_LABELS.map(({ fraction, anchor }) => {
    const dayIndex = Math.floor(fraction * lastDayIndex);
    const label = context.formatter.formatDate(addDays(range.from, dayIndex), 'monthDay');
    return html`<text x="${scaleX(dayIndex)}" y="${HEIGHT - 3}" text-anchor="${anchor}">
      ${label}
    </text>`;
  });
  const linePath = splitAtGaps(getMovingAverage(points), 1).map(line(getX, getY)).join('');
  // A zero-length segment with a round cap is drawn as a dot.
  const dotsPath = points.map((point) => `M${getX(point)},${getY(point)}h0`).join('');

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}">
    ${valueTicks} ${dateLabels}
    <g fill="none" stroke="${getPrintColor(metric)}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${dotsPath}" stroke-width="3.2" opacity="0.45" />
      <path d="${linePath}" stroke-width="1.7" />
    </g>
  </svg>`;
}

export function renderTrendFigure(trend: ReportTrend, context: FormatContext): Markup {
  const { t } = context;
  const { metric, range, average } = trend;
  const format = createReportFormat(metric, context);
  if (average === null) {
    return html`<figure>
      <h3>${format.name}</h3>
      <p class="empty-chart">${t('common.notMeasured')}</p>
    </figure>`;
  }

  const values = trend.values.map(({ value }) => value);
  const statistics = t('reports.pdf.statistics', {
    lowest: format.formatValue(Math.min(...values)),
    highest: formatWithUnit(Math.max(...values), format),
    valueCount: values.length,
    dayCount: countDaysBetween(range.from, range.to) + 1,
  });
  return html`<figure>
    <div class="row">
      <h3>${format.name}</h3>
      <p class="nowrap">
        <strong>${format.formatValue(average)}</strong>
        <small>${format.unit} ${t('reports.pdf.average')}</small>
      </p>
    </div>
    <small>${statistics}</small>
    ${renderChart(trend, context)}
  </figure>`;
}
