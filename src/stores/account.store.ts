import type { SignInResponse } from '@foilio/domain/api/account';
import { create } from 'zustand';

/** Why the server ended a session. The data of `stylistId` is still on the phone. */
export interface SessionEnd {
  reason: 'expired' | 'accountDeleted';
  stylistId: string;
}

type AccountState =
  | { status: 'loading' }
  | { status: 'signedOut'; sessionEnd: SessionEnd | null }
  | {
      status: 'signedIn';
      credentials: SignInResponse;
      /** False when the credentials were restored at launch. */
      isNewSignIn: boolean;
    };

export const useAccountStore = create<{ account: AccountState }>(() => ({
  account: { status: 'loading' },
}));
