import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from '../adapters/storage';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache directory to which expo-document-picker copies a file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const files: Files = {
  async share({ name, mimeType, text }) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.write(text);
    // The file stays in the cache, because on Android the receiving app may read it after this resolves.
    await shareAsync(file.uri, { mimeType });
  },
  async pick() {
    const result = await getDocumentAsync({
      // Mail apps and editors change a file's MIME type.
      type: '*/*',
      // Android reads the content URI in place; a copy would block the main thread before the size is known.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: asset.size ?? file.size, readText: () => file.text() };
  },
  async deleteCachedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
