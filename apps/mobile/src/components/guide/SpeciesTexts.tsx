import type { SpeciesDescription, SpeciesFacts } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { Column, Row, SectionHeading, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

const SECTIONS = ['appearance', 'habitat', 'status'] as const;

interface SpeciesTextsProps {
  species: SpeciesFacts;
  description: SpeciesDescription;
}

export function SpeciesTexts({ species, description }: SpeciesTextsProps) {
  const { t } = useTranslation('guide');
  const { language } = useFormat();
  return SECTIONS.map((section) => (
    <Column key={section} gap={8}>
      <SectionHeading title={t(`sections.${section}`)} />
      {section === 'status' && (
        <Row gap={5} wrap>
          {species.status.map((status) => (
            <Tag key={status} label={t(`statuses.${status}`)} />
          ))}
          {species.redList && <Tag label={t(`redList.${species.redList}`)} fill="blush" color="danger" />}
        </Row>
      )}
      <Text type="prose" selectable>
        {description[language][section]}
      </Text>
    </Column>
  ));
}
