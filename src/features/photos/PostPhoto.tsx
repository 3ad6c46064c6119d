import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { useIsOnline } from '../../stores/connectivity.store';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import type { PhotoSize } from './photoPaths';
import type { PhotoReference } from './photoReference';
import { usePhotoSources } from './usePhotoSources';

const MIN_PLACEHOLDER_TEXT_WIDTH = 110;

interface PostPhotoProps extends PhotoReference {
  size: PhotoSize;
  /** Must give the photo its size. */
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  /** Replaces the placeholder. */
  fallback?: ReactNode;
}

function PhotoPlaceholder({ isUploaded }: { isUploaded: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasRoomForText, setHasRoomForText] = useState(false);
  return (
    <View
      onLayout={event =>
        setHasRoomForText(event.nativeEvent.layout.width >= MIN_PLACEHOLDER_TEXT_WIDTH)
      }
      style={styles.placeholder}
    >
      <Icon name={isUploaded ? 'cloud-off-outline' : 'cellphone-lock'} color="textMuted" />
      {hasRoomForText && (
        <Text
          variant="caption"
          color="textMuted"
          isCentered
          numberOfLines={4}
          maxFontSizeMultiplier={1.4}
        >
          {t(isUploaded ? 'portfolio.photo.needsConnection' : 'portfolio.photo.onAnotherPhone')}
        </Text>
      )}
    </View>
  );
}

function PhotoContent({ photoId, url, size, accessibilityLabel, fallback }: PostPhotoProps) {
  const { Image } = useDevice().components;
  const isOnline = useIsOnline();
  const sources = usePhotoSources({ photoId, url }, size);
  const [failures, setFailures] = useState({ count: 0, wasOnline: isOnline });
  if (!sources) return null;

  // A change of connectivity starts again from the first source.
  const failureCount = failures.wasOnline === isOnline ? failures.count : 0;
  const source = sources[failureCount];
  if (!source) return fallback === undefined ? <PhotoPlaceholder isUploaded={!!url} /> : fallback;
  return (
    <Image
      source={source}
      accessibilityLabel={accessibilityLabel}
      onError={() => setFailures({ count: failureCount + 1, wasOnline: isOnline })}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Shows the local file, else the server's copy, else a placeholder that says where the photo is. */
export function PostPhoto({ style, ...props }: PostPhotoProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, props.fallback === undefined && styles.background, style]}>
      <PhotoContent key={props.photoId ?? props.url} {...props} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { overflow: 'hidden' },
  background: { backgroundColor: colors.surface },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
}));
