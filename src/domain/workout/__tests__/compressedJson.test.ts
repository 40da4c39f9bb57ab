import { compressJson, decompressJson } from '../compressedJson';

it('rejects truncated text', () => {
  const truncatedText = compressJson([1, 2, 3]).slice(0, 8);

  expect(() => decompressJson(truncatedText)).toThrow('text is not valid zlib data');
});
