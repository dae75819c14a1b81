import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from './files';

const mockWrite = jest.fn();
const mockText = jest.fn(async () => '{}');
const mockDelete = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parent, name) => ({
    uri: `${parent}/${name}`,
    exists: true,
    create: jest.fn(),
    delete: () => mockDelete(`${parent}/${name}`),
  })),
  File: jest.fn((parent, name) => ({
    uri: `${parent.uri}/${name}`,
    size: 99,
    write: mockWrite,
    text: mockText,
  })),
}));

function mockPickedFile(size: number | undefined): void {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'content://export.json', name: 'export.json', size, lastModified: 0 }],
  });
}

beforeEach(() => jest.clearAllMocks());

test('writes the text of a shared file', async () => {
  await files.share({ name: 'dates.ics', mimeType: 'text/calendar', text: 'BEGIN:VCALENDAR' });

  expect(mockWrite).toHaveBeenCalledWith('BEGIN:VCALENDAR');
});

test('shares the cached file with its MIME type', async () => {
  await files.share({ name: 'dates.ics', mimeType: 'text/calendar', text: '' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/dates.ics', { mimeType: 'text/calendar' });
});

test('gives the size of a picked file without reading it', async () => {
  mockPickedFile(30_000_000);

  const file = await files.pick();

  expect(file?.byteCount).toBe(30_000_000);
  expect(mockText).not.toHaveBeenCalled();
});

test('gets the size from the file system when the picker omits it', async () => {
  mockPickedFile(undefined);

  expect((await files.pick())?.byteCount).toBe(99);
});

test('reads a picked file on demand', async () => {
  mockPickedFile(2);

  const file = await files.pick();

  await expect(file?.readText()).resolves.toBe('{}');
});

test('copies a picked file to the cache on iOS only', async () => {
  mockPickedFile(2);

  await files.pick();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' });
});

test('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(files.pick()).resolves.toBeNull();
});

test('deletes shared and picked copies', async () => {
  await files.deleteCachedFiles();

  expect(mockDelete.mock.calls).toEqual([['file:///cache/exports'], ['file:///cache/DocumentPicker']]);
});
