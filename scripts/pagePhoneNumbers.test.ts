import { containsPhoneNumber } from './pagePhoneNumbers';

test.each([
  '1-800-555-0123',
  '1 800 555-0123',
  '1\u00A0800\u00A0555\u20110123',
  '1&nbsp;800&nbsp;555&#8209;0123',
  '1&#160;800&#xA0;555&#x2011;0123',
  '1&ndash;800&ndash;555&ndash;0123',
  '1.800.555.0123',
  '+1 (800) 555-0123',
  '800-555-0123',
  '18005550123',
  '<b>1 800</b>\n      <span>555-0123</span>',
])('finds a number written as %j', (writtenNumber) => {
  expect(containsPhoneNumber(`<p>Call ${writtenNumber}.</p>`, '1-800-555-0123')).toBe(true);
});

test('finds a local number that the page writes with a leading 1', () => {
  expect(containsPhoneNumber('1-514-555-0123', '514-555-0123')).toBe(true);
});

test.each(['1-800-555-0124', '1-888-555-0123', '800-555-01234', '9800-555-0123'])(
  'rejects the different number %s',
  (writtenNumber) => {
    expect(containsPhoneNumber(writtenNumber, '1-800-555-0123')).toBe(false);
  },
);

test.each([
  '<!-- 1-800-555-0123 -->',
  '<script>const phone = "1-800-555-0123";</script>',
  '<a href="tel:18005550123">1-800-555-0199</a>',
])('ignores the hidden number in %s', (html) => {
  expect(containsPhoneNumber(html, '1-800-555-0123')).toBe(false);
});

test.each(['Call 811.', '8-1-1', '8&#8209;1&#8209;1'])('finds the short code in %j', (html) => {
  expect(containsPhoneNumber(html, '811')).toBe(true);
});

test.each(['514-811-0123', '1811', '8110'])('ignores a short code inside %s', (html) => {
  expect(containsPhoneNumber(html, '811')).toBe(false);
});
