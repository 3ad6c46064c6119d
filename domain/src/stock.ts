import type { SupplyItem } from './entities/supplies';

export type StockLevel = Pick<SupplyItem, 'lowThreshold' | 'reorderQty'> & { quantity: number };

/** Quantities have a resolution of one thousandth. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}

export function isLowStock({ quantity, lowThreshold }: Omit<StockLevel, 'reorderQty'>): boolean {
  return quantity <= lowThreshold;
}

export function calculateReorderQuantity(level: StockLevel): number {
  return Math.max(level.reorderQty, roundQuantity(level.lowThreshold * 2 - level.quantity));
}
