import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CropRectangle, ImageFile, ImageSize } from '../../core/device/media.types';
import { Button } from '../../ui/components/Button';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';
import { useBottomInset } from '../../ui/layout/useBottomInset';
import { useGutter } from '../../ui/layout/useGutter';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { CropFrame, type CropFrameOptions } from './CropFrame';
import { applyCropChange, getCropRectangle } from './cropGeometry';
import { fitSize } from './fitSize';

const ZOOM_STEP = 1.2;
const MOVE_STEP = 20;
const CONTROLS = [
  { name: 'zoomOut', icon: 'magnify-minus-outline', change: { zoomFactor: 1 / ZOOM_STEP } },
  { name: 'zoomIn', icon: 'magnify-plus-outline', change: { zoomFactor: ZOOM_STEP } },
  { name: 'moveLeft', icon: 'arrow-left', change: { deltaX: -MOVE_STEP } },
  { name: 'moveUp', icon: 'arrow-up', change: { deltaY: -MOVE_STEP } },
  { name: 'moveDown', icon: 'arrow-down', change: { deltaY: MOVE_STEP } },
  { name: 'moveRight', icon: 'arrow-right', change: { deltaX: MOVE_STEP } },
] as const;

/** What `PhotoInput` passes to its cropper. */
export interface CropperProps {
  title: string;
  image: ImageFile;
  isSaving: boolean;
  /** `encodeCrop` resolves to a temporary JPEG. */
  onConfirm: (encodeCrop: () => Promise<ImageFile>) => void;
  onCancel: () => void;
}

interface CropEditorProps extends CropperProps, CropFrameOptions {
  aspectRatio: number;
  minZoom?: number;
  initialZoom?: number;
  encodeCrop: (crop: CropRectangle) => Promise<ImageFile>;
  /** Controls below the frame. */
  children?: ReactNode;
}

/** A full-screen crop frame, with a button for each gesture. */
export function CropEditor({
  title,
  image,
  isSaving,
  onConfirm,
  onCancel,
  aspectRatio,
  minZoom = 1,
  initialZoom = 1,
  encodeCrop,
  children,
  ...frameOptions
}: CropEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const transform = useSharedValue({ zoom: initialZoom, offsetX: 0, offsetY: 0 });
  const [frame, setFrame] = useState<ImageSize>();
  const bounds = frame && { image, frame, minZoom };
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: Math.max(useBottomInset(), spacing.md),
    paddingHorizontal: useGutter(),
  };

  return (
    <View style={[styles.cropper, padding]}>
      <StatusBar barStyle="light-content" />
      <Column gap="xs">
        <Text variant="title" role="heading" color="onHero" isCentered>
          {title}
        </Text>
        <Text variant="caption" color="onHeroMuted" isCentered>
          {t('portfolio.crop.hint')}
        </Text>
      </Column>
      <View
        onLayout={event => setFrame(fitSize(aspectRatio, event.nativeEvent.layout))}
        style={styles.frameArea}
      >
        {bounds && (
          <CropFrame uri={image.uri} bounds={bounds} transform={transform} {...frameOptions} />
        )}
      </View>
      {children}
      <View style={styles.controls}>
        {CONTROLS.map(({ name, icon, change }) => (
          <IconButton
            key={name}
            icon={icon}
            variant="heroSurface"
            label={t(`portfolio.crop.${name}`)}
            onPress={() =>
              bounds && transform.set(applyCropChange(transform.get(), change, bounds))
            }
          />
        ))}
      </View>
      <Row>
        <Button
          label={t('common.cancel')}
          variant="heroSecondary"
          isFlexible
          isDisabled={isSaving}
          onPress={onCancel}
        />
        <Button
          label={t('portfolio.crop.confirm')}
          variant="heroPrimary"
          isFlexible
          isDisabled={!frame}
          isLoading={isSaving}
          onPress={() =>
            frame && onConfirm(() => encodeCrop(getCropRectangle(transform.get(), image, frame)))
          }
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  cropper: { flex: 1, gap: spacing.md, backgroundColor: colors.hero },
  frameArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  controls: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
