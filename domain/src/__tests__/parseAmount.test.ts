import fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '../entities/fields';
import { formatAmountInput, parseAmount } from '../parseAmount';

const centsArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });

describe.each(['.', ','])('with the decimal separator "%s"', separator => {
  test.each([
    ['85', 8500],
    ['85.5', 8550],
    ['85,50', 8550],
    ['1,200.00', 120000],
    ['1.200,00', 120000],
    ['$85.50', 8550],
    ['85,50 €', 8550],
    ['CA$ 85', 8500],
    ['USD 85', 8500],
    ['R$ 1.200,5', 120050],
    ['85,50 kr.', 8550],
    ['Rs. 500', 50000],
    ['1 200,50', 120050],
    ['1\u202F200', 120000],
    ['CHF 1’200.50', 120050],
    ['1,234,567', 123456700],
    ['₹12,34,567.89', 123456789],
    ['.5', 50],
    ['85.', 8500],
    ['0', 0],
    ['007', 700],
    ['0.29', 29],
    ['  85 ', 8500],
    ['\u202A$85\u202C', 8500],
    ['٨٥٫٥', 8550],
  ])('reads %j as %i cents', (text, amountCents) => {
    expect(parseAmount(text, separator)).toEqual({ isValid: true, amountCents });
  });

  test.each(['85.5055', '0,125', '1,200.005', '1234.567'])('rejects the precision of %j', text => {
    expect(parseAmount(text, separator)).toEqual({ isValid: false, reason: 'precision' });
  });

  test.each([
    '',
    '$',
    '.',
    'abc',
    '-5',
    '−5',
    '—5',
    '5-',
    '(5)',
    '1e3',
    '1.2k',
    '1O',
    '12x',
    '50%',
    '50¢',
    '85 50',
    '85. 5',
    "85'50",
    '1.2.3',
    '1,,200',
    '1,20.50',
    '1,200.000,000',
    '10+5',
    'Infinity',
  ])('rejects the format of %j', text => {
    expect(parseAmount(text, separator)).toEqual({ isValid: false, reason: 'format' });
  });

  test('reads back every amount that formatAmountInput writes', () => {
    const property = fc.property(centsArbitrary, amountCents => {
      const text = formatAmountInput(amountCents, separator);
      expect(parseAmount(text, separator)).toEqual({ isValid: true, amountCents });
    });
    fc.assert(property, { seed: 6 });
  });
});

test.each([
  ['1,200', '.'],
  ['1.200', ','],
])('reads the ambiguous %j as thousands when the decimal separator is "%s"', (text, separator) => {
  expect(parseAmount(text, separator)).toEqual({ isValid: true, amountCents: 120000 });
});

test.each([
  ['1,200', ','],
  ['1.200', '.'],
])('reads the ambiguous %j as 3 decimals when the decimal separator is "%s"', (text, separator) => {
  expect(parseAmount(text, separator)).toEqual({ isValid: false, reason: 'precision' });
});

test.each([
  ['en-US', 'USD', '.'],
  ['de-DE', 'EUR', ','],
  ['fr-FR', 'EUR', ','],
  ['de-CH', 'CHF', '.'],
  ['en-IN', 'INR', '.'],
  ['pl-PL', 'PLN', ','],
])('reads amounts as %s formats them', (locale, currency, separator) => {
  const format = new Intl.NumberFormat(locale, { style: 'currency', currency });
  const property = fc.property(centsArbitrary, amountCents => {
    const text = format.format(amountCents / 100);
    expect(parseAmount(text, separator)).toEqual({ isValid: true, amountCents });
  });
  fc.assert(property, { seed: 6 });
});
