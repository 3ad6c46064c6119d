import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listRecords } from '../../core/database/readRecords';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { Field } from '../../ui/forms/Field';
import { listRecentPosts } from '../clients/clientCard.repository';
import { PostStrip } from '../clients/PostStrip';
import { useAddedItem } from './useAddedItem';
import type { VisitForm } from './visitForm';

interface VisitPhotosFieldProps {
  form: VisitForm;
  /** Offered even when they are not among the client's recent posts. */
  savedPostIds: string[];
}

export function VisitPhotosField({
  form: { control, getValues },
  savedPostIds,
}: VisitPhotosFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clientId = useWatch({ control, name: 'clientId' });
  const { field: postIds, fieldState } = useController({ control, name: 'postIds' });
  const posts = useLocalQuery({
    queryKey: ['visitPostOptions', clientId, savedPostIds],
    tables: ['post'],
    async read(database) {
      const savedPosts = await listRecords(
        database,
        'post',
        'WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(savedPostIds)],
      );
      const recentPosts = await listRecentPosts(database, clientId);
      return [...savedPosts, ...recentPosts.filter(({ id }) => !savedPostIds.includes(id))];
    },
  });

  const expectAddedPost = useAddedItem(posts, togglePost);

  function addPost(): void {
    expectAddedPost();
    navigation.navigate('PostEdit', {
      clientId: clientId ?? undefined,
      serviceName: getValues('service'),
    });
  }

  function togglePost(postId: string): void {
    const otherIds = postIds.value.filter(id => id !== postId);
    postIds.onChange(postIds.value.includes(postId) ? otherIds : [...otherIds, postId]);
  }

  return (
    <Field
      label={t('clients.visits.form.photos')}
      hint={posts?.length ? t('clients.visits.form.photosHint') : undefined}
      error={fieldState.error?.message}
    >
      <PostStrip
        posts={posts ?? []}
        selectedIds={postIds.value}
        onPressPost={togglePost}
        onAddPost={addPost}
      />
    </Field>
  );
}
