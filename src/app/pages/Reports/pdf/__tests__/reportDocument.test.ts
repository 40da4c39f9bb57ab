import {
  renderStoredReport,
  repeatDay,
  storeBreathingStudy,
  storeMedication,
  storeSleeps,
  storeSummaries,
} from '../../../../../../test/support/reports';
import { createSleepRecord } from '../../../../../../test/support/sleep';
import { createTestContext } from '../../../../../../test/support/userContext';
import { findOrCreateTag, setNightTag } from '../../../../../services/patterns/tagWriter';

const TODAY = '2027-01-08';
const MARKUP = '<img src="x">&';
const ESCAPED_MARKUP = '&#60;img src=&#34;x&#34;&#62;&#38;';

let context;

beforeEach(async () => {
  ({ context } = await createTestContext());
});

async function storeTag(name) {
  const tagId = await findOrCreateTag(context, name);
  await setNightTag(context.store, { wakeDate: TODAY, tagId, isSelected: true });
}

it('prints the wellness disclaimer on both pages', async () => {
  const html = await renderStoredReport(context);

  expect(html.match(/It is not a medical device/g)).toHaveLength(2);
});

it.each([
  [30, 'Range 55 to 55 bpm · 30 of 30 days'],
  [90, 'Range 55 to 70 bpm · 31 of 90 days'],
])('covers the last %i days', async (dayCount, expected) => {
  await storeSummaries(context, TODAY, [{ restingHr: 70 }, ...repeatDay(30)]);

  expect(await renderStoredReport(context, { dayCount })).toContain(expected);
});

it('averages the trend line across a day without a reading', async () => {
  const days = [50, null, 60].map((restingHr) => ({ restingHr }));
  await storeSummaries(context, TODAY, days);

  const html = await renderStoredReport(context);

  const linePattern = /Resting heart rate.*?d="M[\d.]+,([\d.]+)ZM[\d.]+,([\d.]+)Z"/s;
  const [, firstY, secondY] = linePattern.exec(html);
  expect(firstY).toBe(secondY);
});

it('follows the unit system', async () => {
  await storeSummaries(context, TODAY, [{ tempDevC: -0.5 }, { tempDevC: 1 }]);

  expect(await renderStoredReport(context, { unitSystem: 'imperial' })).toContain(
    '−0.9 to +1.8 °F',
  );
});

it('states that a metric was not measured', async () => {
  await storeSummaries(context, TODAY, [{ respAvg: null }]);

  expect(await renderStoredReport(context)).toMatch(/\(estimate\)<\/h3>\s*<p[^>]*>Not measured/);
});

it('averages the sleep stages', async () => {
  await storeSleeps(context, [
    createSleepRecord('2027-01-06T23:00+01:00', [['deep', 200]]),
    createSleepRecord('2027-01-07T23:00+01:00', [['light', 300]]),
  ]);

  expect(await renderStoredReport(context)).toContain('Deep <b>1h 40m</b>');
});

it('includes a breathing result of the period', async () => {
  await storeBreathingStudy(context, '2026-12-20');

  expect(await renderStoredReport(context)).toContain('<strong>2.7</strong>');
});

it('qualifies a breathing result that covers under half of the sleep', async () => {
  await storeBreathingStudy(context, '2026-12-20', { sleepMin: 800 });

  expect(await renderStoredReport(context)).toContain('Only 45% of your sleep was analyzed');
});

it('omits a breathing result from before the period', async () => {
  await storeBreathingStudy(context, '2026-11-20');

  expect(await renderStoredReport(context)).toContain('No result in this period');
});

it('counts each settled dose of the period once', async () => {
  await storeMedication(context, '2026-01-01T09:00+01:00');

  expect(await renderStoredReport(context, { dayCount: 90 })).toContain('0 of 89 doses were taken');
});

it('omits medications unless they are chosen', async () => {
  await storeMedication(context, '2027-01-01T09:00+01:00');

  expect(await renderStoredReport(context, { includesMedications: false })).not.toContain('Iron');
});

it('omits tags unless they are chosen', async () => {
  await storeTag('Sauna');

  expect(await renderStoredReport(context, { includesTags: false })).not.toContain('Sauna');
});

it('states how many medications are not listed', async () => {
  for (const id of 'abcdefghijkl') await storeMedication(context, '2027-01-01T09:00+01:00', { id });

  expect(await renderStoredReport(context)).toContain('2 more medications are not listed.');
});

it.each(['name', 'dose'])('escapes the %s of a medication', async (field) => {
  await storeMedication(context, '2027-01-01T09:00+01:00', { [field]: MARKUP });

  expect(await renderStoredReport(context)).toContain(ESCAPED_MARKUP);
});

it('escapes the name of a tag', async () => {
  await storeTag(MARKUP);

  expect(await renderStoredReport(context)).toContain(ESCAPED_MARKUP);
});
