import { parseOffsetDays } from './trackedDate';

test.each([
  ['0', 0],
  [' 60 ', 60],
  ['٤٥', 45],
])('parses the offset %j', (text, expectedDayCount) => {
  expect(parseOffsetDays(text)).toBe(expectedDayCount);
});

test.each(['', '61', '-1', '1.5', '1e1'])('rejects the offset %j', (text) => {
  expect(parseOffsetDays(text)).toBeNull();
});
