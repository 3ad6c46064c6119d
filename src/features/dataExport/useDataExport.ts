import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { SharedFile } from '../../core/device/communication.types';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { exportAccount, type ExportResult } from './exportAccount';

export function useDataExport() {
  const device = useDevice();
  const session = useSession();
  const abortController = useRef<AbortController | null>(null);
  const hasLeftForeground = useRef(false);
  const [progress, setProgress] = useState(0);

  /** Resolves to null when the stylist cancels. */
  async function runExport(signal: AbortSignal): Promise<ExportResult | null> {
    try {
      return await exportAccount(session, device, { signal, onProgress: setProgress });
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    }
  }

  const exporting = useMutation({ mutationFn: runExport, meta: { handlesError: true } });
  const sharing = useMutation({ mutationFn: (file: SharedFile) => device.sharing.shareFile(file) });

  useEffect(() => () => abortController.current?.abort(), []);
  useEffect(
    () =>
      device.appLifecycle.subscribe(status => {
        if (status !== 'active') hasLeftForeground.current = true;
      }),
    [device],
  );

  function startExport(): void {
    abortController.current = new AbortController();
    hasLeftForeground.current = false;
    setProgress(0);
    exporting.mutate(abortController.current.signal, {
      onSuccess(result) {
        // The share sheet would cover the notice that photos are missing.
        const isComplete = result && !Object.values(result.missingPhotoCounts).some(Boolean);
        // After an absence the app can be locked, and the share sheet would open above the lock.
        if (isComplete && !hasLeftForeground.current) sharing.mutate(result.file);
      },
    });
  }

  return {
    isExporting: exporting.isPending,
    progress,
    result: exporting.data,
    error: exporting.error,
    startExport,
    cancelExport: () => abortController.current?.abort(),
    shareFile: sharing.mutate,
  };
}
