import * as en from '../en';
import * as es from '../es';
import * as zh from '../zh';

function listPlaceholders(translations, keyPath = '') {
  if (typeof translations !== 'string') {
    return Object.entries(translations)
      .flatMap(([key, value]) => listPlaceholders(value, `${keyPath}.${key}`))
      .sort();
  }
  return [`${keyPath} ${[...new Set(translations.match(/{{.+?}}/g))].sort().join()}`];
}

it.each([
  ['es', es],
  ['zh', zh],
])('%s has the keys and placeholders of en', (_locale, translations) => {
  expect(listPlaceholders(translations)).toEqual(listPlaceholders(en));
});
