import type {
  DocumentStorage,
  Files,
  KeyName,
  KeyStore,
  PickedFile,
  SharedFile,
} from '../../src/adapters/storage';
import type { CallRecorder } from './callRecorder';
import type { DeviceState } from './deviceState';

export function createFakeStorage(state: DeviceState, { wrapCall }: CallRecorder): DocumentStorage {
  return {
    read: wrapCall('storage.read', () => state.storedDocument),
    write: wrapCall('storage.write', (text: string) => void (state.storedDocument = text)),
    erase: wrapCall('storage.erase', () => void (state.storedDocument = null)),
  };
}

export function createFakeKeyStore(state: DeviceState, { wrapCall }: CallRecorder): KeyStore {
  return {
    read: wrapCall('keyStore.read', (name: KeyName) => state.keys[name] ?? null),
    write: wrapCall('keyStore.write', (name: KeyName, value: string) => void (state.keys[name] = value)),
    delete: wrapCall('keyStore.delete', (name: KeyName) => void delete state.keys[name]),
  };
}

export interface FakeFiles extends Files {
  /** Sets the file that the user will pick. With null, the user cancels. */
  setPickedFile: (text: string | null, byteCount?: number) => void;
}

export function createFakeFiles(state: DeviceState, { wrapCall }: CallRecorder): FakeFiles {
  let pickedFile: PickedFile | null = null;
  return {
    share: wrapCall('files.share', (file: SharedFile) => void state.cachedFiles.push(file)),
    pick: wrapCall('files.pick', () => pickedFile),
    deleteCachedFiles: wrapCall('files.deleteCachedFiles', () => void (state.cachedFiles = [])),
    setPickedFile(text, byteCount = text?.length ?? 0) {
      pickedFile = text === null ? null : { byteCount, readText: wrapCall('files.readText', () => text) };
    },
  };
}
