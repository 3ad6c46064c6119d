import { groupByCategory, searchSupplies } from '../supplyList';

const GLOSS = { name: 'Gloss', brand: 'L’Oréal', shade: '09V', category: 'toner' };
const COLOR = { name: 'Permanent', brand: null, shade: '7/43', category: 'color' };

test('groups items under headings in category order', () => {
  const entries = groupByCategory([GLOSS, COLOR]);
  expect(entries.map(entry => entry.category ?? entry.item)).toEqual([
    'color',
    COLOR,
    'toner',
    GLOSS,
  ]);
});

test.each(["l'oreal", '09v gloss', 'TONER'])('the search %j matches across fields', searchText => {
  expect(searchSupplies([GLOSS, COLOR], searchText)).toEqual([GLOSS]);
});
