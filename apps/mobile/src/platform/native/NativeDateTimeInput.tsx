import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { colors, space } from '@/theme';
import type { DateTimeInputProps } from '../date-time-input';

export function NativeDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const format = useFormat();
  // The picker works in UTC, which makes it a plain clock face without summer time.
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, picked: Date) => {
      onChange(mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16));
    },
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        locale={format.locale}
        accentColor={colors.azureText}
        themeVariant="light"
        accessibilityLabel={label}
      />
    );
  }
  const shown = mode === 'date' ? format.date(value) : value;
  return (
    <Touchable
      label={`${label}: ${shown}`}
      style={styles.opener}
      onPress={() => {
        DateTimePickerAndroid.open({ ...picker, is24Hour: true });
      }}
    >
      <Text>{shown}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, justifyContent: 'center', paddingHorizontal: space.card },
});
