import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Row, Section } from '@/components/ui';
import { space } from '@/theme';
import { peoplePaths } from './people-paths';
import { PersonCard } from './PersonCard';
import { useSuggestions } from './useSuggestions';

const MAX_SUGGESTION_COUNT = 3;

/** The ways to add friends, for use below an empty state. It has no outer margins. */
export function FindFriendsPrompt() {
  const { t } = useTranslation('people');
  const suggestions = useSuggestions().data?.slice(0, MAX_SUGGESTION_COUNT) ?? [];
  return (
    <Column gap={space.gutter}>
      <Row wrap>
        <Button
          small
          icon="search"
          label={t('search.title')}
          onPress={() => router.push(peoplePaths.search)}
          style={styles.button}
        />
        <Button
          small
          look="outline"
          icon="qr"
          label={t('invite.title')}
          onPress={() => router.push(peoplePaths.invite)}
          style={styles.button}
        />
      </Row>
      {suggestions.length > 0 && (
        <Section title={t('search.suggestions')}>
          <View>
            {suggestions.map((person) => (
              <PersonCard key={person.id} person={person} />
            ))}
          </View>
        </Section>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
