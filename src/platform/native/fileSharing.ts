/** @file Shares files through temporary copies in the cache directory, which OS backups omit. */

import { Platform } from 'react-native';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { MS_PER_MINUTE } from '../../domain/time/units';
import type { FileSharing, SharedFile } from '../FileSharing';
import { logError } from './logError';

const SHARED_DIRECTORY_NAME = 'shared-files';
/** The output directory of expo-print on both platforms. */
const PRINT_DIRECTORY_NAME = 'Print';
const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Android's WebView defaults to the system font scale, which overflows a page of fixed height. */
const TEXT_ZOOM_PCT = 100;
/** On Android `shareAsync` can resolve before the receiving app has read the file. */
const ANDROID_DELETION_DELAY_MS = 10 * MS_PER_MINUTE;

/** A failure is logged only: `deleteSharedFiles` runs again at the start of each session. */
function deleteDirectory(directory: Directory): void {
  try {
    if (directory.exists) directory.delete();
  } catch (error) {
    logError('delete shared files', error);
  }
}

async function shareTemporaryFile(
  { name, mimeType }: Omit<SharedFile, 'content'>,
  writeFile: (file: File) => Promise<void>,
): Promise<void> {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME, randomUUID());
  try {
    directory.create({ intermediates: true });
    const file = new File(directory, name);
    file.create();
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    deleteDirectory(directory);
    throw error;
  }

  if (Platform.OS === 'ios') deleteDirectory(directory);
  else setTimeout(() => deleteDirectory(directory), ANDROID_DELETION_DELAY_MS);
}

export const nativeFileSharing: FileSharing = {
  shareFile: ({ content, ...metadata }) =>
    shareTemporaryFile(metadata, (file) => file.write(content)),

  shareStreamedFile: ({ writeContent, ...metadata }) =>
    shareTemporaryFile(metadata, (file) =>
      writeContent((chunk) => file.write(chunk, { append: true })),
    ),

  sharePdf: ({ name, html }) =>
    shareTemporaryFile({ name, mimeType: 'application/pdf' }, async (file) => {
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: TEXT_ZOOM_PCT });
      await new File(uri).move(file, { overwrite: true });
    }),

  deleteSharedFiles() {
    deleteDirectory(new Directory(Paths.cache, SHARED_DIRECTORY_NAME));
    deleteDirectory(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
    return Promise.resolve();
  },
};
