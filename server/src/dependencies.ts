import type { Pool } from 'pg';
import type { StoreClients } from './billing/storeClient';
import type { IdentityClients } from './identity/identityClient';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';

export interface Clock {
  getNowMs(): number;
}

/** Everything outside the process. Each entry point passes its own implementation. */
export interface ServerDependencies {
  pool: Pool;
  mediaStore: MediaStore;
  mailer: Mailer;
  identityClients: IdentityClients;
  storeClients: StoreClients;
  clock: Clock;
  /** The origin that visitors use, without a trailing slash. */
  publicUrl: string;
}
