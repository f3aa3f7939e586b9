import type { BlockedPerson } from '@kievit/domain/people';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonSummary } from '@/components/people/PersonRow';
import { useRelationshipMutation } from '@/components/people/useRelationshipMutation';
import { allItems, Button, Card, EmptyState, PagedList, Row, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsCompact } from '@/hooks/useIsCompact';
import { fetchBlockedPeople, unblockUser } from '@/services/api/safety';
import { BY_CURSOR } from '@/services/query-client';
import { ask } from '@/stores/overlays';
import { space } from '@/theme';

function BlockedPersonCard({ person }: { person: BlockedPerson }) {
  const { t } = useTranslation('safety');
  const format = useFormat();
  const isCompact = useIsCompact();
  const name = person.displayName;
  const unblockMutation = useRelationshipMutation(async () => {
    await unblockUser(person.id);
    return t('unblock.done', { name });
  });

  async function confirmUnblock() {
    const isConfirmed = await ask({
      title: t('unblock.title', { name }),
      text: t('unblock.text'),
      confirm: t('unblock.action'),
    });
    if (isConfirmed) unblockMutation.mutate();
  }

  const unblockButton = (
    <Button
      small
      look="outline"
      label={t('unblock.action')}
      aria-label={t('unblock.label', { name })}
      busy={unblockMutation.isPending}
      onPress={confirmUnblock}
    />
  );
  return (
    <Card style={styles.card}>
      <Row>
        <PersonSummary
          person={person}
          detail={t('blocked.since', { date: format.shortDate(person.blockedAt) })}
        />
        {!isCompact && unblockButton}
      </Row>
      {isCompact && unblockButton}
    </Card>
  );
}

export function BlockedScreen() {
  const { t } = useTranslation('safety');
  const query = useInfiniteQuery({
    queryKey: ['blocked-people'],
    queryFn: ({ pageParam }) => fetchBlockedPeople(pageParam),
    select: allItems,
    ...BY_CURSOR,
  });
  return (
    <Screen list title={t('blocked.title')}>
      <PagedList
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        // The key resets the card's pending state when FlashList recycles the row.
        renderItem={({ item }) => <BlockedPersonCard key={item.id} person={item} />}
        empty={<EmptyState icon="shield" title={t('blocked.emptyTitle')} text={t('blocked.emptyText')} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.gutter, paddingBottom: space.margin },
  card: { gap: 10, marginBottom: space.gap, padding: 12 },
});
