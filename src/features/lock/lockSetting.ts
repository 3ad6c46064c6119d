/** The key of the local value. The lock is a setting of one device, and does not sync. */
export const LOCK_ENABLED_KEY = 'lockEnabled';
