import { CUP_TYPES, type CupType } from '@kievit/domain/cups';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { Column, Labelled, Text, Touchable } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { colors, radius, space } from '@/theme';
import { COVER_SPECIES_IDS } from '../CupCover';
import { SelectionMark } from '../SelectionMark';

export function CupTypeField({ value, onChange }: { value: CupType; onChange: (type: CupType) => void }) {
  const { t } = useTranslation('cups');
  const catalogue = useCatalogue();
  return (
    <Labelled label={t('form.type')}>
      <Column gap={space.gap} role="radiogroup" aria-label={t('form.type')}>
        {CUP_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            label={t(`types.${type}.name`)}
            accessibilityHint={t(`types.${type}.rule`)}
            onPress={() => onChange(type)}
            style={[styles.option, type === value && styles.selectedOption]}
          >
            <SpeciesPicture species={catalogue.get(COVER_SPECIES_IDS[type][0])} size={56} />
            <Column grow gap={2}>
              <Text type="strong">{t(`types.${type}.name`)}</Text>
              <Text type="secondary" color="quiet">
                {t(`types.${type}.rule`)}
              </Text>
            </Column>
            <SelectionMark isSelected={type === value} />
          </Touchable>
        ))}
      </Column>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    paddingRight: space.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: radius.field,
  },
  selectedOption: { borderColor: colors.azure },
});
