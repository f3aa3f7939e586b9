import { drawGroupSilhouette } from '@kievit/artwork';
import type { SpeciesGroup } from '@kievit/domain';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/paths';
import { Artwork } from './Artwork';
import { Column } from './Stack';
import { Text } from './Text';

interface EmblemProps {
  /** Shown instead of a bird. */
  icon?: IconName;
  bird?: SpeciesGroup;
}

/** An egg in tone-on-tone blue. */
export function Emblem({ icon, bird = 'waders' }: EmblemProps) {
  return (
    <View style={styles.egg}>
      {icon ? (
        <Icon name={icon} size={56} color="skyText" fill="haze" />
      ) : (
        <Artwork drawing={drawGroupSilhouette(bird, colors.skyText)} width={84} />
      )}
    </View>
  );
}

/** Says why there is nothing here. The children are the buttons for what to do next. */
export function EmptyState({
  title,
  text,
  children,
  ...emblem
}: PropsWithChildren<EmblemProps & { title: string; text: string }>) {
  return (
    <Column align="center" justify="center" gap={20} style={styles.frame}>
      <Emblem {...emblem} />
      <Column gap={4} style={styles.words}>
        <Text type="title" role="heading" centered>
          {title}
        </Text>
        <Text color="quiet" centered>
          {text}
        </Text>
      </Column>
      {children ? <Column gap={8}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, padding: space.margin },
  words: { maxWidth: 300 },
  egg: {
    width: 116,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 58,
    backgroundColor: colors.mist,
  },
});
