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

it.each([
  ['zh', '运动', /锻炼/],
  ['zh', '平时', /平常/],
  ['zh', '专业医护人员', /医务人员|医疗专业人士/],
  ['es', 'meta', /objetivo/i],
  ['es', 'pulso', /frecuencia cardíaca|\bFC\b/i],
  ['es', 'en directo', /en vivo/i],
])('%s uses the term %s and no synonym', (locale, _term, synonymPattern) => {
  expect(JSON.stringify({ es, zh }[locale]).match(synonymPattern)?.[0]).toBeUndefined();
});
