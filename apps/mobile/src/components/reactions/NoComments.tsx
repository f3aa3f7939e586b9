import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { space } from '@/theme';

const SUGGESTIONS = ['compliment', 'congratulation', 'question'] as const;

interface NoCommentsProps {
  /** The suggestions address the observer, so the observer gets none. */
  isOwnSighting: boolean;
  onSuggestionPress: (text: string) => void;
}

export function NoComments({ isOwnSighting, onSuggestionPress }: NoCommentsProps) {
  const { t } = useTranslation('reactions', { keyPrefix: 'comments' });
  const suggestions = SUGGESTIONS.map((key) => t(`suggestions.${key}`));

  return (
    <Card style={styles.card}>
      <Column gap={2}>
        <Text type="section" role="heading" centered>
          {t('empty.title')}
        </Text>
        <Text type="secondary" color="quiet" centered>
          {t(isOwnSighting ? 'empty.ownText' : 'empty.text')}
        </Text>
      </Column>
      {!isOwnSighting && (
        <Row wrap gap={6} justify="center">
          {suggestions.map((text) => (
            <Button key={text} small look="soft" label={text} onPress={() => onSuggestionPress(text)} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, marginHorizontal: space.gutter } });
