import type { Cup } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '@/components/people/AvatarStack';
import { Column, Icon, Row, Text } from '@/components/ui';
import { colors, radius, space } from '@/theme';
import { useCupTexts } from '../useCupTexts';

/** From left to right. */
const STEPS = [
  { rank: 2, minHeight: 76, avatarSize: 52, fill: colors.mist },
  { rank: 1, minHeight: 100, avatarSize: 66, fill: colors.amber },
  { rank: 3, minHeight: 60, avatarSize: 52, fill: colors.orange },
];
const TIED_AVATAR_SIZE = 34;

/** Holds all members who share the step's rank. A rank that a tie skips has no step. */
function PodiumStep({ cup, step }: { cup: Cup; step: (typeof STEPS)[number] }) {
  const { t } = useTranslation('cups');
  const { formatMemberName, formatScore } = useCupTexts();
  const entries = cup.leaderboard.filter(({ rank, score }) => rank === step.rank && score > 0);
  const [firstEntry] = entries;
  if (!firstEntry) return null;

  const people = entries.map(({ person }) => person);
  const name = people.map(formatMemberName).join(', ');
  const score = formatScore(cup.type, firstEntry.score);
  return (
    <Column
      accessible
      role="group"
      aria-label={t('detail.rowLabel', { rank: step.rank, name, score })}
      align="center"
      gap={4}
      style={styles.step}
    >
      {step.rank === 1 && <Icon name="crown" size={30} color="amberText" fill="amber" />}
      <AvatarStack people={people} size={people.length > 1 ? TIED_AVATAR_SIZE : step.avatarSize} />
      <Text type="label" centered numberOfLines={3} style={styles.name}>
        {name}
      </Text>
      <Column
        align="center"
        justify="center"
        style={[styles.block, { minHeight: step.minHeight, backgroundColor: step.fill }]}
      >
        <Text type="figure">{step.rank}</Text>
        <Text type="caption" centered>
          {score}
        </Text>
      </Column>
    </Column>
  );
}

export function Podium({ cup }: { cup: Cup }) {
  const { t } = useTranslation('cups');
  if (cup.leaderboard.every(({ score }) => score === 0)) return null;
  return (
    <Row role="group" aria-label={t('detail.podium')} align="flex-end" justify="center" gap={space.gap}>
      {STEPS.map((step) => (
        <PodiumStep key={step.rank} cup={cup} step={step} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, maxWidth: 140 },
  name: { alignSelf: 'stretch' },
  block: {
    alignSelf: 'stretch',
    padding: 4,
    borderRadius: radius.thumbnail,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
