import { expect, test } from '@playwright/test';

import { findScreenDefects } from '../../scripts/screenshots/findScreenDefects';

const TARGET = 'style="width: 44px; height: 44px"';

for (const [defect, html] of Object.entries({
  'control "Go" has no role': `<div tabindex="0" ${TARGET}>Go</div>`,
  'control "" has no accessible name': `<button ${TARGET}></button>`,
  'control "Go" measures 44×43': '<button style="width: 44px; height: 43px">Go</button>',
  'text "common.save" is untranslated': '<p>common.save</p>',
  'text "{{count}} days" is untranslated': '<p>{{count}} days</p>',
  'text "Narrow" is clipped': '<p style="width: 20px; overflow: hidden">Narrow</p>',
  'text "Overflow" is clipped': '<div style="width: 20px"><span>Overflow</span></div>',
  'text "Outside" is clipped': '<p style="margin-left: 380px">Outside</p>',
  'text "3.00.17" wraps inside a word':
    '<p style="width: 20px; overflow-wrap: anywhere">3.00.17</p>',
})) {
  test(`findScreenDefects reports: ${defect}`, async ({ page }) => {
    await page.setContent(html);

    expect(await findScreenDefects(page)).toEqual([defect]);
  });
}
