import { drawGroupSilhouette } from '@kievit/artwork';
import type { SpeciesGroup } from '@kievit/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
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

const SHORT_SCREEN_SCALE = 0.6;

/** An egg in tone-on-tone blue. */
function Emblem({ icon, bird = 'waders' }: EmblemProps) {
  const scale = useIsShortScreen() ? SHORT_SCREEN_SCALE : 1;
  return (
    <View style={[styles.egg, { width: 116 * scale, height: 128 * scale }]}>
      {icon ? (
        <Icon name={icon} size={56 * scale} color="skyText" fill="haze" />
      ) : (
        <Artwork drawing={drawGroupSilhouette(bird, colors.skyText)} width={84 * scale} />
      )}
    </View>
  );
}

interface EmptyStateProps extends EmblemProps {
  title: string;
  text: string;
  /** Replaces the emblem. */
  picture?: ReactNode;
}

/** Says why there is nothing here. The children are the buttons for what to do next. */
export function EmptyState({
  title,
  text,
  picture,
  children,
  ...emblem
}: PropsWithChildren<EmptyStateProps>) {
  const gap = useIsShortScreen() ? 12 : 20;
  return (
    <Column align="center" justify="center" gap={gap} style={[styles.frame, { paddingVertical: gap }]}>
      {picture ?? <Emblem {...emblem} />}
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
  frame: { flexGrow: 1, paddingHorizontal: space.margin },
  words: { maxWidth: 300 },
  egg: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 58,
    backgroundColor: colors.mist,
  },
});
