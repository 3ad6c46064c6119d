import type { SupplyItem } from '@foilio/domain/entities/supplies';

export type SupplyPreset = Pick<
  SupplyItem,
  'name' | 'category' | 'unit' | 'lowThreshold' | 'reorderQty'
>;

const PRESET_ROWS = [
  ['Permanent color 4N', 'color', 'tube', 2, 4],
  ['Permanent color 5N', 'color', 'tube', 2, 6],
  ['Permanent color 6N', 'color', 'tube', 2, 6],
  ['Permanent color 7N', 'color', 'tube', 2, 6],
  ['Permanent color 6A (ash)', 'color', 'tube', 1, 3],
  ['Permanent color 7G (gold)', 'color', 'tube', 1, 3],
  ['Direct dye', 'color', 'tube', 1, 2],
  ['Developer 10 vol (3%)', 'developer', 'bottle', 1, 2],
  ['Developer 20 vol (6%)', 'developer', 'bottle', 1, 3],
  ['Developer 30 vol (9%)', 'developer', 'bottle', 1, 2],
  ['Developer 40 vol (12%)', 'developer', 'bottle', 0, 1],
  ['Demi processing solution', 'developer', 'bottle', 1, 2],
  ['Gloss 9V (violet)', 'toner', 'bottle', 2, 4],
  ['Gloss 9P (pearl)', 'toner', 'bottle', 2, 4],
  ['Gloss 7N (root shadow)', 'toner', 'bottle', 1, 3],
  ['Clear gloss', 'toner', 'bottle', 1, 2],
  ['Powder lightener', 'lightener', 'tub', 1, 2],
  ['Clay lightener', 'lightener', 'tub', 0, 1],
  ['Cream lightener', 'lightener', 'tube', 1, 2],
  ['Pop-up foil sheets', 'foils', 'box', 1, 2],
  ['Foil roll', 'foils', 'roll', 1, 2],
  ['Balayage film', 'foils', 'roll', 0, 1],
  ['Nitrile gloves', 'gloves', 'box', 1, 3],
  ['Vinyl gloves', 'gloves', 'box', 1, 2],
  ['Tint brushes', 'tools', 'each', 2, 4],
  ['Sectioning clips', 'tools', 'pack', 1, 1],
  ['Razor blades', 'tools', 'box', 1, 2],
  ['Neck strips', 'tools', 'pack', 2, 6],
  ['Processing caps', 'tools', 'pack', 1, 1],
  ['Clipper disinfectant spray', 'tools', 'can', 1, 2],
  ['Shampoo, liter', 'backbar', 'bottle', 1, 2],
  ['Conditioner, liter', 'backbar', 'bottle', 1, 2],
  ['Bond builder', 'backbar', 'bottle', 0, 1],
  ['Disinfectant concentrate', 'backbar', 'bottle', 1, 1],
  ['Shave gel', 'backbar', 'bottle', 1, 2],
  ['Aftershave', 'backbar', 'bottle', 1, 2],
  ['Purple shampoo', 'retail', 'bottle', 2, 4],
  ['Heat protectant', 'retail', 'bottle', 2, 4],
  ['Pomade', 'retail', 'jar', 2, 6],
  ['Beard oil', 'retail', 'bottle', 2, 4],
] as const;

export const SUPPLY_PRESETS: SupplyPreset[] = PRESET_ROWS.map(
  ([name, category, unit, lowThreshold, reorderQty]) => ({
    name,
    category,
    unit,
    lowThreshold,
    reorderQty,
  }),
);
