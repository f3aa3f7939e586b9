import { LIMITS } from '@kievit/domain';
import { commentTextSchema } from '@kievit/domain/feed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Column, ErrorLine, IconButton, Row } from '@/components/ui';
import { colors, fonts, space } from '@/theme';

interface CommentInputProps {
  value: string;
  sendErrorText: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: (text: string) => void;
}

const INPUT_HEIGHT = 48;

/** Has no `maxLength`, which would silently truncate pasted text. */
export function CommentInput({ value, sendErrorText, onChangeText, onSubmit }: CommentInputProps) {
  const { t } = useTranslation('reactions');
  const validText = commentTextSchema.safeParse(value).data;
  const { length } = value.trim();

  return (
    <Column gap={4} style={styles.dock}>
      <ErrorLine>
        {length > LIMITS.commentLength
          ? t('comments.tooLong', { length, max: LIMITS.commentLength })
          : sendErrorText}
      </ErrorLine>
      <Row align="flex-end">
        <TextInput
          multiline
          // The placeholder stays on one line; typed text may wrap.
          numberOfLines={value === '' ? 1 : undefined}
          aria-label={t('comments.write')}
          placeholder={t('comments.write')}
          placeholderTextColor={colors.quiet}
          maxFontSizeMultiplier={2}
          value={value}
          onChangeText={onChangeText}
          style={[styles.input, value !== '' && styles.filled]}
        />
        <IconButton
          icon="send"
          look="sky"
          size={INPUT_HEIGHT}
          label={t('comments.send')}
          disabled={validText === undefined}
          onPress={() => {
            if (validText !== undefined) onSubmit(validText);
          }}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: space.gutter, paddingVertical: space.grid },
  input: {
    flex: 1,
    minHeight: INPUT_HEIGHT,
    maxHeight: 2.5 * INPUT_HEIGHT,
    paddingHorizontal: space.gutter,
    paddingTop: 12,
    paddingBottom: 12,
    borderWidth: 2,
    borderRadius: INPUT_HEIGHT / 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
  },
  filled: { borderColor: colors.azure },
});
