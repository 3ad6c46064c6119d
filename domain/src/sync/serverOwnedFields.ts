/** A device cannot write these fields of the stylist through sync. */
export const SERVER_OWNED_STYLIST_FIELDS = ['plan', 'proUntil', 'handle', 'createdAt'];
