import { createVisitFormSchema, toVisitFormValues } from '../visitForm';

const SETTINGS = { timeZone: 'America/Chicago', decimalSeparator: '.', today: '2027-04-13' };
const FIELDS = {
  clientId: null,
  date: '2027-04-13T15:00:30.000Z',
  service: 'Gloss',
  formulaId: null,
  priceChargedCents: 8550,
  tipCents: 0,
  method: 'card',
  productCostCents: 600,
  postIds: [],
};

function parseForm(values) {
  return createVisitFormSchema(FIELDS.date, SETTINGS).safeParse({
    ...toVisitFormValues({ fields: FIELDS, visit: null }, SETTINGS),
    ...values,
  });
}

test('returns an untouched form unchanged', () => {
  expect(parseForm({}).data).toEqual(FIELDS);
});

test('keeps the local time when the date moves across a clock change', () => {
  expect(parseForm({ date: '2027-03-02' }).data.date).toBe('2027-03-02T16:00:00.000Z');
});

test('accepts a price of zero', () => {
  expect(parseForm({ priceChargedCents: '0' }).data.priceChargedCents).toBe(0);
});

test('shows the zero price of a saved visit', () => {
  const fields = { ...FIELDS, priceChargedCents: 0 };
  expect(toVisitFormValues({ fields, visit: fields }, SETTINGS).priceChargedCents).toBe('0');
});

test.each([
  ['a future date', { date: '2027-04-14' }, 'date'],
  ['a price with three decimals', { priceChargedCents: '85.555' }, 'priceChargedCents'],
  ['an empty price', { priceChargedCents: '' }, 'priceChargedCents'],
  ['a negative tip', { tipCents: '-5' }, 'tipCents'],
  ['a total above the maximum', { priceChargedCents: '999999999', tipCents: '5' }, 'tipCents'],
])('rejects %s', (_description, values, field) => {
  expect(parseForm(values).error.issues.map(issue => issue.path[0])).toEqual([field]);
});
