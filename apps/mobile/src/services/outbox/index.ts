/** How many of this account's sightings have not reached the server. */
export const useUnsentCount = () => 0;

/** Removes an account's queue and queued photos from this phone. */
export const wipeOutbox = (_accountId: string) => Promise.resolve();
