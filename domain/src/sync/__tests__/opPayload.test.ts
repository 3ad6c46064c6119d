import { mergeAllergyNotes } from '../allergyChanges';
import { correctOpPayload, createUpdatePayload } from '../opPayload';

describe('createUpdatePayload', () => {
  it('holds only the changed fields', () => {
    const baseline = { name: 'Maya', notes: '' };
    expect(createUpdatePayload('client', baseline, { name: 'Maya', notes: 'Quiet' })).toEqual({
      notes: 'Quiet',
    });
  });

  it('holds the whole group of a changed field', () => {
    const baseline = { birthDay: 1, birthMonth: 2, birthYear: null };
    expect(createUpdatePayload('client', baseline, { birthDay: 9 })).toEqual({
      ...baseline,
      birthDay: 9,
    });
  });

  it('describes allergy tags as additions and removals', () => {
    const baseline = { allergyTags: ['PPD', 'Latex'] };
    expect(createUpdatePayload('client', baseline, { allergyTags: ['PPD', 'Nickel'] })).toEqual({
      addedAllergyTags: ['Nickel'],
      removedAllergyTags: ['Latex'],
    });
  });

  it('describes the first URL of a photo as an upload', () => {
    const baseline = { afterPhotoId: 'photo', afterUrl: null };
    expect(createUpdatePayload('post', baseline, { afterUrl: 'url' })).toEqual({
      uploadedPhotos: [{ photoId: 'photo', url: 'url' }],
    });
  });
});

describe('correctOpPayload', () => {
  it('takes the current value of only its own fields', () => {
    expect(correctOpPayload({ notes: 'Old' }, { name: 'Maya', notes: 'New' })).toEqual({
      notes: 'New',
    });
  });

  it('no longer removes a tag that was added back', () => {
    expect(correctOpPayload({ removedAllergyTags: ['PPD'] }, { allergyTags: ['PPD'] })).toEqual({
      removedAllergyTags: [],
    });
  });
});

describe('mergeAllergyNotes', () => {
  it('replaces the text that the editor saw', () => {
    expect(mergeAllergyNotes('Latex', 'Latex', 'PPD')).toBe('PPD');
  });

  it('keeps an unseen line when the editor cleared the notes', () => {
    expect(mergeAllergyNotes('Latex\nPPD', 'Latex', '')).toBe('PPD');
  });
});
