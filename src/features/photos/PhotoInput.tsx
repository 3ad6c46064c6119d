import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { isDiskFullError } from '../../core/database/Database';
import { useDevice } from '../../core/device/DeviceServices';
import type { ImageFile, PhotoSource } from '../../core/device/media.types';
import { Banner } from '../../ui/components/Banner';
import { PermissionExplainer } from '../../ui/components/PermissionExplainer';
import { ActionSheet, type SheetAction } from '../../ui/overlays/ActionSheet';
import { AppModal } from '../../ui/overlays/AppModal';
import type { CropperProps } from './CropEditor';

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
  /** Returns an upright copy of the picked image that is small enough to crop in memory. */
  createWorkingCopy: (uri: string) => Promise<ImageFile>;
  Cropper: ComponentType<CropperProps>;
  /** Receives a temporary JPEG without metadata. */
  onPhoto: (uri: string) => void | Promise<void>;
  extraActions: SheetAction[];
}

/** Picks and crops a photo. Its progress and errors render in place. It needs no session. */
export function PhotoInput(props: PhotoInputProps) {
  const { title, isVisible, onClose, createWorkingCopy, Cropper, onPhoto, extraActions } = props;
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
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
    setState({ step: 'cropping', image: await createWorkingCopy(result.uri) });
  }

  async function saveCrop(image: ImageFile, encodeCrop: () => Promise<ImageFile>): Promise<void> {
    setState({ step: 'saving', image });
    await onPhoto((await encodeCrop()).uri);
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
          <Cropper
            title={title}
            image={state.image}
            isSaving={state.step === 'saving'}
            onConfirm={encodeCrop => void saveCrop(state.image, encodeCrop).catch(showFailure)}
            onCancel={cancelCrop}
          />
        )}
      </AppModal>
    </>
  );
}
