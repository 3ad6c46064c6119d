import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { Badge } from '../../ui/components/Badge';
import { IconCircle } from '../../ui/components/IconCircle';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { Column, Row } from '../../ui/layout/Stacks';
import type { SheetAction } from '../../ui/overlays/ActionSheet';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { draftPhotoIds, storeDraftPhoto } from '../photos/photoFiles';
import { PhotoInput } from '../photos/PhotoInput';
import {
  getPhotoFileId,
  PHOTO_SIDES,
  POST_PHOTO_ASPECT_RATIO,
  type PhotoReference,
  type PhotoSide,
} from '../photos/photoReference';
import { PostPhoto } from '../photos/PostPhoto';
import { NO_PHOTO } from './postForm';
import { PostPhotoCropper } from './PostPhotoCropper';

/** Leaves enough pixels to zoom. */
const WORKING_COPY_OPTIONS = { maxWidth: 3200, quality: 0.95 };

interface PhotoSlotProps {
  side: PhotoSide;
  photo: PhotoReference;
  isInvalid: boolean;
  onPress: () => void;
}

function PhotoSlot({ side, photo, isInvalid, onPress }: PhotoSlotProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEmpty = getPhotoFileId(photo) === null;
  return (
    <Touchable
      aria-label={t(`portfolio.postEdit.${side}.${isEmpty ? 'add' : 'change'}`)}
      onPress={onPress}
      style={[styles.slot, isEmpty && styles.emptySlot, isInvalid && styles.invalidSlot]}
    >
      {isEmpty ? (
        <>
          <IconCircle icon="camera-plus-outline" size={48} />
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {t(`portfolio.photo.${side}`)}
          </Text>
          <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.4}>
            {t(`portfolio.postEdit.${side}.hint`)}
          </Text>
        </>
      ) : (
        <>
          <PostPhoto {...photo} size="thumbnail" style={StyleSheet.absoluteFill} />
          <View style={styles.sideLabel}>
            <Badge tone="onPhoto" icon="pencil" label={t(`portfolio.photo.${side}`)} />
          </View>
        </>
      )}
    </Touchable>
  );
}

interface PhotoPairFieldProps {
  photos: Record<PhotoSide, PhotoReference>;
  error?: string;
  onChange: (side: PhotoSide, photo: PhotoReference) => void;
}

export function PhotoPairField({ photos, error, onChange }: PhotoPairFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const device = useDevice();
  const { stylistId } = useSession();
  const [activeSide, setActiveSide] = useState<PhotoSide>('after');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [ownDraftIds] = useState(() => new Set<string>());

  useEffect(() => () => ownDraftIds.forEach(id => draftPhotoIds.delete(id)), [ownDraftIds]);

  function openSheet(side: PhotoSide): void {
    Keyboard.dismiss();
    setActiveSide(side);
    setIsSheetOpen(true);
  }

  async function addPhoto(uri: string): Promise<void> {
    const photoId = device.createUuid();
    ownDraftIds.add(photoId);
    await storeDraftPhoto(device, stylistId, photoId, uri);
    onChange(activeSide, { photoId, url: null });
  }

  const removeAction: SheetAction = {
    label: t('portfolio.postEdit.removePhoto'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => onChange('before', NO_PHOTO),
  };

  return (
    <Column>
      <Row style={styles.slots}>
        {PHOTO_SIDES.map(side => (
          <PhotoSlot
            key={side}
            side={side}
            photo={photos[side]}
            isInvalid={side === 'after' && Boolean(error)}
            onPress={() => openSheet(side)}
          />
        ))}
      </Row>
      {error ? (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      <PhotoInput
        title={t(`portfolio.photo.${activeSide}Title`)}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        createWorkingCopy={uri => device.imageProcessor.encodeJpeg(uri, WORKING_COPY_OPTIONS)}
        Cropper={PostPhotoCropper}
        onPhoto={addPhoto}
        extraActions={activeSide === 'before' && photos.before.photoId ? [removeAction] : []}
      />
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  slots: { width: '100%', maxWidth: 560, alignSelf: 'center' },
  slot: {
    flex: 1,
    aspectRatio: POST_PHOTO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.photo,
    borderWidth: 1,
    borderColor: colors.border,
  },
  emptySlot: { borderStyle: 'dashed', borderColor: colors.accent, backgroundColor: colors.surface },
  invalidSlot: { borderColor: colors.danger },
  sideLabel: { position: 'absolute', top: spacing.sm, left: spacing.sm },
}));
