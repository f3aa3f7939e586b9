import type { Person } from '@kievit/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/people/Avatar';
import { Card, Column, Row, Tag, Text, Touchable } from '@/components/ui';
import { space } from '@/theme';

interface CommentFrameProps {
  author: Person;
  isObserver: boolean;
  /** The line under the author's name. */
  status: ReactNode;
  text: string;
  actions?: ReactNode;
  onAuthorPress: (personId: string) => void;
}

const AVATAR_SIZE = 32;
const AVATAR_GAP = 10;

/** The layout that posted and unsent comments share. */
export function CommentFrame({
  author,
  isObserver,
  status,
  text,
  actions,
  onAuthorPress,
}: CommentFrameProps) {
  const { t } = useTranslation('reactions');
  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Touchable label={author.displayName} onPress={() => onAuthorPress(author.id)} style={styles.author}>
          <Avatar person={author} size={AVATAR_SIZE} />
          <Column grow>
            <Row wrap gap={6} style={styles.nameRow}>
              <Text type="label" numberOfLines={1} style={styles.name}>
                {author.displayName}
              </Text>
              {isObserver && <Tag label={t('comments.observer')} color="azureText" />}
            </Row>
            {status}
          </Column>
        </Touchable>
        {actions}
      </Row>
      <Text selectable style={styles.body}>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.gutter, marginBottom: space.gap, paddingTop: 8, paddingRight: 4 },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: AVATAR_GAP },
  nameRow: { rowGap: 2 },
  name: { flexShrink: 1 },
  body: { paddingTop: 2, paddingLeft: AVATAR_SIZE + AVATAR_GAP, paddingRight: space.grid },
});
