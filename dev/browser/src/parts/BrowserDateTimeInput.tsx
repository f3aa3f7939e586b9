import type { DateTimeInputProps } from '@/platform/date-time-input';
import { colors, fonts } from '@/theme';

const STYLE = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: '0 12px',
  border: 0,
  background: 'none',
  color: colors.ink,
  font: `15px ${fonts.regular}`,
  outline: 0,
};

export function BrowserDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => {
        if (target.value) onChange(target.value);
      }}
      style={STYLE}
    />
  );
}
