import { calculateReorderQuantity, isLowStock } from '../stock';

test('stock at the threshold is low', () => {
  expect(isLowStock({ quantity: 2, lowThreshold: 2 })).toBe(true);
});

test('stock above the threshold is not low', () => {
  expect(isLowStock({ quantity: 2.1, lowThreshold: 2 })).toBe(false);
});

test('suggests reorderQty when it exceeds the shortfall', () => {
  expect(calculateReorderQuantity({ quantity: 2, lowThreshold: 2, reorderQty: 6 })).toBe(6);
});

test('suggests the shortfall to twice the threshold when it exceeds reorderQty', () => {
  expect(calculateReorderQuantity({ quantity: 1, lowThreshold: 4, reorderQty: 2 })).toBe(7);
});

test('suggests a decimal shortfall without floating-point error', () => {
  expect(calculateReorderQuantity({ quantity: 0.1, lowThreshold: 0.2, reorderQty: 0 })).toBe(0.3);
});
