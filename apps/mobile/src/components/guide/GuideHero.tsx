import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { space, typeScale } from '@/theme';

interface GuideHeroProps {
  speciesCount: number;
  /** Undefined while the life list is unknown. */
  seenCount: number | undefined;
}

/** The totals of the current selection. `children` are the buttons beside them. */
export function GuideHero({ speciesCount, seenCount, children }: PropsWithChildren<GuideHeroProps>) {
  const { t } = useTranslation('guide');
  const format = useFormat();
  return (
    <Row gap={4} align="flex-end" style={styles.hero}>
      <Column grow gap={2} accessible aria-live="polite">
        <Text type="total" color="azureText">
          {format.number(speciesCount)}
          <Text type="title" style={styles.unit}>{` ${t('totalUnit', { count: speciesCount })}`}</Text>
        </Text>
        {seenCount !== undefined && <Text color="quiet">{t('seenCount', { count: seenCount })}</Text>}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { paddingLeft: space.margin, paddingRight: space.gutter, paddingTop: 14, paddingBottom: 10 },
  // On phones a nested span's smaller line height would apply to the whole line and clip the number.
  unit: { lineHeight: typeScale.total.lineHeight },
});
