import type { Post } from '@foilio/domain/entities/post';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { overlayColors, radii, spacing } from '../../ui/tokens';
import { getPostPhoto, hasBeforePhoto, POST_PHOTO_ASPECT_RATIO } from '../photos/photoReference';
import { PostPhoto } from '../photos/PostPhoto';
import { PostStatusBadge } from '../uploads/PostStatusBadge';

/** Half the gap between two tiles. */
export const POST_TILE_PADDING = spacing.sm / 2;

interface PostTileProps {
  post: Post;
  subtitle: string;
}

export const PostTile = memo(function PostTile({ post, subtitle }: PostTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      style={styles.tile}
    >
      <View style={styles.photos}>
        <PostPhoto {...getPostPhoto(post, 'after')} size="thumbnail" style={styles.afterPhoto} />
        {hasBeforePhoto(post) && (
          <PostPhoto
            {...getPostPhoto(post, 'before')}
            size="thumbnail"
            style={styles.beforePhoto}
          />
        )}
      </View>
      <Text variant="bodyStrong" numberOfLines={1}>
        {post.caption || t('portfolio.untitledPost')}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {subtitle}
      </Text>
      <View style={styles.badge}>
        <PostStatusBadge post={post} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { paddingHorizontal: POST_TILE_PADDING, paddingBottom: spacing.md },
  photos: { marginBottom: spacing.xs },
  afterPhoto: { width: '100%', aspectRatio: POST_PHOTO_ASPECT_RATIO, borderRadius: radii.photo },
  beforePhoto: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    width: '26%',
    aspectRatio: POST_PHOTO_ASPECT_RATIO,
    borderRadius: radii.thumbnail,
    borderWidth: 2,
    borderColor: overlayColors.onScrim,
  },
  badge: { position: 'absolute', top: 8, right: 8 + POST_TILE_PADDING, maxWidth: '88%' },
});
