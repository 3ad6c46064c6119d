import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { createLookbook, type LookbookProgress } from './createLookbook';

/** Builds the PDF on each mount, and stops building on unmount. */
export function useLookbook() {
  const session = useSession();
  const device = useDevice();
  const [progress, setProgress] = useState<LookbookProgress>();
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['lookbook'],
    queryFn: ({ signal }) => createLookbook(session, device, setProgress, signal),
    gcTime: 0,
  });
  return {
    lookbook: data,
    progress,
    isBuilding: isFetching,
    hasFailed: isError,
    rebuild: () => void refetch(),
  };
}
