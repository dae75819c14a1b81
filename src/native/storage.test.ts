import { openDatabaseAsync } from 'expo-sqlite';
import { createStorage } from './storage';

const mockDatabase = {
  execAsync: jest.fn(),
  getFirstAsync: jest.fn(),
  runAsync: jest.fn(),
  closeAsync: jest.fn(),
};
const mockDirectory = { uri: 'file:///documents/database/', exists: true, delete: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));
jest.mock('expo-file-system', () => ({ Paths: {}, Directory: jest.fn(() => mockDirectory) }));

beforeEach(() => {
  jest.clearAllMocks();
  mockDirectory.exists = true;
});

test('opens the database in the directory that erase deletes', async () => {
  await createStorage().read();

  expect(openDatabaseAsync).toHaveBeenCalledWith('user-data.db', {}, 'file:///documents/database/');
});

test('reads the stored document', async () => {
  mockDatabase.getFirstAsync.mockResolvedValueOnce({ text: '{"format":1}' });

  await expect(createStorage().read()).resolves.toBe('{"format":1}');
});

test('reads null when there is no row', async () => {
  mockDatabase.getFirstAsync.mockResolvedValueOnce(null);

  await expect(createStorage().read()).resolves.toBeNull();
});

test('rejects when the read fails', async () => {
  mockDatabase.getFirstAsync.mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(createStorage().read()).rejects.toThrow('disk I/O error');
});

test('replaces the document in one statement', async () => {
  await createStorage().write('{}');

  expect(mockDatabase.runAsync.mock.calls).toEqual([
    ['INSERT OR REPLACE INTO document (id, text) VALUES (1, ?)', '{}'],
  ]);
});

test('closes the database after a failed write', async () => {
  mockDatabase.runAsync.mockRejectedValueOnce(new Error('disk is full'));

  await Promise.allSettled([createStorage().write('{}')]);

  expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
});

test('accepts a write after a failed write', async () => {
  const storage = createStorage();
  mockDatabase.runAsync.mockRejectedValueOnce(new Error('disk is full'));

  const results = await Promise.allSettled([storage.write('first'), storage.write('second')]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('erases only after a pending write has closed the database', async () => {
  const storage = createStorage();

  await Promise.all([storage.write('{}'), storage.erase()]);

  expect(mockDirectory.delete.mock.invocationCallOrder[0]).toBeGreaterThan(
    mockDatabase.closeAsync.mock.invocationCallOrder[0],
  );
});

test('erases nothing when the directory is absent', async () => {
  mockDirectory.exists = false;

  await createStorage().erase();

  expect(mockDirectory.delete).not.toHaveBeenCalled();
});

test('creates the table again for a write after erase', async () => {
  const storage = createStorage();
  await storage.write('first');
  await storage.erase();
  mockDatabase.execAsync.mockClear();

  await storage.write('second');

  expect(mockDatabase.execAsync).toHaveBeenCalledWith(expect.stringContaining('CREATE TABLE IF NOT EXISTS'));
});
