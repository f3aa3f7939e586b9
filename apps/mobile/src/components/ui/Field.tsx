import { useEffect, useState, type PropsWithChildren, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { LIMITS } from '@kievit/domain';
import type { DateTimeInputProps } from '@/platform/date-time-input';
import { parts } from '@/platform/parts';
import { colors, fonts, radius, space, TOUCH_TARGET, type ColorName } from '@/theme';
import { Icon } from '../icons/Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The limit of body text. iOS would otherwise scale an input by up to 3.6. */
const MAX_INPUT_FONT_SCALE = 2;

interface FrameProps {
  label: string;
  error?: string;
  hint?: string;
}

export function ErrorLine({ children }: { children?: string }) {
  // Neither VoiceOver nor TalkBack announces an element with the alert role when it mounts.
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  if (!children) return null;
  return (
    <Text type="secondary" color="danger" role="alert" style={styles.inset}>
      {children}
    </Text>
  );
}

/** The label above any control of a form, and its error or hint below. */
export function Labelled({
  label,
  aside,
  error,
  hint,
  children,
}: PropsWithChildren<FrameProps & { aside?: string }>) {
  return (
    <Column gap={6}>
      <Row justify="space-between" style={styles.inset}>
        <Text type="label">{label}</Text>
        {aside !== undefined && (
          <Text type="caption" color="quiet">
            {aside}
          </Text>
        )}
      </Row>
      {children}
      <ErrorLine>{error}</ErrorLine>
      {!error && hint !== undefined && (
        <Text type="secondary" color="quiet" style={styles.inset}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The rounded outline of a field, for controls that are not text inputs too. */
export const fieldOutline = ({
  active,
  error,
}: {
  active: boolean;
  error?: string;
}): StyleProp<ViewStyle> => [
  styles.outline,
  active && { borderColor: colors.azure },
  Boolean(error) && styles.invalid,
];

type InputProps = Omit<TextInputProps, 'value' | 'onChangeText'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
};

export function Field({ label, error, hint, style, onBlur, ...input }: InputProps & FrameProps) {
  const [isFocused, setIsFocused] = useState(false);
  const counter = input.multiline && input.maxLength ? `${input.value.length}/${input.maxLength}` : undefined;
  return (
    <Labelled label={label} aside={counter} error={error} hint={hint}>
      <View style={fieldOutline({ active: isFocused || input.value !== '', error })}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.quiet}
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
      </View>
    </Labelled>
  );
}

/** `label` doubles as the placeholder. */
export function SearchField({
  label,
  outline,
  ...input
}: Omit<InputProps, 'style'> & { outline?: ColorName }) {
  const { t } = useTranslation();
  return (
    <View
      style={[fieldOutline({ active: true }), styles.search, outline && { borderColor: colors[outline] }]}
    >
      <Icon name="search" size={20} color="quiet" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchLength}
        style={[styles.input, styles.searchInput]}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          look="bare"
          size={32}
          label={t('clear')}
          onPress={() => {
            input.onChangeText('');
          }}
        />
      )}
    </View>
  );
}

/** A date and a time share one error line, which the parent renders. `isInvalid` only marks the outline. */
export function DateTimeField({ isInvalid, ...input }: DateTimeInputProps & { isInvalid?: boolean }) {
  const { DateTimeInput } = parts();
  return (
    <Labelled label={input.label}>
      <View style={[fieldOutline({ active: true }), isInvalid && styles.invalid]}>
        <DateTimeInput {...input} />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: 6 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  // The frame shows the focus, so the input needs no ring of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.card,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 86, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
  search: { minHeight: TOUCH_TARGET, paddingLeft: 12 },
  searchInput: { minHeight: TOUCH_TARGET, paddingHorizontal: 8 },
});
