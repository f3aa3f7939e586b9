import type { Cup } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Tag, Text } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useMe } from '@/hooks/useMe';
import { CupCover } from '../CupCover';
import { useCupTexts } from '../useCupTexts';
import { Podium } from './Podium';
import { StandingCard } from './StandingCard';

/** Explains the cup to a viewer who has no rank yet. */
function IntroCard({ cup }: { cup: Cup }) {
  const { t } = useTranslation('cups');
  const { formatInvitation } = useCupTexts();
  return (
    <Card style={styles.introCard}>
      <CupCover cup={cup} size={84} />
      <Column grow gap={4}>
        <Text type="section">
          {cup.memberStatus === 'invited' ? formatInvitation(cup) : t('invitation.joined')}
        </Text>
        <Text color="quiet">{t(`types.${cup.type}.rule`)}</Text>
      </Column>
    </Card>
  );
}

export function CupHero({ cup }: { cup: Cup }) {
  const { formatCountdown, formatTypeAndPeriod } = useCupTexts();
  const nowMs = useCurrentMinute();
  const me = useMe();
  const ownEntry = cup.leaderboard.find(({ userId }) => userId === me.id);
  const isFinished = cup.status === 'finished';
  return (
    <Column gap={12}>
      <Row wrap justify="center">
        <Text type="secondary">{formatTypeAndPeriod(cup)}</Text>
        <Tag icon={isFinished ? 'flag' : 'clock'} fill="card" label={formatCountdown(cup, nowMs)} />
      </Row>
      {isFinished && <Podium cup={cup} />}
      {ownEntry && cup.status !== 'upcoming' && <StandingCard cup={cup} ownEntry={ownEntry} />}
      {!isFinished && (!ownEntry || cup.status === 'upcoming') && <IntroCard cup={cup} />}
    </Column>
  );
}

const styles = StyleSheet.create({ introCard: { flexDirection: 'row', alignItems: 'center', gap: 14 } });
