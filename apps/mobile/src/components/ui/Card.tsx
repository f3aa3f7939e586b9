import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space, type ColorName } from '@/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function Card({ fill = 'card', style, ...rest }: ViewProps & { fill?: ColorName }) {
  return <View style={[styles.card, { backgroundColor: colors[fill] }, style]} {...rest} />;
}

export const Divider = () => <View style={styles.divider} />;

/** A card of rows with a hairline between them. */
export function RowsCard({ children, style, ...rest }: ViewProps & { fill?: ColorName }) {
  return (
    <Card style={[styles.rows, style]} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function SectionHeading({
  title,
  count,
  action,
}: {
  title: string;
  count?: number | string;
  action?: ReactNode;
}) {
  return (
    <Row>
      <Text type="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text type="section" color="azureText">
          {count}
        </Text>
      )}
      <Column grow />
      {action}
    </Row>
  );
}

interface TotalTileProps {
  value: string;
  label: string;
  fill?: ColorName;
  outlined?: boolean;
  style?: ViewProps['style'];
}

/** One large number over its name. Several share a `Row`. */
export function TotalTile({ value, label, fill = 'card', outlined, style }: TotalTileProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      fill={fill}
      style={[styles.tile, { borderColor: colors[outlined ? 'sky' : fill] }, style]}
    >
      <Text type="figure" color="azureText" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text type="caption" color="quiet" centered>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.card, borderRadius: radius.card },
  rows: { paddingVertical: 3 },
  divider: { height: 1, backgroundColor: colors.hairline, opacity: 0.7 },
  title: { flexShrink: 1 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderWidth: 2,
  },
});
