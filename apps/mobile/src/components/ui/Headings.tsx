import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { SectionHeading } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The large heading and explanation at the top of a screen. */
export function ScreenIntro({ title, text }: { title: string; text: string }) {
  return (
    <Column gap={4} style={styles.intro}>
      <Text type="hero" role="heading">
        {title}
      </Text>
      <Text color="quiet">{text}</Text>
    </Column>
  );
}

interface FigureIntroProps {
  figure: string | number;
  unit: string;
  text: string;
  end?: ReactNode;
}

/** One large number at the top of a list. It includes the gap to the first row. */
export function FigureIntro({ figure, unit, text, end }: FigureIntroProps) {
  return (
    <Row style={[styles.intro, styles.figureIntro]}>
      <Column grow gap={2}>
        <Row wrap align="baseline" style={styles.figure}>
          <Text type="total" color="azureText">
            {figure}
          </Text>
          <Text color="quiet">{unit}</Text>
        </Row>
        <Text type="note">{text}</Text>
      </Column>
      {end}
    </Row>
  );
}

interface SectionProps {
  title: string;
  count?: number;
  hint?: string;
}

/** A heading above cards. */
export function Section({ title, count, hint, children }: PropsWithChildren<SectionProps>) {
  const format = useFormat();
  return (
    <Column gap={10}>
      <Column gap={4} style={styles.sectionHeading}>
        <SectionHeading title={title} count={count === undefined ? undefined : format.number(count)} />
        {hint !== undefined && (
          <Text type="secondary" color="quiet">
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

/** Added to a screen's gutter, this aligns text outside cards with `space.margin`. */
const TEXT_INSET = space.margin - space.gutter;

const styles = StyleSheet.create({
  intro: { padding: TEXT_INSET },
  figureIntro: { paddingBottom: space.gutter },
  figure: { rowGap: 0 },
  sectionHeading: { paddingTop: 8, paddingHorizontal: TEXT_INSET },
});
