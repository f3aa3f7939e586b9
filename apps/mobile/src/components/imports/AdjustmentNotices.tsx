import type { ImportSummary } from '@kievit/domain/imports';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Section, Text } from '@/components/ui';

const NOTICES = [
  { flag: 'timeMissing', icon: 'clock' },
  { flag: 'countMissing', icon: 'tally' },
  { flag: 'countCapped', icon: 'tally' },
  { flag: 'noCoordinates', icon: 'pin' },
  { flag: 'noteTruncated', icon: 'edit' },
] as const;

/** Lists every value that the reader defaulted or shortened, so that no adjustment is silent. */
export function AdjustmentNotices({ flagCounts }: Pick<ImportSummary, 'flagCounts'>) {
  const { t } = useTranslation('imports');
  const notices = NOTICES.filter(({ flag }) => flagCounts.has(flag));
  if (notices.length === 0) return null;
  return (
    <Section title={t('notices.title')}>
      <Card style={styles.card}>
        {notices.map(({ flag, icon }) => (
          <Row key={flag} gap={10}>
            <Icon name={icon} size={20} color="amberText" />
            <Text type="secondary" style={styles.text}>
              {t(`notices.${flag}`, { count: flagCounts.get(flag) ?? 0 })}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 }, text: { flex: 1 } });
