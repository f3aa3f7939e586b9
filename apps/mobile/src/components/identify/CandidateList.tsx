import type { Candidate } from '@kievit/domain/identify';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconTile, Row, Text } from '@/components/ui';
import { space } from '@/theme';
import { CandidateCard } from './CandidateCard';
import { useAnnouncement } from './useAnnouncement';

const VERDICT_TILES = {
  confident: { icon: 'sparkle', fill: 'mist', color: 'skyText' },
  unsure: { icon: 'warning', fill: 'sand', color: 'amberText' },
} as const;

interface CandidateListProps {
  verdict: keyof typeof VERDICT_TILES;
  candidates: Candidate[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function CandidateList({ verdict, candidates, selectedIndex, onSelect }: CandidateListProps) {
  const { t } = useTranslation('identify');
  const title = t(`${verdict}.title`);
  useAnnouncement(title);

  return (
    <Column gap={12}>
      <Row gap={12} style={styles.heading}>
        <IconTile {...VERDICT_TILES[verdict]} />
        <Column grow>
          <Text type="section" role="heading">
            {title}
          </Text>
          <Text type="secondary" color="quiet">
            {t(`${verdict}.text`)}
          </Text>
        </Column>
      </Row>
      <Column role="radiogroup" aria-label={title} gap={space.gap}>
        {candidates.map((candidate, index) => (
          <CandidateCard
            key={candidate.speciesId}
            candidate={candidate}
            isBest={index === 0}
            isSelected={index === selectedIndex}
            onSelect={() => onSelect(index)}
          />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 4 } });
