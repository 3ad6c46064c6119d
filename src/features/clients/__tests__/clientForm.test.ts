import { createClientFormSchema, toClientFormValues } from '../clientForm';

function parseForm(values) {
  return createClientFormSchema('US', 2027).safeParse({
    ...toClientFormValues(null, 'US'),
    name: 'Mia Test',
    ...values,
  });
}

function listInvalidFields(values) {
  return parseForm(values).error?.issues.map(issue => issue.path[0]);
}

test('needs only a name', () => {
  expect(parseForm({}).data).toMatchObject({ name: 'Mia Test', phone: null, birthDay: null });
});

test('converts a number pasted with direction marks to E.164', () => {
  expect(parseForm({ phone: '\u202D(312) 555-0142\u202C' }).data.phone).toBe('+13125550142');
});

test('accepts 29 February without a year', () => {
  expect(parseForm({ birthMonth: 2, birthDay: '29' }).data).toMatchObject({
    birthMonth: 2,
    birthDay: 29,
    birthYear: null,
  });
});

test.each([
  ['a blank name', { name: '  ' }, 'name'],
  ['an incomplete phone', { phone: '555-01' }, 'phone'],
  ['an email without a domain', { email: 'mia@' }, 'email'],
  [
    '29 February of a common year',
    { birthMonth: 2, birthDay: '29', birthYear: '1991' },
    'birthDay',
  ],
  ['31 April', { birthMonth: 4, birthDay: '31' }, 'birthDay'],
  ['a month without a day', { birthMonth: 4 }, 'birthDay'],
  ['a year alone', { birthYear: '1990' }, 'birthYear'],
  ['a two-digit year', { birthMonth: 4, birthDay: '1', birthYear: '90' }, 'birthYear'],
  ['a future year', { birthMonth: 4, birthDay: '1', birthYear: '2028' }, 'birthYear'],
])('rejects %s', (_description, values, field) => {
  expect(listInvalidFields(values)).toEqual([field]);
});

test('keeps an allergy that was typed but not added as a tag', () => {
  const { data } = parseForm({ allergyTags: ['latex'], customTagText: 'tea tree' });
  expect(data.allergyTags).toEqual(['latex', 'tea tree']);
});

test('adds a typed tag once, in its common spelling', () => {
  const { data } = parseForm({ allergyTags: ['latex'], customTagText: 'ppd, Latex, PPD' });
  expect(data.allergyTags).toEqual(['latex', 'PPD']);
});
