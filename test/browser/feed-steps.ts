import { befriend, type ApiClient } from '../support/api-client.ts';

export async function signUpFriends(api: ApiClient) {
  const [viewer, anna] = await Promise.all([api.signUp('Vera'), api.signUp('Anna')]);
  await befriend(viewer, anna);
  return { viewer, anna };
}
