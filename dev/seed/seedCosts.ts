import { getMonthRange } from '@foilio/domain/time/localDate';
import type { SalonBuilder } from './SalonBuilder';
import { HISTORY_DAY_COUNT } from './seedSchedule';

const EXPENSES = [
  { category: 'products', amountCents: 8640, note: 'Color and developer order' },
  { category: 'marketing', amountCents: 2500, note: 'Promoted post' },
  { category: 'tools', amountCents: 4500, note: 'Shear sharpening' },
  { category: 'products', amountCents: 5275, note: 'Foils and gloves' },
  { category: 'education', amountCents: 12000, note: 'Blonding class' },
  { category: 'other', amountCents: 1899, note: 'Towel laundry' },
] as const;

const SUPPLIES = [
  ['Permanent 6N', 'color', 'tube', 2, 2, 6],
  ['Permanent 7G', 'color', 'tube', 5, 1, 3],
  ['Permanent 5N', 'color', 'tube', 4, 2, 6],
  ['Developer 20 vol', 'developer', 'bottle', 1, 1, 3],
  ['Developer 30 vol', 'developer', 'bottle', 3, 1, 2],
  ['Gloss 9V', 'toner', 'bottle', 0, 2, 4],
  ['Clear gloss', 'toner', 'bottle', 2, 1, 2],
  ['Clay lightener', 'lightener', 'tub', 1.5, 0, 1],
  ['Pop-up foil sheets', 'foils', 'box', 3, 1, 2],
  ['Nitrile gloves', 'gloves', 'box', 4, 1, 3],
  ['Purple shampoo', 'retail', 'bottle', 6, 2, 4],
] as const;

export function seedCosts(salon: SalonBuilder): void {
  const effectiveDate = getMonthRange(salon.getDate(-HISTORY_DAY_COUNT)).firstDate;
  salon.addRecord('rentRate', { effectiveDate, amountCents: 60000, period: 'month' });

  for (let dayOffset = -1, index = 0; dayOffset > -HISTORY_DAY_COUNT; dayOffset -= 5, index++) {
    const expense = EXPENSES[index % EXPENSES.length] ?? EXPENSES[0];
    salon.addRecord('expense', { ...expense, date: salon.getDate(dayOffset) });
  }

  for (const [name, category, unit, quantity, lowThreshold, reorderQty] of SUPPLIES) {
    const supplyItemId = salon.addRecord('supplyItem', {
      name,
      category,
      unit,
      lowThreshold,
      reorderQty,
    });
    salon.addRecord('supplyAdjustment', { supplyItemId, kind: 'count', quantity });
  }
}
