import type { Post } from '@foilio/domain/entities/post';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../ui/components/ChipRow';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { createStyles } from '../../ui/theme';
import { overlayColors, radii, spacing } from '../../ui/tokens';
import { PostPhoto } from '../photos/PostPhoto';
import { useFormatVisitDate } from './useFormatVisitDate';

interface PostStripProps {
  posts: Post[];
  /** Makes each photo a checkbox. */
  selectedIds?: string[];
  onPressPost: (postId: string) => void;
  onAddPost: () => void;
}

/** A scrolling row of after photos that starts with a tile to add one. */
export function PostStrip({ posts, selectedIds, onPressPost, onAddPost }: PostStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatVisitDate = useFormatVisitDate();
  return (
    <ChipRow isScrollable>
      <Touchable onPress={() => onAddPost()} style={[styles.tile, styles.addTile]}>
        <Icon name="camera-plus-outline" size={26} color="accentText" />
        <Text variant="label" color="accentText" isCentered maxFontSizeMultiplier={1.4}>
          {t('clients.card.addPost')}
        </Text>
      </Touchable>
      {posts.map(({ id, caption, createdAt, afterPhotoId, afterUrl }) => (
        <Touchable
          key={id}
          role={selectedIds ? 'checkbox' : 'button'}
          aria-checked={selectedIds?.includes(id)}
          aria-label={caption || t('clients.card.postLabel', { date: formatVisitDate(createdAt) })}
          onPress={() => onPressPost(id)}
          style={styles.tile}
        >
          <PostPhoto
            photoId={afterPhotoId}
            url={afterUrl}
            size="thumbnail"
            style={StyleSheet.absoluteFill}
          />
          {selectedIds && (
            <View style={[styles.checkbox, selectedIds.includes(id) && styles.checked]}>
              {selectedIds.includes(id) && <Icon name="check" size={16} color="onPrimary" />}
            </View>
          )}
        </Touchable>
      ))}
    </ChipRow>
  );
}

const useStyles = createStyles(colors => ({
  tile: { width: 92, height: 115, overflow: 'hidden', borderRadius: radii.photo },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkbox: {
    width: 26,
    height: 26,
    margin: spacing.xs,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: overlayColors.scrim,
  },
  checked: { backgroundColor: colors.primary },
}));
