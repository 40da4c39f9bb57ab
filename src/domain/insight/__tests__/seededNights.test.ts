import { generateRingHistory } from '../../../../dev/seed/wearerHistory';
import { createWearer } from '../../../../dev/simulator/wearer/wearer';
import { listMeasurements } from '../../../../functions/src/insight/model/measurements';
import { startHistory } from '../../../../test/support/history';
import { createTextFormat } from '../../../../test/support/insightContext';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../../../../test/support/time';
import { LOCALES } from '../../account/locale';
import { getBaseline } from '../../baseline/baseline';
import { listNightDifferences } from '../../sleep/nightHighlight';
import { listMainSleeps } from '../../sleep/resolveSleeps';
import { getSleepStatistics } from '../../sleep/sleepStatistics';
import { getSleepMinuteOfDay, getSleepOnset, wrapMinuteOfDay } from '../../sleep/sleepTiming';
import { MS_PER_DAY } from '../../time/units';
import { buildInsightContext } from '../buildInsightContext';
import { writeSummary } from '../explainer/writeSummary';

const NIGHT_COUNT = 500;
const DAYS_PER_WEARER = 52;

/** The first pattern that matches a sentence names the only values that the sentence may hold. */
const SENTENCE_PATTERNS = Object.entries({
  deep: /deep|profundo|深睡/i,
  rem: /REM|快速眼动/,
  hrv: /HRV|VFC|变异/,
  restingHr: /resting|reposo|静息/,
  spo2: /oxygen|oxígeno|血氧/,
  resp: /breathed|Respiraste|呼吸/,
  temp: /skin|piel|皮肤/,
  awake: /awake|en vela|醒/,
  efficiency: /%/,
  latency: /to fall asleep|Tardar|入睡用/,
  onset: /fell asleep|started|Te dormiste|llegó|入睡|睡着/,
  totals: /score|punt|得了|得分|评分/,
  asleep: /./,
});

/** Computed without `InsightContext`, and formatted as on the Sleep and Today tabs. */
function getExpectedTexts({ night, sleeps, summaries }, formatter) {
  const { formatDuration, formatNumber, formatPercent, formatMinuteOfDay } = formatter;
  const { asleepMin, stageMin, efficiencyPct, latencyMin } = getSleepStatistics(night.stages);
  const summary = summaries.find(({ id }) => id === night.date);
  const differences = listNightDifferences(night, sleeps, DEFAULT_TIME_ZONE);
  const onset = getSleepMinuteOfDay(night, getSleepOnset(night), DEFAULT_TIME_ZONE);
  const spo2Days = listMainSleeps(sleeps).map(({ date, avgSpo2 }) => ({ id: date, avgSpo2 }));

  function formatAspect(aspect, value, formatValue = formatDuration) {
    const differenceMin = differences.find((entry) => entry.aspect === aspect)?.differenceMin ?? 0;
    return [
      formatValue(value),
      formatValue(value - differenceMin),
      formatDuration(Math.abs(differenceMin)),
    ];
  }

  function formatVital(metric, unit, { fractionDigits = 0, days = summaries } = {}) {
    const values = [
      days.find(({ id }) => id === night.date)[metric],
      getBaseline(days, metric, night.date)?.median ?? null,
    ];
    return values.map((value) => formatNumber(value, fractionDigits) + unit);
  }

  return {
    totals: [formatDuration(asleepMin), formatNumber(night.score)],
    asleep: formatAspect('asleep', asleepMin),
    deep: formatAspect('deep', stageMin.deep),
    rem: formatAspect('rem', stageMin.rem),
    awake: formatAspect('awake', stageMin.awake),
    onset: formatAspect('onset', onset, (minutes) => formatMinuteOfDay(wrapMinuteOfDay(minutes))),
    latency: [formatDuration(latencyMin)],
    efficiency: [formatPercent(efficiencyPct)],
    restingHr: formatVital('restingHr', 'bpm'),
    hrv: formatVital('hrvAvg', 'ms'),
    resp: formatVital('respAvg', 'br/min', { fractionDigits: 1 }),
    spo2: formatVital('avgSpo2', '%', { days: spo2Days }),
    temp: [`${formatter.formatSignedNumber(summary.tempDevC, 1)}°C`],
  };
}

async function seedNights(seed) {
  const { context, history, listSleeps, summaries: repository } = await startHistory();
  const end = Date.parse(DEFAULT_NOW);
  const wearer = createWearer({ seed, timeZone: DEFAULT_TIME_ZONE });
  await history.importRingHistory(
    generateRingHistory(
      wearer,
      { start: end - DAYS_PER_WEARER * MS_PER_DAY, end },
      DEFAULT_TIME_ZONE,
    ),
  );
  const [sleeps, summaries] = await Promise.all([listSleeps(), repository.list()]);
  return listMainSleeps(sleeps).map((night) => ({
    context: buildInsightContext({ night, sleeps, summaries }, DEFAULT_TIME_ZONE),
    expectedTexts: getExpectedTexts(
      { night, sleeps, summaries },
      context.language.state.getState().formatter,
    ),
  }));
}

function listIncorrectSentences(summary, expectedTexts) {
  return summary.split(/\.\s|。/).filter((sentence) => {
    const [name] = SENTENCE_PATTERNS.find(([, pattern]) => pattern.test(sentence)) ?? [];
    const expected = expectedTexts[name]?.flatMap(listMeasurements) ?? [];
    return listMeasurements(sentence).some((measurement) => !expected.includes(measurement));
  });
}

const nights = [];

beforeAll(async () => {
  for (let seed = 1; nights.length < NIGHT_COUNT; seed += 1)
    nights.push(...(await seedNights(seed)));
  nights.length = NIGHT_COUNT;
});

describe.each(LOCALES)(`${NIGHT_COUNT} summaries in %s`, (locale) => {
  let summaries;

  beforeAll(() => {
    summaries = nights.map(({ context }) => writeSummary(context, createTextFormat({ locale })));
  });

  it("holds only the numbers that the app's domain code gives", () => {
    expect(
      summaries.flatMap((summary, index) =>
        listIncorrectSentences(summary, nights[index].expectedTexts),
      ),
    ).toEqual([]);
  });

  it('always states the time asleep and the score', () => {
    expect(summaries.map(listMeasurements)).toEqual(
      nights.map(({ expectedTexts }) =>
        expect.arrayContaining(expectedTexts.totals.flatMap(listMeasurements)),
      ),
    );
  });

  it('has over 400 different wordings apart from the numbers', () => {
    const wordings = summaries.map((summary) =>
      summary.replace(/\d+\s?(minutes?|min|h|m|小时|分钟|分)?|\s/g, ''),
    );

    expect(new Set(wordings).size).toBeGreaterThan(400);
  });
});
