import * as v from 'valibot';
import type { PickedFile } from '../../adapters/storage';
import { findTitleError } from '../../domain/textRules';
import { hasNewerFormat, type PortableData } from '../../store/document';
import { getAnswerId } from '../../store/worksheetActions';
import { EXPORT_FILE_TYPE, type ExportFile, exportFileSchema } from './exportFile';

export const MAX_FILE_MEGABYTES = 20;

export type FileSection = keyof PortableData | 'header';

/** Names a record of the file. `number` counts from 1, and is null for a section that is not a list. */
export interface RecordReference {
  section: FileSection;
  number: number | null;
  title: string | null;
}

export type RestoreError =
  | { code: 'tooLarge' | 'unreadable' | 'empty' | 'foreign' | 'encoding' | 'truncated' | 'newer' }
  | { code: 'invalidRecord' | 'forbiddenNumber'; record: RecordReference };

export type ParseResult = { file: ExportFile; error?: undefined } | { file?: undefined; error: RestoreError };

const LIST_SECTIONS = [
  'trackedDates',
  'worksheets',
  'worksheetAnswers',
  'checklistTicks',
  'savedItems',
] as const;
const sectionSchema = v.fallback(
  v.picklist([...LIST_SECTIONS, 'reminderSettings', 'reportSchedule', 'header']),
  'header',
);
const titledRecordSchema = v.object({
  title: v.pipe(
    v.string(),
    v.check((title) => findTitleError(title) === null),
  ),
});

function toRecordError([sectionItem, recordItem]: v.IssuePathItem[] = []): RestoreError {
  const record: RecordReference = {
    section: v.parse(sectionSchema, sectionItem?.key),
    number: typeof recordItem?.key === 'number' ? recordItem.key + 1 : null,
    title: v.is(titledRecordSchema, recordItem?.value) ? recordItem.value.title : null,
  };
  return { code: 'invalidRecord', record };
}

function findRepeatedIdIndex(records: { id: string }[]): number {
  const seenIds = new Set<string>();
  return records.findIndex(({ id }) => seenIds.size === seenIds.add(id).size);
}

/** Checks the rules that span records, and those that the editors apply to a title. */
function findContentError(file: ExportFile): RestoreError | null {
  const toError = (
    code: 'invalidRecord' | 'forbiddenNumber',
    section: FileSection,
    index: number,
  ): RestoreError => ({
    code,
    record: { section, number: index + 1, title: null },
  });

  for (const [index, { title }] of file.trackedDates.entries()) {
    const titleError = findTitleError(title);
    if (titleError)
      return toError(
        titleError.code === 'forbiddenNumber' ? 'forbiddenNumber' : 'invalidRecord',
        'trackedDates',
        index,
      );
  }
  for (const section of LIST_SECTIONS) {
    const repeatedIndex = findRepeatedIdIndex(file[section]);
    if (repeatedIndex >= 0) return toError('invalidRecord', section, repeatedIndex);
  }
  const worksheetIds = new Set(file.worksheets.map(({ id }) => id));
  const orphanIndex = file.worksheetAnswers.findIndex(
    (answer) => !worksheetIds.has(answer.worksheetId) || answer.id !== getAnswerId(answer),
  );
  return orphanIndex >= 0 ? toError('invalidRecord', 'worksheetAnswers', orphanIndex) : null;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseExportText(fileText: string): ParseResult {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { error: { code: 'empty' } };
  // UTF-16 read as UTF-8 has a NUL between letters; other encodings leave U+FFFD in place of accents.
  if (!text.replaceAll('\0', '').includes(EXPORT_FILE_TYPE)) return { error: { code: 'foreign' } };
  if (text.includes('\0') || text.includes('\uFFFD')) return { error: { code: 'encoding' } };

  const json = parseJson(text);
  if (json === undefined) return { error: { code: 'truncated' } };
  if (hasNewerFormat(json)) return { error: { code: 'newer' } };
  const result = v.safeParse(exportFileSchema, json, { abortEarly: true });
  if (!result.success) return { error: toRecordError(result.issues[0].path) };
  const error = findContentError(result.output);
  return error ? { error } : { file: result.output };
}

export async function readExportFile(pickedFile: PickedFile): Promise<ParseResult> {
  if (pickedFile.byteCount > MAX_FILE_MEGABYTES * 1_000_000) return { error: { code: 'tooLarge' } };
  return pickedFile.readText().then(parseExportText, (): ParseResult => ({ error: { code: 'unreadable' } }));
}
