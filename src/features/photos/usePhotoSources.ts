import { useQuery } from '@tanstack/react-query';
import type { DeviceImageProps } from '../../core/device/components.types';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { getPhotoPath, type PhotoSize } from './photoPaths';
import { getDownloadRequest, getPhotoFileId, type PhotoReference } from './photoReference';

const THUMBNAIL_QUERY = '?width=400';

/** The sources to try, best first. Undefined while the file system is being checked. */
export function usePhotoSources(
  photo: PhotoReference,
  size: PhotoSize,
): DeviceImageProps['source'][] | undefined {
  const { files, configuration } = useDevice();
  const { stylistId, token } = useSession();
  const fileId = getPhotoFileId(photo);
  const path = fileId === null ? null : getPhotoPath(stylistId, fileId, size);
  const { data: hasFile, isPending } = useQuery({
    queryKey: ['hasPhotoFile', path],
    queryFn: async () => path !== null && files.hasFile(path),
  });
  if (isPending) return undefined;

  const localSources = path !== null && hasFile ? [{ uri: files.getUri(path) }] : [];
  const original = getDownloadRequest(configuration.serverUrl, token, photo.url);
  if (!original) return localSources;
  // Offline, the image cache can hold the thumbnail of a photo that was never opened.
  const thumbnail = { ...original, uri: original.uri + THUMBNAIL_QUERY };
  return size === 'full' ? [...localSources, original, thumbnail] : [...localSources, thumbnail];
}
