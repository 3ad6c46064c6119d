import type { SupplyItem } from '@foilio/domain/entities/supplies';
import { i18n } from '../../core/i18n/i18n';
import type { OrderLine } from './order.repository';

export const COMMON_UNITS = [
  'tube',
  'bottle',
  'tub',
  'box',
  'roll',
  'pack',
  'can',
  'jar',
  'each',
] as const;

/** Only the common units have a plural. Any other unit is shown as typed. */
export function formatUnit(unit: string, count: number): string {
  const commonUnit = COMMON_UNITS.find(candidate => candidate === unit.toLowerCase());
  return commonUnit ? i18n.t(`money.supplies.units.${commonUnit}`, { count }) : unit;
}

/** For example `1 tube`, `1.5 tubs` or `2 × 60 ml`. */
export function formatQuantity(quantity: number, unit: string): string {
  const separator = /^\d/.test(unit) ? ' × ' : ' ';
  return quantity + separator + formatUnit(unit, quantity);
}

/** For example `Gloss 09V`. */
export function getSupplyTitle({ name, shade }: Pick<SupplyItem, 'name' | 'shade'>): string {
  return shade && !name.split(' ').includes(shade) ? `${name} ${shade}` : name;
}

/** One line of text for each item, such as `Gloss 09V (Redken): 4 bottles`. */
export function formatOrder(lines: OrderLine[]): string {
  const textLines = lines.map(({ supply, quantity }) => {
    const brandSuffix = supply.brand ? ` (${supply.brand})` : '';
    return `${getSupplyTitle(supply)}${brandSuffix}: ${formatQuantity(quantity, supply.unit)}`;
  });
  return textLines.join('\n');
}
