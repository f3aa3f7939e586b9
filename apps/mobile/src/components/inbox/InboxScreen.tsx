import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PermissionBanner } from '@/components/alerts/PermissionBanner';
import { Button, EmptyState, IconButton, PagedList, Screen } from '@/components/ui';
import { useInbox } from '@/hooks/useInbox';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { space } from '@/theme';
import { InboxRow } from './InboxRow';

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const query = useInbox();
  // Someone who has denied the permission is reminded in the settings only.
  const canRequestPermission = useNotificationPermission() === 'requestable';
  return (
    <Screen
      list
      ground="card"
      title={t('title')}
      action={
        <IconButton
          icon="settings"
          label={t('settings')}
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <PagedList
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <InboxRow entry={item} />}
        header={canRequestPermission && <PermissionBanner style={styles.banner} />}
        empty={
          <EmptyState icon="bell" title={t('empty.title')} text={t('empty.text')}>
            <Button label={t('empty.action')} icon="star" onPress={() => router.push('/settings/wishes')} />
          </EmptyState>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  banner: { marginHorizontal: space.gutter, marginBottom: 12 },
});
