import { isolateLeftToRight, markRightToLeft } from './bidi';

test('isolates a phone number in right-to-left text', () => {
  expect(isolateLeftToRight('1-800-206-7218', 'rtl')).toBe('\u20661-800-206-7218\u2069');
});

test('adds no mark in left-to-right text', () => {
  expect(isolateLeftToRight('1-800-206-7218', 'ltr')).toBe('1-800-206-7218');
});

test('marks an Arabic paragraph that starts with a Latin word', () => {
  expect(markRightToLeft('PSTQ برنامج')).toBe('\u200FPSTQ برنامج');
});

test('leaves a paragraph that starts with an Arabic letter unmarked', () => {
  expect(markRightToLeft('برنامج PSTQ')).toBe('برنامج PSTQ');
});
