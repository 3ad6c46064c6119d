import type { Post } from '@foilio/domain/entities/post';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../ui/components/ListRow';
import { radii } from '../../ui/tokens';
import { getPostPhoto, POST_PHOTO_ASPECT_RATIO } from '../photos/photoReference';
import { PostPhoto } from '../photos/PostPhoto';

type PostRowProps = { post: Post } & Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'>;

export function PostRow({ post, ...rowProps }: PostRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      title={post.caption || t('portfolio.untitledPost')}
      leading={<PostPhoto {...getPostPhoto(post, 'after')} size="thumbnail" style={styles.photo} />}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 48, aspectRatio: POST_PHOTO_ASPECT_RATIO, borderRadius: radii.thumbnail },
});
