import type { SpeciesFacts } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RarityBadge } from '@/components/species/RarityBadge';
import { SpeciesName } from '@/components/species/SpeciesName';
import { Column, Row, Tag, Text } from '@/components/ui';
import { useLifeList } from '@/hooks/useLists';
import { useSpeciesNames } from './useSpeciesNames';

export function SpeciesTitle({ species }: { species: SpeciesFacts }) {
  const { t } = useTranslation(['guide', 'species']);
  const { name, secondaryName } = useSpeciesNames(species);
  const isSeen = useLifeList()?.has(species.id);
  return (
    <Column gap={3}>
      <SpeciesName
        name={name}
        type="birdLarge"
        role="heading"
        centered
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      />
      <Text color="quiet" centered>
        {secondaryName}
      </Text>
      <Text type="scientific" color="quiet" centered>
        {species.sciName}
      </Text>
      <Row gap={5} wrap justify="center" style={styles.tags}>
        <Tag label={t(`species:groups.${species.group}`)} fill="sky" />
        <RarityBadge species={species} />
        {isSeen && <Tag label={t('seenByMe')} icon="check" fill="mint" color="success" />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 26, lineHeight: 32 },
  tags: { marginTop: 8 },
});
