/** Screens that other features, pushes and links open. */
export const appPaths = {
  sighting: (id: string) => `/sighting/${id}`,
  comments: (sightingId: string) => `/sighting/${sightingId}?show=comments`,
  radarItem: ({ id, origin }: { id: string; origin: 'community' | 'external' }) =>
    origin === 'community' ? `/sighting/${id}` : `/external/${id}`,
  species: (id: string) => `/bird/${id}`,
  person: (id: string) => `/person/${id}`,
  invite: (personId: string) => `/invite/${personId}`,
  cup: (id: string) => `/cups/${id}`,
  friendRequests: '/people/requests',
  inbox: '/inbox',
};
