// The keys of queries that are invalidated or updated outside the module that defines them.
export const FEED_KEY = ['feed'];
export const FRIEND_COUNTS_KEY = ['friend-counts'];
export const FRIEND_RANKING_KEY = ['friend-ranking'];
export const RADAR_KEY = ['radar'];
export const getLikesKey = (sightingId: string) => ['likes', sightingId];
