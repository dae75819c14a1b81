import { getRevealOffset } from './revealOffset';

const viewport = { top: 200, height: 400 };

test('keeps the offset when the target is in sight', () => {
  expect(getRevealOffset({ top: 300, height: 100 }, viewport)).toBe(200);
});

test('scrolls a target under the keyboard to just above it', () => {
  expect(getRevealOffset({ top: 700, height: 100 }, viewport)).toBe(416);
});

test('scrolls back to a target above the viewport', () => {
  expect(getRevealOffset({ top: 100, height: 50 }, viewport)).toBe(84);
});

test('shows the top of a target that is taller than the viewport', () => {
  expect(getRevealOffset({ top: 700, height: 900 }, viewport)).toBe(684);
});
