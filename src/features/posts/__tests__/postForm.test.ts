import { randomUUID } from 'node:crypto';
import { getPostFormDefaults, postFormSchema, toPostDraft } from '../postForm';

const EMPTY_VALUES = getPostFormDefaults(null, {});
const VALID_VALUES = { ...EMPTY_VALUES, after: { photoId: randomUUID(), url: null } };

function listInvalidFields(values) {
  return postFormSchema.safeParse(values).error?.issues.map(issue => issue.path[0]) ?? [];
}

test('a new post is private', () => {
  expect(EMPTY_VALUES.isPublic).toBe(false);
});

test('a new post takes its service and caption from the prefilled service', () => {
  const service = { id: randomUUID(), name: 'Gloss' };
  expect(getPostFormDefaults(null, { service })).toMatchObject({
    serviceId: service.id,
    caption: 'Gloss',
  });
});

test('requires only the after photo', () => {
  expect(listInvalidFields(EMPTY_VALUES)).toEqual(['after']);
});

test('rejects a caption of 301 characters', () => {
  expect(listInvalidFields({ ...VALID_VALUES, caption: 'a'.repeat(301) })).toEqual(['caption']);
});

test('rejects a tag of 41 characters', () => {
  expect(listInvalidFields({ ...VALID_VALUES, tagText: 'a'.repeat(41) })).toEqual(['tagText']);
});

test('saves the typed tags, split at commas and hash signs', () => {
  const values = { ...VALID_VALUES, tags: ['Red'], tagText: '#bob #root melt, gloss,' };
  expect(toPostDraft(values, []).tags).toEqual(['Red', 'bob', 'root melt', 'gloss']);
});

test('gives a typed tag the spelling that is in use, once', () => {
  const values = { ...VALID_VALUES, tagText: 'ombre, OMBRE' };
  expect(toPostDraft(values, ['Ombré']).tags).toEqual(['Ombré']);
});
