import { Platform } from 'react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharing } from '../fileSharing';

const mockContentsByUri = new Map();
const mockDirectoryUris = new Set();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
  }

  class Directory extends Entry {
    get fileUris() {
      return [...mockContentsByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    get exists() {
      return mockDirectoryUris.has(this.uri) || this.fileUris.length > 0;
    }
    create() {
      mockDirectoryUris.add(this.uri);
    }
    delete() {
      this.fileUris.forEach((uri) => mockContentsByUri.delete(uri));
      mockDirectoryUris.delete(this.uri);
    }
  }

  class File extends Entry {
    create() {
      const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
      if (!mockDirectoryUris.has(parentUri)) throw new Error(`parentUri=${parentUri} is absent`);
      mockContentsByUri.set(this.uri, '');
    }
    async write(content, { append = false } = {}) {
      const prefix = append ? mockContentsByUri.get(this.uri) : '';
      mockContentsByUri.set(this.uri, prefix + Buffer.from(content).toString());
    }
    async move(destination, { overwrite = false } = {}) {
      if (mockContentsByUri.has(destination.uri) && !overwrite)
        throw new Error(`destination=${destination.uri} exists`);
      mockContentsByUri.set(destination.uri, mockContentsByUri.get(this.uri));
      mockContentsByUri.delete(this.uri);
    }
  }

  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

const CSV_FILE = { name: 'sleep.csv', mimeType: 'text/csv', content: 'score\n82' };
let receivedFiles;

beforeEach(() => {
  jest.useFakeTimers();
  Platform.OS = 'ios';
  mockContentsByUri.clear();
  receivedFiles = [];
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const name = uri.split('/').at(-1);
    receivedFiles.push({ name, mimeType, content: mockContentsByUri.get(uri) });
  });
  printToFileAsync.mockImplementation(async ({ html, width, height }) => {
    mockContentsByUri.set('file:///cache/Print/1.pdf', `${width}x${height} ${html}`);
    return { uri: 'file:///cache/Print/1.pdf' };
  });
});

afterEach(() => jest.useRealTimers());

it('shares the content under the given name and type', async () => {
  await nativeFileSharing.shareFile(CSV_FILE);

  expect(receivedFiles).toEqual([CSV_FILE]);
});

it('concatenates the chunks of a streamed file', async () => {
  async function writeContent(appendChunk) {
    await appendChunk(Buffer.from('first '));
    await appendChunk(Buffer.from('second'));
  }

  await nativeFileSharing.shareStreamedFile({ ...CSV_FILE, writeContent });

  expect(receivedFiles[0].content).toBe('first second');
});

it('shares HTML as an A4 PDF', async () => {
  await nativeFileSharing.sharePdf({ name: 'report.pdf', html: '<p>82</p>' });

  expect(receivedFiles).toEqual([
    { name: 'report.pdf', mimeType: 'application/pdf', content: '595x842 <p>82</p>' },
  ]);
});

it('deletes every copy when the share sheet closes on iOS', async () => {
  await nativeFileSharing.sharePdf({ name: 'report.pdf', html: '<p>82</p>' });

  expect(mockContentsByUri.size).toBe(0);
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it('overrides the system font scale in a PDF', async () => {
    await nativeFileSharing.sharePdf({ name: 'report.pdf', html: '<p>82</p>' });

    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  it.each([
    [599_999, 1],
    [600_000, 0],
  ])('%d ms after sharing, holds %d copies', async (elapsedMs, expectedFileCount) => {
    await nativeFileSharing.shareFile(CSV_FILE);

    jest.advanceTimersByTime(elapsedMs);

    expect(mockContentsByUri.size).toBe(expectedFileCount);
  });

  it('deletes a partial file at once when writeContent rejects', async () => {
    async function writeContent(appendChunk) {
      await appendChunk(Buffer.from('first'));
      throw new Error('cancelled');
    }

    await expect(
      nativeFileSharing.shareStreamedFile({ ...CSV_FILE, writeContent }),
    ).rejects.toThrow('cancelled');

    expect(mockContentsByUri.size).toBe(0);
  });

  it('deleteSharedFiles removes shared and printed files only', async () => {
    mockContentsByUri.set('file:///cache/Print/interrupted.pdf', '');
    mockContentsByUri.set('file:///cache/font.otf', '');
    await nativeFileSharing.shareFile(CSV_FILE);

    await nativeFileSharing.deleteSharedFiles();

    expect([...mockContentsByUri.keys()]).toEqual(['file:///cache/font.otf']);
  });
});
