import {
  discardFailedChange,
  listFailedChanges,
} from '../../src/features/failedChanges/failedChanges.repository';
import { restoreCopy } from '../../src/features/failedChanges/restoreCopy';
import { createPost, updatePost } from '../../src/features/posts/posts.repository';
import { uploadPhoto } from '../../src/features/uploads/photoUploads';
import {
  createDeleteAction,
  createRecordAction,
  pickItem,
  TIME_ZONE,
  type ActionContext,
} from './ActionContext';
import { CLIENT_BOOK_ACTIONS } from './clientBookActions';
import { MONEY_ACTIONS } from './moneyActions';
import { SCHEDULING_ACTIONS } from './schedulingActions';

const PORTFOLIO_ACTIONS = {
  createPost: createRecordAction('client', ({ session, uniqueText }, { id }) =>
    session.write(writer =>
      createPost(writer, {
        beforePhotoId: null,
        afterPhotoId: writer.createUuid(),
        caption: uniqueText,
        tags: [],
        clientId: id,
        serviceId: null,
        isPublic: true,
      }),
    ),
  ),
  editPost: createRecordAction('post', ({ session, choice, uniqueText }, baseline) =>
    session.write(writer => {
      const { id, createdAt, updatedAt, beforeUrl, afterUrl, ...draft } = baseline;
      const changes = pickItem(
        [
          { caption: uniqueText },
          { isPublic: !draft.isPublic },
          { afterPhotoId: writer.createUuid() },
        ],
        choice,
      );
      return updatePost(writer, baseline, { ...draft, ...changes });
    }),
  ),
  uploadPhoto: createRecordAction('post', ({ session }, { id, afterPhotoId }) => {
    const files = { createUploadBody: async () => ({ photoId: afterPhotoId }) };
    return uploadPhoto(session, { files }, { target: 'after', postId: id, photoId: afterPhotoId });
  }),
  deletePost: createDeleteAction('post'),
  editProfile: createRecordAction('stylist', ({ session, choice, uniqueText }, { id }) => {
    const changes = pickItem([{ bio: uniqueText }, { location: uniqueText }], choice);
    return session.write(writer => writer.update('stylist', id, changes));
  }),
};

const FAILED_CHANGE_ACTIONS = {
  restoreCopies: ({ session }: ActionContext) =>
    session.write(async writer => {
      for (const { entity, id } of await listFailedChanges(writer, { limit: 3, offset: 0 })) {
        await restoreCopy(writer, { entity, id, timeZone: TIME_ZONE });
      }
    }),
  discardCopy: ({ session }: ActionContext) =>
    session.write(async writer => {
      const [change] = await listFailedChanges(writer, { limit: 1, offset: 0 });
      if (change) await discardFailedChange(writer, change);
    }),
};

/** What a stylist can do, through the functions that the screens call. */
export const ACTIONS = {
  ...CLIENT_BOOK_ACTIONS,
  ...SCHEDULING_ACTIONS,
  ...MONEY_ACTIONS,
  ...PORTFOLIO_ACTIONS,
  ...FAILED_CHANGE_ACTIONS,
};

export type ActionName = keyof typeof ACTIONS;

/** Every device starts with one record of each entity, so that edits collide. */
export const SETUP_ACTION_NAMES: ActionName[] = [
  'createClient',
  'createReminder',
  'createFormula',
  'createAppointment',
  'createVisit',
  'createPost',
  'createPayment',
  'createExpense',
  'createRentRate',
  'createSupply',
  'createService',
  'createTimeOff',
];
