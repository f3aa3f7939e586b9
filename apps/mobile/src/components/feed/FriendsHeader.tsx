import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InboxBell } from '@/components/inbox/InboxBell';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { colors, radius, space } from '@/theme';

export function FriendsHeader() {
  const { t } = useTranslation('feed');
  return (
    <Row gap={6} style={styles.header}>
      <Touchable
        label={t('searchPeople')}
        onPress={() => router.push('/people/search')}
        style={styles.search}
      >
        <Icon name="search" size={20} color="amberText" />
        <Text color="quiet" numberOfLines={1} style={styles.placeholder}>
          {t('searchPeople')}
        </Text>
      </Touchable>
      <InboxBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.grid },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: colors.amber,
    backgroundColor: colors.card,
  },
  placeholder: { flexShrink: 1 },
});
