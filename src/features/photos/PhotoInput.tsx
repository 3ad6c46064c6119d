import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDiskFullError } from '../../core/database/Database';
import { useDevice } from '../../core/device/DeviceServices';
import type { CropRectangle, ImageFile, PhotoSource } from '../../core/device/media.types';
import { Banner } from '../../ui/components/Banner';
import { PermissionExplainer } from '../../ui/components/PermissionExplainer';
import { ActionSheet, type SheetAction } from '../../ui/overlays/ActionSheet';
import { AppModal } from '../../ui/overlays/AppModal';
import { PhotoCropper } from './PhotoCropper';

/** Makes the picked photo upright and bounds its memory, with enough pixels left to zoom. */
const WORKING_COPY_OPTIONS = { maxWidth: 3200, quality: 0.95 };
const CROPPED_QUALITY = 0.88;
const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-multiple-outline' } as const;

type PhotoInputState =
  | { step: 'idle' | 'preparing' }
  | { step: 'denied'; source: PhotoSource }
  | { step: 'failed'; message: string }
  | { step: 'cropping' | 'saving'; image: ImageFile };

interface PhotoInputProps {
  title: string;
  /** Whether the sheet with the photo sources is open. */
  isVisible: boolean;
  onClose: () => void;
  aspectRatio: number;
  maxWidth: number;
  /** Receives a temporary JPEG without metadata. */
  onPhoto: (uri: string) => void | Promise<void>;
  extraActions?: SheetAction[];
}

/** Picks and crops a photo. Its progress and errors render in place. It needs no session. */
export function PhotoInput(props: PhotoInputProps) {
  const { title, isVisible, onClose, aspectRatio, maxWidth, onPhoto, extraActions = [] } = props;
  const { t } = useTranslation();
  const { photoPicker, imageProcessor } = useDevice();
  const [state, setState] = useState<PhotoInputState>({ step: 'idle' });

  function showFailure(error: Error): void {
    console.warn(error);
    const key = isDiskFullError(error) ? 'common.errors.diskFull' : 'portfolio.photo.unreadable';
    setState({ step: 'failed', message: t(key) });
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'denied') setState({ step: 'denied', source });
    if (result.status === 'unavailable') {
      setState({ step: 'failed', message: t('portfolio.photo.cameraUnavailable') });
    }
    if (result.status !== 'picked') return;
    setState({ step: 'preparing' });
    const image = await imageProcessor.encodeJpeg(result.uri, WORKING_COPY_OPTIONS);
    setState({ step: 'cropping', image });
  }

  async function saveCrop(image: ImageFile, crop: CropRectangle): Promise<void> {
    setState({ step: 'saving', image });
    const options = { crop, maxWidth, quality: CROPPED_QUALITY };
    await onPhoto((await imageProcessor.encodeJpeg(image.uri, options)).uri);
    setState({ step: 'idle' });
  }

  const cancelCrop = () => setState({ step: 'idle' });
  const sourceActions = (['camera', 'library'] as const).map(source => ({
    label: t(`portfolio.photo.${source}.action`),
    icon: SOURCE_ICONS[source],
    onPress: () => void pickPhoto(source).catch(showFailure),
  }));

  return (
    <>
      {state.step === 'preparing' && (
        <Banner tone="neutral" icon="image-sync-outline" message={t('portfolio.photo.preparing')} />
      )}
      {state.step === 'failed' && (
        <Banner tone="danger" icon="image-off-outline" message={state.message} />
      )}
      {state.step === 'denied' && (
        <PermissionExplainer
          icon={SOURCE_ICONS[state.source]}
          title={t(`portfolio.photo.${state.source}.deniedTitle`)}
          message={t(`portfolio.photo.${state.source}.deniedMessage`)}
        />
      )}
      <ActionSheet
        title={title}
        isVisible={isVisible}
        onClose={onClose}
        actions={[...sourceActions, ...extraActions]}
      />
      <AppModal isVisible={'image' in state} onClose={cancelCrop}>
        {'image' in state && (
          <PhotoCropper
            title={title}
            image={state.image}
            aspectRatio={aspectRatio}
            isSaving={state.step === 'saving'}
            onConfirm={crop => void saveCrop(state.image, crop).catch(showFailure)}
            onCancel={cancelCrop}
          />
        )}
      </AppModal>
    </>
  );
}
