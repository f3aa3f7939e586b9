import type { Cup } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '@/components/people/AvatarStack';
import { Column, Row, SectionHeading, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useCupTexts } from '../useCupTexts';

/** The open invitations and the rules, below the leaderboard. */
export function CupNotes({ cup: { invitees, owner, status, type } }: { cup: Cup }) {
  const { t } = useTranslation('cups');
  const { formatMemberName } = useCupTexts();
  const me = useMe();
  const isFinished = status === 'finished';
  return (
    <Column gap={20} style={styles.notes}>
      {!isFinished && invitees.length > 0 && (
        <Column gap={8}>
          <SectionHeading title={t('detail.invitees')} count={invitees.length} />
          <Row gap={10}>
            <AvatarStack people={invitees} size={30} />
            <Text style={styles.names}>{invitees.map(formatMemberName).join(', ')}</Text>
          </Row>
        </Column>
      )}
      <Column gap={6}>
        {owner && (
          <Text type="label" color="quiet">
            {owner.id === me.id
              ? t('detail.ownOrganiser')
              : t('detail.organiser', { name: owner.displayName })}
          </Text>
        )}
        <Text type="secondary" color="quiet">
          {t(`types.${type}.rule`)} {t(isFinished ? 'detail.finishedNote' : 'detail.openNote')}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ notes: { paddingHorizontal: 8, paddingTop: 14 }, names: { flex: 1 } });
