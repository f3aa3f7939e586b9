import {
  displayNameSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  type User,
  type UserChanges,
} from '@kievit/domain';
import { z } from 'zod';
import { getHome } from '@/lib/user';

export const profileFormSchema = z.object({
  displayName: displayNameSchema,
  /** `photoId` is a stored photo and `localUri` one that is not uploaded yet. Both null means no photo. */
  avatar: z.object({ photoId: idSchema.nullable(), localUri: z.string().nullable() }),
  home: z.object({ lat: latitudeSchema, lng: longitudeSchema }).nullable(),
});
export type ProfileFormValues = z.infer<typeof profileFormSchema>;
export type AvatarValue = ProfileFormValues['avatar'];

export const getProfileFormValues = (user: User): ProfileFormValues => ({
  displayName: user.displayName ?? '',
  avatar: { photoId: user.avatarId, localUri: null },
  home: getHome(user),
});

/** Returns only the edited fields, so that a save does not overwrite changes made on another device. */
export function getProfileChanges(initialValues: ProfileFormValues, values: ProfileFormValues): UserChanges {
  const { displayName, avatar, home } = values;
  const changes: UserChanges = {};
  if (displayName !== initialValues.displayName) changes.displayName = displayName;
  if (avatar.photoId !== initialValues.avatar.photoId) changes.avatarId = avatar.photoId;
  if (home?.lat !== initialValues.home?.lat || home?.lng !== initialValues.home?.lng) {
    changes.homeLat = home?.lat ?? null;
    changes.homeLng = home?.lng ?? null;
  }
  return changes;
}
