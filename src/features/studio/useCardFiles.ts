import type { Post } from '@foilio/domain/entities/post';
import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { loadLogoFile } from '../logo/loadLogoFile';
import { loadPostFiles } from '../photos/photoFiles';

/** The local files of a card. `data` is null when only another device has the post's photos. */
export function useCardFiles(post: Post) {
  const session = useSession();
  const device = useDevice();
  return useQuery({
    queryKey: ['cardFiles', post.id, post.updatedAt],
    async queryFn() {
      const postFiles = await loadPostFiles(session, device, post);
      return postFiles && { ...postFiles, logoUri: await loadLogoFile(session, device) };
    },
    // The logo can change before the next visit.
    gcTime: 0,
  });
}
