import { expect, test } from '@playwright/test';

import { storeReportHistory } from '../../scripts/bench/reports/reportHistory';
import { medicationCollection } from '../../src/data/collections/medications';
import { customTagCollection } from '../../src/data/collections/tags';
import { LOCALES } from '../../src/domain/account/locale';
import { renderStoredReport, storeBreathingStudy, storeMedication } from '../support/reports';
import { createTestContext } from '../support/userContext';

const A4_WIDTH_PX = 794;
/** Chromium prints 0.75 pt per px. The first scale imitates WebKit on iOS, which prints 0.8. */
const PRINT_SCALES = [0.8 / 0.75, 1];

async function updateRecords({ store }, collection, changes) {
  const repository = store.getRepository(collection);
  await repository.put((await repository.list()).map((record) => ({ ...record, ...changes })));
}

async function storeFullContent(context) {
  await storeReportHistory(context, 90);
  await storeBreathingStudy(context, '2026-12-20');
}

async function storeLongestContent(context) {
  await storeReportHistory(context, 90);
  await storeBreathingStudy(context, '2026-12-20', { sleepMin: 800 });
  await storeMedication(context, '2026-12-01T09:00+01:00');
  await updateRecords(context, customTagCollection, { name: '睡'.repeat(24) });
  await updateRecords(context, medicationCollection, {
    name: 'W'.repeat(80),
    dose: '药'.repeat(60),
  });
}

const CONTENTS = {
  no: () => Promise.resolve(),
  full: storeFullContent,
  longest: storeLongestContent,
};

for (const locale of LOCALES) {
  for (const [contentName, storeContent] of Object.entries(CONTENTS)) {
    test(`the ${locale} PDF with ${contentName} content fits two pages`, async ({ page }) => {
      const { context } = await createTestContext();
      await storeContent(context);
      await context.language.setLocale(locale);
      await page.setContent(await renderStoredReport(context, { dayCount: 90 }));

      for (const scale of PRINT_SCALES) {
        await page.setViewportSize({ width: Math.floor(A4_WIDTH_PX / scale), height: 1000 });
        const path = `build/reports/${contentName}-content.${locale}.pdf`;
        const pdf = await page.pdf({ path, scale, format: 'A4' });
        const overflowHeights = await page
          .locator('main')
          .evaluateAll((pages) => pages.map((item) => item.scrollHeight - item.clientHeight));

        expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
        expect(overflowHeights).toEqual([0, 0]);
      }
    });
  }
}
