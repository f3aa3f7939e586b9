import type { ParsedRow } from '@kievit/domain/imports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpeciesName } from '@/components/species/SpeciesName';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import type { Format } from '@/lib/format';
import { colors, radius } from '@/theme';
import { getTaxonLabel } from './taxon-label';

const PICTURE_SIZE = 52;

function formatObservedAt({ observedAt, flags }: ParsedRow, format: Format): string {
  if (!observedAt) return '';
  const date = format.date(observedAt);
  return flags.includes('timeMissing') ? date : `${date}, ${format.time(observedAt)}`;
}

function RowContent({ row }: { row: ParsedRow }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const catalogue = useCatalogue();
  const species = row.speciesId ? catalogue.get(row.speciesId) : undefined;
  const isUnmatched = row.reason === 'unknownSpecies';
  const accentColor = isUnmatched ? 'amberText' : 'quiet';
  const details = row.reason ? [row.invalidValue] : [formatObservedAt(row, format), row.placeName];
  return (
    <>
      {species ? (
        <SpeciesPicture species={species} size={PICTURE_SIZE} />
      ) : (
        <View style={[styles.placeholder, isUnmatched && styles.unmatchedPlaceholder]}>
          <Icon name={isUnmatched ? 'search' : 'minus'} size={20} color={accentColor} />
        </View>
      )}
      <Column grow gap={1}>
        <SpeciesName
          name={species ? format.species(species) : getTaxonLabel(row) || t('noName')}
          color={species || isUnmatched ? 'ink' : 'quiet'}
          numberOfLines={2}
        />
        {row.reason && (
          <Text type="label" color={accentColor}>
            {t(`reasons.${row.reason}`)}
          </Text>
        )}
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} type="secondary" color="quiet" numberOfLines={1}>
            {detail}
          </Text>
        ))}
      </Column>
      {species && row.count !== null && (
        <Text type="strong" color="azureText">
          {format.number(row.count)}×
        </Text>
      )}
      {isUnmatched && <Icon name="forward" size={18} color={accentColor} />}
    </>
  );
}

/** One row of the file as it will be imported. A row with an unknown name opens the species search. */
export function PreviewRow({ row, onMapPress }: { row: ParsedRow; onMapPress: () => void }) {
  const { t } = useTranslation('imports');
  if (row.reason !== 'unknownSpecies') {
    return (
      <View accessible style={styles.row}>
        <RowContent row={row} />
      </View>
    );
  }
  const rowLabel = t('rowNumber', { rowNumber: row.rowNumber });
  return (
    <Touchable
      label={`${rowLabel}: ${t('names.linkLabel', { name: getTaxonLabel(row) })}`}
      onPress={onMapPress}
      style={styles.row}
    >
      <RowContent row={row} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 68, paddingVertical: 9 },
  placeholder: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.page,
  },
  unmatchedPlaceholder: { backgroundColor: colors.sand },
});
