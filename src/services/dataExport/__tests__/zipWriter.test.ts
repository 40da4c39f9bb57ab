import { strFromU8, unzipSync } from 'fflate';

import { createZipWriter } from '../zipWriter';

async function createArchive(text) {
  const chunks = [];
  const zip = createZipWriter({
    appendChunk: async (chunk) => void chunks.push(chunk),
    modifiedAt: Date.parse('2027-01-08T08:30Z'),
    onStep: async () => undefined,
  });
  const file = zip.openFile('samples.csv');
  await file.appendText(text);
  await file.close();
  await zip.finish();
  return Buffer.concat(chunks);
}

it('compresses its input', async () => {
  const archive = await createArchive('a'.repeat(1e6));

  expect(archive.length).toBeLessThan(40_000);
});

it('writes a file of many steps so that it extracts unchanged', async () => {
  const text = Array.from({ length: 50_000 }, (_, index) => index).join();

  const files = unzipSync(await createArchive(text));

  expect(strFromU8(files['samples.csv'])).toBe(text);
});
