import type { SupplyItem } from './entities/supplies';

export type StockLevel = Pick<SupplyItem, 'lowThreshold' | 'reorderQty'> & { quantity: number };

/** Stops at 0, and rounds to the resolution of stock, which is one thousandth. */
export function addQuantity(quantity: number, delta: number): number {
  return Math.max(0, Math.round((quantity + delta) * 1000) / 1000);
}

export function isLowStock({ quantity, lowThreshold }: Omit<StockLevel, 'reorderQty'>): boolean {
  return quantity <= lowThreshold;
}

export function calculateReorderQuantity(level: StockLevel): number {
  return Math.max(level.reorderQty, addQuantity(level.lowThreshold * 2, -level.quantity));
}
