import { appPaths, type Person } from '@kievit/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { PersonSummary } from '@/components/people/PersonRow';
import { Touchable } from '@/components/ui';

export function ObserverLink({ observer, detail }: { observer: Person; detail: string }) {
  return (
    <Touchable
      label={observer.displayName}
      accessibilityHint={detail}
      onPress={() => router.push(appPaths.person(observer.id))}
      style={styles.link}
    >
      <PersonSummary person={observer} detail={detail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { flexDirection: 'row' } });
