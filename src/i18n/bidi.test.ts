import { isolateLeftToRight, toRightToLeftParagraph } from './bidi';

test('isolates a phone number in right-to-left text', () => {
  expect(isolateLeftToRight('1-800-206-7218', 'rtl')).toBe('\u20661-800-206-7218\u2069');
});

test('adds no mark in left-to-right text', () => {
  expect(isolateLeftToRight('1-800-206-7218', 'ltr')).toBe('1-800-206-7218');
});

test('marks an Arabic paragraph that starts with a Latin word', () => {
  expect(toRightToLeftParagraph('PSTQ برنامج')).toBe('\u200FPSTQ برنامج');
});

test('leaves a paragraph that starts with an Arabic letter unmarked', () => {
  expect(toRightToLeftParagraph('برنامج PSTQ')).toBe('برنامج PSTQ');
});

test.each([
  ['خط 9-8-8', 'خط \u20669-8-8\u2069'],
  ['المادة 152(1.2)', 'المادة \u2066152(1.2)\u2069'],
])('isolates the compound number in %s', (text, expected) => {
  expect(toRightToLeftParagraph(text)).toBe(expected);
});

test('does not isolate a number twice', () => {
  expect(toRightToLeftParagraph('خط \u20669-8-8\u2069')).toBe('خط \u20669-8-8\u2069');
});
