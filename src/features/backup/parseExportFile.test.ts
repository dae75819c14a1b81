import { readFileSync } from 'node:fs';
import { createTranslator } from '../../i18n/translator';
import { parseExportText, readExportFile } from './parseExportFile';
import { describeRestoreError } from './restoreText';

const exportText = readFileSync(require.resolve('../../../test/fixtures/format-1/export.json'), 'utf8');
const exportJson = JSON.parse(exportText);

test.each([
  ['a byte order mark', `\uFEFF${exportText}`],
  ['CRLF line ends', exportText.replaceAll('\n', '\r\n')],
  ['CR line ends', exportText.replaceAll('\n', '\r')],
  ['no white space', JSON.stringify(exportJson)],
  ['tab indentation', JSON.stringify(exportJson, null, '\t')],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(exportJson).reverse()))],
  ['escaped characters', exportText.replaceAll('É', '\\u00c9').replaceAll('/', '\\/')],
  ['an unknown field', JSON.stringify({ ...exportJson, comment: 'From my old phone' })],
])('reads a file that was saved again with %s', (_name, text) => {
  expect(parseExportText(text)).toEqual({ file: exportJson });
});

test.each([
  ['empty', 'white space', '\uFEFF \r\n'],
  ['foreign', 'other JSON', '{"formatVersion":2}'],
  ['foreign', 'a PDF', '%PDF-1.7\n\0\uFFFD'],
  ['truncated', 'half a file', exportText.slice(0, exportText.length / 2)],
  ['encoding', 'UTF-16', Buffer.from(exportText, 'utf16le').toString()],
  ['encoding', 'Latin-1', Buffer.from(exportText.replace('إقامة', ''), 'latin1').toString()],
  ['newer', 'format 2', JSON.stringify({ type: exportJson.type, formatVersion: 2 })],
])('gives the error %s for %s', (code, _name, text) => {
  expect(parseExportText(text)).toEqual({ error: { code } });
});

test.each([
  ['"2027-02-10"', '"2027-02-31"', 'trackedDates', 1],
  ['"Permit expiry"', '""', 'trackedDates', 1],
  ['"id": "card"', '"id": "permit"', 'trackedDates', 2],
  ['"id": "card"', '"id": "a:b"', 'trackedDates', 2],
  ['"2027-01-23"', '"2027-01-24"', 'worksheets', 2],
  ['"id": "december"', '"id": "other"', 'worksheetAnswers', 1],
  ['"reminderHour": 18', '"reminderHour": 24', 'reminderSettings', null],
  ['"savedItems"', '"renamed"', 'savedItems', null],
  ['"keyCheck"', '"renamed"', 'header', null],
])('rejects %s changed to %s, naming %s number %s', (original, replacement, section, number) => {
  expect(parseExportText(exportText.replace(original, replacement))).toMatchObject({
    error: { code: 'invalidRecord', record: { section, number } },
  });
});

test('names an invalid date by its title in the message', () => {
  const { error } = parseExportText(exportText.replace('"2027-02-10"', '"2027-02-31"'));

  expect(error && describeRestoreError(error, createTranslator('en'))).toContain(
    'Dates, number 1, “Permit expiry”',
  );
});

test('rejects a forbidden number in a title without repeating it', () => {
  expect(parseExportText(exportText.replace('Permit expiry', '123 456 789'))).toEqual({
    error: { code: 'forbiddenNumber', record: { section: 'trackedDates', number: 1, title: null } },
  });
});

test('refuses a file over 20 MB without reading it', async () => {
  const readText = jest.fn();

  expect(await readExportFile({ byteCount: 20_000_001, readText })).toEqual({ error: { code: 'tooLarge' } });
  expect(readText).not.toHaveBeenCalled();
});

test('reads a file of exactly 20 MB', async () => {
  expect(await readExportFile({ byteCount: 20_000_000, readText: async () => exportText })).toEqual({
    file: exportJson,
  });
});

test('reports a file that cannot be read', async () => {
  const readText = () => Promise.reject(new Error('Access denied'));

  expect(await readExportFile({ byteCount: 1, readText })).toEqual({ error: { code: 'unreadable' } });
});
