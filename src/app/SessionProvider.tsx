import type { Stylist } from '@foilio/domain/entities/stylist';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../core/device/DeviceServices';
import { createQueryClient, refreshQueries } from '../core/query/queryClient';
import { openAccountSession, type AccountSession } from '../core/session/AccountSession';
import { SessionContext } from '../core/session/useSession';
import { showMutationError } from './showMutationError';

interface SessionProviderProps {
  token: string;
  stylist: Stylist;
  children: ReactNode;
}

/** A remount must not open the database file while the previous session still writes to it. */
let previousClosing = Promise.resolve();

/** Each session has its own query cache, so no result of one sign-in reaches the next. */
export function SessionProvider({ token, stylist, children }: SessionProviderProps) {
  const device = useDevice();
  const [state, setState] = useState<
    { session: AccountSession; queryClient: QueryClient } | Error
  >();

  useEffect(() => {
    const queryClient = createQueryClient(showMutationError);
    const opening = previousClosing.then(() => openAccountSession(device, token, stylist));
    opening.then(
      session => {
        session.subscribeToChanges(({ tables }) => void refreshQueries(queryClient, tables));
        setState({ session, queryClient });
      },
      (error: unknown) => setState(new Error('openAccountSession failed', { cause: error })),
    );

    return () => {
      queryClient.clear();
      previousClosing = opening.then(session => session.close()).catch(console.warn);
    };
  }, [device, token, stylist]);

  if (state instanceof Error) throw state;
  if (!state) return null;
  return (
    <SessionContext value={state.session}>
      <QueryClientProvider client={state.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
