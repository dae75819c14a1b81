import { format } from 'date-fns';
import { parseStoredDocument, type StoredDocument } from '../src/store/document';
import type { FakeDevice } from './fakes/createFakeDevice';
import type { FakePageReader } from './fakes/fakePageReader';

export function readStoredDocument({ state }: FakeDevice): StoredDocument {
  if (state.storedDocument === null) throw new Error('readStoredDocument: state.storedDocument is null');
  return parseStoredDocument(JSON.parse(state.storedDocument));
}

/** Returns each scheduled notification as its local trigger time and its title, in ascending order. */
export function listReminders({ state }: FakeDevice): string[] {
  return state.scheduledRequests
    .map(({ triggerAt, title }) => `${format(triggerAt, 'yyyy-MM-dd HH:mm')} ${title}`)
    .sort();
}

/** Returns the first argument of each recorded call of `name`, such as `linking.openUrl`. */
export function listFirstArguments({ recorder }: FakeDevice, name: string): unknown[] {
  return recorder.listArguments(name).map(([firstArgument]) => firstArgument);
}

export function countCalls({ recorder }: FakeDevice, name: string): number {
  return recorder.listArguments(name).length;
}

export function getPageReader({ pageReader }: FakeDevice): FakePageReader {
  if (!pageReader) throw new Error('getPageReader: device.pageReader is null');
  return pageReader;
}
