import { formatOrder, getSupplyTitle } from '../supplyText';

test('an order has one line for each item, with shade, brand and unit', () => {
  const gloss = { name: 'Gloss', shade: '09V', brand: 'Redken', unit: 'bottle' };
  const powder = { name: 'Powder lightener', shade: null, brand: null, unit: 'kg' };
  expect(
    formatOrder([
      { supply: gloss, quantity: 4 },
      { supply: powder, quantity: 1.5 },
    ]),
  ).toBe('Gloss 09V (Redken): 4 bottles\nPowder lightener: 1.5 kg');
});

test('a title does not repeat a shade that the name contains', () => {
  expect(getSupplyTitle({ name: 'Permanent 6N', shade: '6N' })).toBe('Permanent 6N');
});
