import { useEffect } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { deleteUnreferencedPhotos } from './deleteUnreferencedPhotos';
import { startUploadQueue } from './uploadQueue';
import { useUploadStore } from './uploads.store';

/** Uploads public photos, and deletes the files of photos that are no longer used. */
export function useUploadQueue(): void {
  const device = useDevice();
  const session = useSession();

  useEffect(() => {
    const { uploadNow, stop } = startUploadQueue({
      session,
      device,
      onStatusChange: status => useUploadStore.setState({ status }),
    });
    useUploadStore.setState({ uploadNow });
    return () => {
      stop();
      useUploadStore.setState(useUploadStore.getInitialState());
    };
  }, [device, session]);

  useEffect(() => {
    const cleanUpPhotos = () => void deleteUnreferencedPhotos(session, device).catch(console.warn);
    cleanUpPhotos();
    return session.subscribeToChanges(({ tables }) => {
      if (tables.includes('post')) cleanUpPhotos();
    });
  }, [device, session]);
}
