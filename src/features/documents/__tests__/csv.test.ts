import Papa from 'papaparse';
import { toCsv } from '../csv';

function readBackCell(cell) {
  return Papa.parse(toCsv([[cell, 'end']]), { delimiter: ',' }).data[0][0];
}

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1', '  =1+1', '=1+1\nsecond line'])(
  'prefixes the formula %j with an apostrophe',
  text => {
    expect(readBackCell(text)).toBe(`'${text}`);
  },
);

test('writes a negative number without a prefix', () => {
  expect(readBackCell(-138.06)).toBe('-138.06');
});

test('keeps commas, quotes and line breaks in one cell', () => {
  expect(readBackCell('Zoë, "Z"\nsecond line')).toBe('Zoë, "Z"\nsecond line');
});

test('starts with a byte order mark', () => {
  expect(toCsv([['Zoë']])).toBe('\uFEFFZoë');
});
