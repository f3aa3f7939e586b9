import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column, SectionHeading, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

interface SectionProps {
  title: string;
  count?: number;
  hint?: string;
}

export function Section({ title, count, hint, children }: PropsWithChildren<SectionProps>) {
  const format = useFormat();
  return (
    <Column gap={10}>
      <Column gap={4} style={styles.heading}>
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

const styles = StyleSheet.create({
  heading: { paddingTop: 8, paddingHorizontal: space.margin - space.gutter },
});
