import { readFileSync } from 'node:fs';

import { escapeHtml } from '../../utils/html';
import * as en from '../en/privacyPolicy';
import * as es from '../es/privacyPolicy';
import * as zh from '../zh/privacyPolicy';

describe.each(Object.entries({ en, es, zh }))('site/%s', (locale, pages) => {
  it.each([
    ['privacy-policy.html', pages.privacyPolicy],
    ['delete-account.html', pages.accountDeletionPage],
  ])('%s is current; otherwise run `npm run generate -- storePages`', (fileName, page) => {
    const html = readFileSync(`site/${locale}/${fileName}`, 'utf8');

    const texts = [page.summary, ...page.sections.flatMap(({ paragraphs }) => paragraphs)];

    expect(texts.filter((text) => !html.includes(escapeHtml(text)))).toEqual([]);
  });
});
