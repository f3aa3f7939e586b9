import { VISIBILITIES, type Visibility } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Row, type IconName } from '@/components/ui';

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock',
  friends: 'friends',
  public: 'globe',
};

interface VisibilityChipsProps {
  value: Visibility;
  onChange: (value: Visibility) => void;
}

export function VisibilityChips({ value, onChange }: VisibilityChipsProps) {
  const { t } = useTranslation('sighting');
  return (
    <Row wrap gap={4} role="radiogroup" aria-label={t('visibility.label')}>
      {VISIBILITIES.map((visibility) => (
        <Chip
          key={visibility}
          role="radio"
          // One icon leaves room for the three Dutch labels on a narrow phone, and marks the choice without colour.
          icon={visibility === value ? VISIBILITY_ICONS[visibility] : undefined}
          label={t(`visibility.${visibility}`)}
          accessibilityHint={t(`visibility.hints.${visibility}`)}
          selected={visibility === value}
          onPress={() => onChange(visibility)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
