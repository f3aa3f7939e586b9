import { appPaths, type Person } from '@kievit/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/people/Avatar';
import { Text, Touchable } from '@/components/ui';

export function ObserverLink({ observer }: { observer: Person }) {
  return (
    <Touchable
      label={observer.displayName}
      onPress={() => router.push(appPaths.person(observer.id))}
      style={styles.link}
    >
      <Avatar person={observer} size={30} />
      <Text type="strong" numberOfLines={1} style={styles.name}>
        {observer.displayName}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
});
