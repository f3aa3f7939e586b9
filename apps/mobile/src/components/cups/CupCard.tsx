import { appPaths } from '@kievit/domain';
import type { CupSummary } from '@kievit/domain/cups';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '@/components/people/AvatarStack';
import { Card, Column, Row, Tag, Text, Touchable } from '@/components/ui';
import { space } from '@/theme';
import { CupCover } from './CupCover';
import { InvitationButtons } from './InvitationButtons';
import { OwnRankFigure } from './OwnRankFigure';
import { useCupTexts } from './useCupTexts';

export function CupCard({ cup, nowMs }: { cup: CupSummary; nowMs: number }) {
  const { t } = useTranslation('cups');
  const { formatCardLabel, formatCountdown, formatInvitation, formatTypeAndPeriod } = useCupTexts();
  const isInvitation = cup.memberStatus === 'invited';
  return (
    <Card style={styles.card}>
      <Touchable
        label={formatCardLabel(cup, nowMs)}
        accessibilityHint={formatTypeAndPeriod(cup)}
        onPress={() => router.navigate(appPaths.cup(cup.id))}
        style={styles.link}
      >
        <CupCover cup={cup} size={64} />
        <Column grow gap={3}>
          {isInvitation && (
            <Text type="label" color="amberText">
              {formatInvitation(cup)}
            </Text>
          )}
          <Text type="section" numberOfLines={2}>
            {cup.name}
          </Text>
          <Text type="secondary" color="quiet">
            {formatTypeAndPeriod(cup)}
          </Text>
          <Row wrap gap={6}>
            <AvatarStack people={cup.topMembers} size={22} />
            {cup.status === 'finished' ? (
              <Text type="caption" color="quiet">
                {t('memberCount', { count: cup.memberCount })}
              </Text>
            ) : (
              <Tag
                icon="clock"
                fill={cup.status === 'active' ? 'sand' : 'haze'}
                label={formatCountdown(cup, nowMs)}
              />
            )}
          </Row>
        </Column>
        <OwnRankFigure cup={cup} textType="figure" />
      </Touchable>
      {/* The key resets the pending state when the list recycles this card. */}
      {isInvitation && <InvitationButtons key={cup.id} cup={cup} isSmall />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginBottom: space.gap },
  link: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
