import { appPaths } from '@kievit/domain';

export const cupPaths = {
  new: '/cups/new',
  member: (cupId: string, userId: string) => `${appPaths.cup(cupId)}/members/${userId}`,
};
