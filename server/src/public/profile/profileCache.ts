import { setImmediate } from 'node:timers/promises';
import { handleSchema } from '@foilio/domain/entities/stylist';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../database/pool';
import { HttpError } from '../../http/HttpError';
import { loadPublicProfile, type PublicProfile } from './publicProfile';

const MAX_CACHED_RECORD_COUNT = 50_000;
// Accounts for the stylist's own fields and formatters.
const PROFILE_BASE_SIZE = 50;

export interface ProfileCache {
  /** Accepts a current or former handle in any letter case. Rejects with a 404 for any other. */
  getProfile(handle: string): Promise<PublicProfile>;
}

/** Checks the account's version on every call, so a cached profile is never stale. */
export function createProfileCache(database: Queryable): ProfileCache {
  const profileByStylistId = new LRUCache<string, PublicProfile>({
    maxSize: MAX_CACHED_RECORD_COUNT,
    sizeCalculation: ({ posts, services }) => PROFILE_BASE_SIZE + posts.length + services.length,
  });
  const scheduledLookupByHandle = new Map<string, Promise<PublicProfile | null>>();

  async function findCurrentProfile(handle: string): Promise<PublicProfile | null> {
    if (!handleSchema.safeParse(handle).success) return null;
    const { rows } = await database.query<{ stylistId: string; syncVersion: string }>({
      name: 'findAccountVersion',
      text: `SELECT stylist_id AS "stylistId", sync_version AS "syncVersion"
             FROM handles JOIN accounts USING (stylist_id) WHERE handle = $1`,
      values: [handle],
    });
    if (!rows[0]) return null;
    const { stylistId, syncVersion } = rows[0];
    const cachedProfile = profileByStylistId.get(stylistId);
    if (cachedProfile?.syncVersion === syncVersion) return cachedProfile;

    const profile = await loadPublicProfile(database, stylistId, syncVersion);
    if (profile) profileByStylistId.set(stylistId, profile);
    return profile;
  }

  // Calls in one event loop iteration share a lookup. It leaves the map before its query starts,
  // so no call receives a result that was read before the call.
  function scheduleLookup(handle: string): Promise<PublicProfile | null> {
    const lookup =
      scheduledLookupByHandle.get(handle) ??
      setImmediate().then(() => {
        scheduledLookupByHandle.delete(handle);
        return findCurrentProfile(handle);
      });
    scheduledLookupByHandle.set(handle, lookup);
    return lookup;
  }

  return {
    async getProfile(handle) {
      const profile = await scheduleLookup(handle.toLowerCase());
      if (!profile) throw new HttpError(404, 'not_found', 'No account has this handle');
      return profile;
    },
  };
}
