/** Browser tests run a server per worker against one build, and name theirs under this key. */
const OVERRIDE_KEY = 'kievit-dev/api-url';

export const API_URL =
  localStorage.getItem(OVERRIDE_KEY) ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
