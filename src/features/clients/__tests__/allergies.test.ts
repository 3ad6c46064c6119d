import { describeAllergyTags, hasAllergy } from '../allergies';

test.each([
  ['a tag', { allergyTags: ['PPD'], allergyNotes: '' }, true],
  ['free text alone', { allergyTags: [], allergyNotes: 'Itches after bleach' }, true],
  ['blank text', { allergyTags: [], allergyNotes: ' \n' }, false],
])('hasAllergy with %s', (_description, client, expected) => {
  expect(hasAllergy(client)).toBe(expected);
});

test('describes a sensitive scalp apart from the allergens', () => {
  expect(describeAllergyTags(['PPD', 'sensitive scalp', 'latex'])).toBe(
    'Allergic to PPD, latex. Sensitive scalp.',
  );
});
