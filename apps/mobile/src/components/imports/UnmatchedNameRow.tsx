import type { UnmatchedName } from '@kievit/domain/imports';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { getTaxonLabel } from './taxon-label';

interface UnmatchedNameRowProps {
  name: UnmatchedName;
  mappedSpeciesId?: string;
  onPress: () => void;
  onUnmap: () => void;
}

export function UnmatchedNameRow({ name, mappedSpeciesId, onPress, onUnmap }: UnmatchedNameRowProps) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const catalogue = useCatalogue();
  const label = getTaxonLabel(name);
  const species = mappedSpeciesId ? format.species(catalogue.get(mappedSpeciesId)) : undefined;
  const rowCountText = t('rowCount', { count: name.rowCount });
  return (
    <Card fill={species ? 'mint' : 'sand'} style={styles.card}>
      <Touchable
        label={
          species ? t('names.linkedLabel', { name: label, species }) : t('names.linkLabel', { name: label })
        }
        accessibilityHint={rowCountText}
        onPress={onPress}
        style={styles.target}
      >
        <Column grow gap={2}>
          <Text type="bird" numberOfLines={2}>
            {label}
          </Text>
          <Text type="secondary" color="quiet" numberOfLines={2}>
            {label === name.sourceName ? rowCountText : `${rowCountText} · ${name.sourceName}`}
          </Text>
          {species !== undefined && (
            <Row gap={4}>
              <Icon name="check" size={14} color="success" />
              <Text type="label" color="success" style={styles.mappedName}>
                {species}
              </Text>
            </Row>
          )}
        </Column>
        {species === undefined && (
          <Row gap={2}>
            <Text type="label" color="amberText">
              {t('names.link')}
            </Text>
            <Icon name="forward" size={16} color="amberText" />
          </Row>
        )}
      </Touchable>
      {species !== undefined && (
        <IconButton
          icon="close"
          look="bare"
          size={32}
          label={t('names.unlinkLabel', { name: label })}
          onPress={onUnmap}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: space.gap, paddingVertical: 0 },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
  mappedName: { flexShrink: 1 },
});
