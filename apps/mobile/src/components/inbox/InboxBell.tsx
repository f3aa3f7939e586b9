import { appPaths } from '@kievit/domain';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useDelayedIsFocused } from '@/hooks/useDelayedFocus';
import { unreadCountQuery } from '@/hooks/useInbox';

export function InboxBell() {
  const { t } = useTranslation('inbox');
  // Re-enabling refetches, so the count is current whenever the bell comes into view.
  const { data: unreadCount } = useQuery({
    ...unreadCountQuery,
    staleTime: 0,
    enabled: useDelayedIsFocused(),
  });
  return (
    <IconButton
      icon="bell"
      label={t('title')}
      badge={unreadCount}
      onPress={() => router.push(appPaths.inbox)}
    />
  );
}
