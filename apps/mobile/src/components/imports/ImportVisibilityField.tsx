import type { ImportVisibility } from '@kievit/domain/imports';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Card, Chip, Row, Section, Text } from '@/components/ui';

interface ImportVisibilityFieldProps {
  value: ImportVisibility;
  onChange: (value: ImportVisibility) => void;
  restrictedCount: number;
}

const OPTIONS = [
  { visibility: 'private', icon: 'lock' },
  { visibility: 'friends', icon: 'friends' },
] as const;

export function ImportVisibilityField({ value, onChange, restrictedCount }: ImportVisibilityFieldProps) {
  const { t } = useTranslation('imports');
  return (
    <Section title={t('visibility.title')}>
      <Card style={styles.card}>
        <Row wrap role="radiogroup" aria-label={t('visibility.title')}>
          {OPTIONS.map(({ visibility, icon }) => (
            <Chip
              key={visibility}
              role="radio"
              icon={icon}
              label={t(`visibility.${visibility}`)}
              selected={visibility === value}
              onPress={() => onChange(visibility)}
              style={styles.chip}
            />
          ))}
        </Row>
        <Text type="secondary" color="quiet">
          {t(`visibility.${value}Hint`)}
        </Text>
        {value === 'friends' && restrictedCount > 0 && (
          <Banner icon="lock" text={t('visibility.restricted', { count: restrictedCount })} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 }, chip: { flexGrow: 1 } });
