import { strFromU8, unzipSync } from 'fflate';

import { createZipWriter } from '../zipWriter';

const LAST_TEXT = Array.from({ length: 50_000 }, (_, index) => index).join();

let archive;

beforeAll(async () => {
  const chunks = [];
  const zip = createZipWriter({
    appendChunk: async (chunk) => void chunks.push(chunk),
    modifiedAt: Date.parse('2027-01-08T08:30Z'),
    onStep: async () => undefined,
  });
  for (const [path, text] of Object.entries({ first: 'a'.repeat(24e6), last: LAST_TEXT })) {
    const file = zip.openFile(path);
    await file.appendText(text);
    await file.close();
  }
  await zip.finish();
  archive = Buffer.concat(chunks);
});

it('compresses the first 24 MB of input', () => {
  expect(archive.length).toBeLessThan(1e6);
});

it('stores a later file uncompressed', () => {
  expect(archive.includes(LAST_TEXT.slice(0, 1000))).toBe(true);
});

it('keeps an uncompressed file extractable', () => {
  const { last } = unzipSync(archive, { filter: ({ name }) => name === 'last' });

  expect(strFromU8(last)).toBe(LAST_TEXT);
});
