import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';

interface ResponseOption {
  label: string;
  accessibilityLabel: string;
  mutation: { isPending: boolean; mutate: () => void };
}

interface ResponseButtonsProps {
  accept: ResponseOption;
  decline: ResponseOption;
  isSmall: boolean;
}

/** The two responses to a friend request or a cup invitation. Each is disabled while the other is pending. */
export function ResponseButtons({ accept, decline, isSmall }: ResponseButtonsProps) {
  return (
    <Row wrap>
      <Button
        small={isSmall}
        look="outline"
        label={decline.label}
        aria-label={decline.accessibilityLabel}
        busy={decline.mutation.isPending}
        disabled={accept.mutation.isPending}
        onPress={decline.mutation.mutate}
        style={styles.button}
      />
      <Button
        small={isSmall}
        label={accept.label}
        aria-label={accept.accessibilityLabel}
        busy={accept.mutation.isPending}
        disabled={decline.mutation.isPending}
        onPress={accept.mutation.mutate}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '46%' } });
