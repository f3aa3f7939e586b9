import { useState, type CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { DateTimeInputProps } from '@/platform/date-time-input';
import { colors, fonts, space } from '@/theme';

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: '0 4px 0 12px',
  border: 0,
  background: 'none',
  color: colors.ink,
  font: `15px ${fonts.regular}`,
  outline: 0,
  cursor: 'pointer',
};

/** A browser formats the input in the system's locale, so the app's format is shown until it has the focus. */
export function BrowserDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const format = useFormat();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={({ target }) => {
          if (target.value) onChange(target.value);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={{ ...INPUT_STYLE, opacity: isFocused ? 1 : 0 }}
      />
      {!isFocused && (
        <Text aria-hidden numberOfLines={1} style={styles.value}>
          {mode === 'date' ? format.date(value) : value}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { position: 'absolute', left: space.card, pointerEvents: 'none' },
});
