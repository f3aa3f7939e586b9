import { amsterdamClock, amsterdamDay, EARLIEST_YEAR } from '@kievit/domain';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, DateTimeField, ErrorLine, Row } from '@/components/ui';
import { combineDayAndTime, IN_FUTURE_MESSAGE } from '@/lib/sighting-draft';

interface ObservedAtFieldsProps {
  value: string;
  error?: FieldError;
  onChange: (observedAt: string) => void;
}

export function ObservedAtFields({ value, error, onChange }: ObservedAtFieldsProps) {
  const { t } = useTranslation('sighting');
  const day = amsterdamDay(value);
  const time = amsterdamClock(value);
  const errorText =
    error?.message === IN_FUTURE_MESSAGE ? t('errors.future') : t('errors.tooEarly', { year: EARLIEST_YEAR });
  return (
    <Column gap={6}>
      <Row wrap gap={10}>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            isInvalid={error !== undefined}
            label={t('date')}
            value={day}
            onChange={(newDay) => onChange(combineDayAndTime(newDay, time))}
          />
        </View>
        <View style={styles.time}>
          <DateTimeField
            mode="time"
            isInvalid={error !== undefined}
            label={t('time')}
            value={time}
            onChange={(newTime) => onChange(combineDayAndTime(day, newTime))}
          />
        </View>
      </Row>
      {error && <ErrorLine>{errorText}</ErrorLine>}
    </Column>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 155 },
  time: { flexGrow: 2, flexBasis: 120 },
});
