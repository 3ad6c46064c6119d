import { getSwipeDirection } from '../getSwipeDirection';

test('a long, slow swipe to the left shows the next period', () => {
  expect(getSwipeDirection(-120, 0)).toBe(1);
});

test('a short, fast swipe to the right shows the previous period', () => {
  expect(getSwipeDirection(30, 800)).toBe(-1);
});

test('a short, slow swipe changes nothing', () => {
  expect(getSwipeDirection(-30, -100)).toBeNull();
});

test('a swipe that ends moving backward changes nothing', () => {
  expect(getSwipeDirection(-120, 2500)).toBeNull();
});
