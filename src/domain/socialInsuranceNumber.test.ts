import { containsSinLikeNumber } from './socialInsuranceNumber';

test.each([
  '123456789',
  '123 456 789',
  '123-456-789',
  '123.456.789',
  '123 456789',
  '1. 123 456 789',
  'NAS:123 – 456 – 789.',
  '123\u00A0456\u202F789',
  '123\n456\n789',
  '1\u200F23 456\u200E 789',
  '١٢٣ ٤٥٦ ٧٨٩',
  '۱۲۳۴۵۶۷۸۹',
  '１２３４５６７８９',
])('blocks %j', (text) => {
  expect(containsSinLikeNumber(text)).toBe(true);
});

test.each([
  '514 555 0123',
  '5145550123',
  '1-800-206-7218',
  '٥١٤ ٥٥٥ ٠١٢٣',
  '2027-01-10 2027-01-23',
  '37.5 1250.00',
  '123 456 78',
  '',
])('allows %j', (text) => {
  expect(containsSinLikeNumber(text)).toBe(false);
});
