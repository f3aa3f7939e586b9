import type { User, UserChanges } from '@kievit/domain';
import { useState } from 'react';
import { useMe, useUpdateMe } from '@/hooks/useMe';

export interface NotificationSettings {
  settings: User;
  saveSettings: (changes: UserChanges) => void;
}

/** Applies changes optimistically. A change that fails is reverted, and the mutation cache shows its error. */
export function useNotificationSettings(): NotificationSettings {
  const user = useMe();
  const { mutateAsync: updateUser } = useUpdateMe();
  const [pendingChanges, setPendingChanges] = useState<UserChanges[]>([]);

  function saveSettings(changes: UserChanges): void {
    setPendingChanges((pending) => [...pending, changes]);
    const removeChanges = () => setPendingChanges((pending) => pending.filter((other) => other !== changes));
    updateUser(changes).then(removeChanges, removeChanges);
  }

  const settings = pendingChanges.reduce<User>((merged, changes) => ({ ...merged, ...changes }), user);
  return { settings, saveSettings };
}
